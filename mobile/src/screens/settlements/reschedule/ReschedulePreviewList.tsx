import type { ReactElement, ReactNode } from 'react'

import { FootNote } from '@/components/FootNote'
import { CardSectionList, type CardSection } from '@/components/list/CardSectionList'
import { Notice } from '@/components/Notice'
import type { QueryState } from '@/hooks/queryState'
import type { DateCalendar } from '@/hooks/useDateFlags'
import { translate } from '@/lang/i18n'
import { EmptyPreview } from '@/screens/settlements/reschedule/EmptyPreview'
import { RescheduleRow } from '@/screens/settlements/reschedule/RescheduleRow'
import type { DeadlineSelection } from '@/screens/settlements/reschedule/useDeadlineSelection'
import type { RescheduleItem, ReschedulePreview } from '@/types/api'

interface ReschedulePreviewListProps {
  header: ReactNode
  /** With the new settlement date. */
  calendar: DateCalendar
  /** Undefined until a new date is chosen. */
  query: QueryState<ReschedulePreview> | undefined
  selection: DeadlineSelection
  seesEveryTask: boolean
}

export const ReschedulePreviewList = ({
  header,
  calendar,
  query,
  selection: { isSelected, setSelected },
  seesEveryTask,
}: ReschedulePreviewListProps): ReactElement => {
  const deadlines = query?.data?.items ?? []

  const buildSection = (kind: RescheduleItem['kind']): CardSection<RescheduleItem> => {
    const data = deadlines.filter((deadline) => deadline.kind === kind)
    const areAllSelected = data.every(isSelected)
    const actionName = areAllSelected ? 'deselectAll' : 'selectAll'

    return {
      key: kind,
      data,
      title: translate(`settlements.reschedule.sections.${kind}`),
      action: {
        label: translate(`settlements.reschedule.${actionName}.${kind}`),
        onPress: () => setSelected(data, !areAllSelected),
      },
    }
  }

  return (
    <CardSectionList
      sections={[buildSection('Stage'), buildSection('Task')]}
      keyExtractor={(deadline) => deadline.id}
      renderItem={(deadline) => (
        <RescheduleRow
          {...calendar}
          deadline={deadline}
          isSelected={isSelected(deadline)}
          onChange={setSelected}
        />
      )}
      header={
        <>
          {header}
          {deadlines.length > 0 && (
            <Notice
              tone="primary"
              icon="event-repeat"
              body={translate('settlements.reschedule.instructions')}
            />
          )}
          {query?.data && !seesEveryTask && (
            <FootNote icon="lock" text={translate('settlements.reschedule.hiddenDeadlines')} />
          )}
        </>
      }
      empty={<EmptyPreview query={query} />}
    />
  )
}
