import type { ReactElement } from 'react'

import { Section } from '@/components/layout/Section'
import { RowGroup } from '@/components/list/RowGroup'
import { translate } from '@/lang/i18n'
import { NotificationRow } from '@/screens/notifications/NotificationRow'
import type { Notification } from '@/types/api'

interface ListedNotificationsProps {
  notifications: readonly Notification[]
}

export const ListedNotifications = ({
  notifications,
}: ListedNotificationsProps): ReactElement | null => {
  if (notifications.length === 0) return null

  return (
    <Section title={translate('sync.partialData.notifications')}>
      <RowGroup>
        {notifications.map((notification) => (
          <NotificationRow key={notification.id} notification={notification} />
        ))}
      </RowGroup>
    </Section>
  )
}
