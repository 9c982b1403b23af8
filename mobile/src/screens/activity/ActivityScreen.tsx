import { useState, type ReactElement } from 'react'

import { FootNote } from '@/components/FootNote'
import { FilterChips } from '@/components/form/FilterChips'
import { CalendarIllustration } from '@/components/illustrations/CalendarIllustration'
import { Screen } from '@/components/layout/Screen'
import { CardSectionList } from '@/components/list/CardSectionList'
import { EmptyState } from '@/components/states/EmptyState'
import { QueryFallback } from '@/components/sync/QueryFallback'
import { useNow } from '@/context/ClockContext'
import { useActivity } from '@/hooks/useActivity'
import { useOfflineRows } from '@/hooks/useOfflineRows'
import { translate } from '@/lang/i18n'
import type { SettlementTabProps } from '@/navigation/types'
import { ActivityRow } from '@/screens/activity/ActivityRow'
import type { RecordKind } from '@/types/api'
import { groupByDay } from '@/utils/daySections'
import { listKeys } from '@/utils/listKeys'

const FILTERS = listKeys<RecordKind | 'All'>({
  All: true,
  Stage: true,
  Task: true,
  Document: true,
  Query: true,
  Member: true,
  Settlement: true,
})

export const ActivityScreen = ({ route }: SettlementTabProps<'Activity'>): ReactElement => {
  const { settlementId } = route.params
  const now = useNow()
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('All')
  const kind = filter === 'All' ? undefined : filter
  const query = useActivity(settlementId, { kind })
  const matchingRows = useActivity(settlementId).data?.filter((event) => event.kind === kind)
  const activity = useOfflineRows(query, query.data ?? matchingRows)
  const events = activity.data ?? []

  return (
    <Screen>
      <CardSectionList
        sections={groupByDay(events, ({ createdAt }) => createdAt, now)}
        keyExtractor={({ id }) => id}
        renderItem={(event) => <ActivityRow event={event} />}
        header={
          <FilterChips
            options={FILTERS.map((value) => ({
              value,
              label: translate(`activity.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        }
        empty={
          <QueryFallback query={activity}>
            <EmptyState
              illustration={<CalendarIllustration />}
              title={translate('activity.empty.title')}
              body={translate('activity.empty.body')}
              secondaryAction={
                kind && {
                  label: translate('activity.empty.showAll'),
                  onPress: () => setFilter('All'),
                }
              }
            />
          </QueryFallback>
        }
        footer={
          events.length > 0 &&
          !activity.hasMore && (
            <FootNote icon="lock" text={translate('activity.auditNote')} isCentered />
          )
        }
        onRefresh={activity.refetch}
        onLoadMore={activity.loadMore}
        isLoadingMore={activity.isLoadingMore}
      />
    </Screen>
  )
}
