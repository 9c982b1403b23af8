import { useNavigation, useRoute } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { FilterChips } from '@/components/form/FilterChips'
import { CalendarIllustration } from '@/components/illustrations/CalendarIllustration'
import { Screen } from '@/components/layout/Screen'
import { CardSectionList } from '@/components/list/CardSectionList'
import { EmptyState } from '@/components/states/EmptyState'
import { QueryFallback } from '@/components/sync/QueryFallback'
import { useNow } from '@/context/ClockContext'
import { useDeadlineCounts, useDeadlines } from '@/hooks/useDeadlines'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { CountTiles } from '@/screens/deadlines/CountTiles'
import { DeadlineRow } from '@/screens/deadlines/DeadlineRow'
import { buildDeadlineSections } from '@/screens/deadlines/deadlineSections'
import { useRemindAllAction } from '@/screens/deadlines/useRemindAllAction'
import { DeviceAlertPrompt } from '@/screens/notifications/DeviceAlertPrompt'
import { PendingItemLinks } from '@/screens/pendingItems/PendingItemLinks'
import type { DeadlineCounts, Involvement } from '@/types/api'
import type { Option } from '@/types/ui'

type HomeProps = RootScreenProps<'Home'>

const listFilterOptions = (waitingCounts?: DeadlineCounts): Option<Involvement>[] => [
  { value: 'Responsible', label: translate('deadlines.filters.Responsible') },
  {
    value: 'Waiting',
    label: waitingCounts?.overdue
      ? translate('deadlines.waitingWithOverdue', { overdueCount: waitingCounts.overdue })
      : translate('deadlines.filters.Waiting'),
  },
]

export const MyDeadlinesScreen = (): ReactElement => {
  const navigation = useNavigation<HomeProps['navigation']>()
  const now = useNow()
  const filter = useRoute<HomeProps['route']>().params?.involvement ?? 'Responsible'
  // Both lists load, so that either filter opens at once and works offline.
  const lists = { Responsible: useDeadlines('Responsible'), Waiting: useDeadlines('Waiting') }
  const list = lists[filter]
  const deadlines = list.data ?? []
  const counts = useDeadlineCounts(filter)
  const waitingCounts = useDeadlineCounts('Waiting')
  const remindAll = useRemindAllAction(lists.Waiting)

  return (
    <Screen>
      <CardSectionList
        sections={buildDeadlineSections(
          deadlines,
          now,
          filter === 'Waiting' ? remindAll : undefined,
        )}
        keyExtractor={({ kind, id }) => `${kind}:${id}`}
        renderItem={(deadline) => <DeadlineRow deadline={deadline} />}
        header={
          <>
            <CountTiles counts={counts} />
            <PendingItemLinks />
            <FilterChips
              options={listFilterOptions(waitingCounts)}
              value={filter}
              onChange={(involvement) => navigation.setParams({ involvement })}
            />
            {deadlines.length > 0 && <DeviceAlertPrompt />}
          </>
        }
        empty={
          <QueryFallback query={list}>
            <EmptyState
              illustration={<CalendarIllustration />}
              title={translate(`deadlines.empty.${filter}.title`)}
              body={translate(`deadlines.empty.${filter}.body`)}
              secondaryAction={{
                label: translate('deadlines.showSettlements'),
                onPress: () => navigation.navigate('Home', { tab: 'settlements' }),
              }}
            />
          </QueryFallback>
        }
        onRefresh={list.refetch}
        onLoadMore={list.loadMore}
        isLoadingMore={list.isLoadingMore}
      />
    </Screen>
  )
}
