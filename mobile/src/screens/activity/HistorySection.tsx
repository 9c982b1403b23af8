import type { ReactElement } from 'react'

import { TextButton } from '@/components/buttons/TextButton'
import { Section } from '@/components/layout/Section'
import { RowGroup } from '@/components/list/RowGroup'
import { SectionFallback } from '@/components/sync/SectionFallback'
import { useActivity } from '@/hooks/useActivity'
import { translate } from '@/lang/i18n'
import { HistoryRow } from '@/screens/activity/HistoryRow'
import type { Settlement } from '@/types/api'

interface HistorySectionProps {
  settlement: Pick<Settlement, 'id' | 'members'>
  refId: string
}

/** Lists one record's events, newest first. Renders nothing for a record without events. */
export const HistorySection = ({ settlement, refId }: HistorySectionProps): ReactElement | null => {
  const history = useActivity(settlement.id, { refId })
  const events = history.data
  if (events?.length === 0 || history.status === 'unavailable') return null

  return (
    <Section title={translate('activity.history.title')}>
      {events ? (
        <RowGroup>
          {events.map((event) => (
            <HistoryRow key={event.id} event={event} members={settlement.members} />
          ))}
          {history.hasMore && (
            <TextButton
              label={translate('activity.history.showEarlier')}
              disabled={history.isLoadingMore}
              onPress={history.loadMore}
            />
          )}
        </RowGroup>
      ) : (
        <SectionFallback query={history} />
      )}
    </Section>
  )
}
