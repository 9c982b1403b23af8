import { useState, type ReactElement } from 'react'

import { FilterChips } from '@/components/form/FilterChips'
import { BellIllustration } from '@/components/illustrations/BellIllustration'
import { Screen } from '@/components/layout/Screen'
import { CardSectionList } from '@/components/list/CardSectionList'
import { EmptyState } from '@/components/states/EmptyState'
import { QueryFallback } from '@/components/sync/QueryFallback'
import { useNow } from '@/context/ClockContext'
import {
  useLoadedNotifications,
  useMarkNotificationsRead,
  useNotifications,
  useUnreadCount,
} from '@/hooks/useNotifications'
import { useOfflineRows } from '@/hooks/useOfflineRows'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { NotificationRow } from '@/screens/notifications/NotificationRow'
import type { Action } from '@/types/ui'
import { groupByDay } from '@/utils/daySections'
import { requireOnline } from '@/utils/requireOnline'

const FILTERS = ['all', 'unread', 'deadlines'] as const

export const NotificationsScreen = ({
  navigation,
}: RootScreenProps<'Notifications'>): ReactElement => {
  const now = useNow()
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all')
  const kind = filter === 'deadlines' ? 'Deadline' : undefined
  const savedRows = useLoadedNotifications().filter(
    (row) => (!kind || row.kind === kind) && (filter !== 'unread' || !row.readAt),
  )
  const notifications = useOfflineRows(
    useNotifications({ kind, isUnread: filter === 'unread' }),
    savedRows,
  )
  // The count leaves out the kinds that are switched off.
  const hasUnread = useUnreadCount() > 0 || notifications.data?.some(({ readAt }) => !readAt)
  const markRead = useMarkNotificationsRead()

  const openSettings = (): void => navigation.navigate('NotificationSettings')
  const markAllAction: Action = {
    label: translate('notifications.markAllRead'),
    onPress: requireOnline(() => markRead.submit({ all: true })),
  }
  const emptyAction: Action =
    filter === 'all'
      ? { label: translate('notifications.settings.title'), onPress: openSettings }
      : { label: translate('notifications.showAll'), onPress: () => setFilter('all') }

  const sections = groupByDay(notifications.data ?? [], ({ createdAt }) => createdAt, now).map(
    (section, index) =>
      index === 0 && hasUnread ? { ...section, action: markAllAction } : section,
  )

  return (
    <Screen>
      <CardSectionList
        sections={sections}
        keyExtractor={({ id }) => id}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        header={
          <FilterChips
            options={FILTERS.map((value) => ({
              value,
              label: translate(`notifications.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
            action={{
              label: translate('notifications.openSettings'),
              icon: 'settings',
              onPress: openSettings,
            }}
          />
        }
        empty={
          <QueryFallback query={notifications}>
            <EmptyState
              illustration={<BellIllustration />}
              title={translate(`notifications.empty.${filter}.title`)}
              body={translate(`notifications.empty.${filter}.body`)}
              secondaryAction={emptyAction}
            />
          </QueryFallback>
        }
        onRefresh={notifications.refetch}
        onLoadMore={notifications.loadMore}
        isLoadingMore={notifications.isLoadingMore}
      />
    </Screen>
  )
}
