import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/list/ListRow'
import { StatusChip } from '@/components/StatusChip'
import { Text } from '@/components/Text'
import { UnreadDot } from '@/components/UnreadDot'
import { spacing } from '@/config/theme'
import { useNow } from '@/context/ClockContext'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { translate } from '@/lang/i18n'
import { openRecord } from '@/navigation/rootNavigation'
import { AddressLine } from '@/screens/deadlines/AddressLine'
import type { Notification } from '@/types/api'
import { splitAddress } from '@/utils/address'
import { formatTime } from '@/utils/dateFormat'
import { describeNotification } from '@/utils/describeNotification'
import { getEventTab } from '@/utils/getEventTab'
import { joinLabels } from '@/utils/text'

interface NotificationRowProps {
  notification: Notification
}

export const NotificationRow = memo(function NotificationRow({
  notification,
}: NotificationRowProps): ReactElement {
  const isCompact = useIsCompactLayout()
  const { title, isTitleInSummary, resolution, readAt, settlementAddress, createdAt } = notification
  const { headline, details, symbol } = describeNotification(
    { ...notification, title: null },
    useNow(),
  )
  // The item comes first, because many rows can have the same headline.
  const itemTitle = isTitleInSummary ? null : title
  const isUrgent = notification.kind === 'Deadline' && symbol.tone !== 'neutral'
  const address = splitAddress(settlementAddress).firstLine
  const time = formatTime(createdAt)
  const resolutionLabel = resolution && translate(`notifications.resolutions.${resolution}`)
  const unreadLabel = !readAt && translate('notifications.unread')
  const resolutionChip = resolutionLabel && (
    <StatusChip
      label={resolutionLabel}
      tone={resolution === 'Done' ? 'success' : 'neutral'}
      icon={resolution === 'Done' ? 'check' : undefined}
    />
  )
  const trailingChip = !isCompact && resolutionChip

  return (
    <ListRow
      title={itemTitle ?? headline}
      aria-label={joinLabels(
        itemTitle,
        headline,
        details,
        address,
        time,
        resolutionLabel,
        unreadLabel,
      )}
      leading={<IconTile {...symbol} />}
      trailing={
        (unreadLabel || trailingChip) && (
          <View style={styles.status}>
            {trailingChip}
            {unreadLabel && <UnreadDot />}
          </View>
        )
      }
      onPress={() => openRecord({ ...notification, tab: getEventTab(notification.type) })}
    >
      {itemTitle && (
        <Text
          variant={isUrgent ? 'captionStrong' : 'caption'}
          tone={isUrgent ? symbol.tone : 'neutral'}
        >
          {headline}
        </Text>
      )}
      {details.length > 0 && (
        <Text variant="caption" tone="neutral">
          {details.join('\n')}
        </Text>
      )}
      <AddressLine address={address} detail={time} />
      {isCompact && resolutionChip && <View style={styles.chipBelow}>{resolutionChip}</View>}
    </ListRow>
  )
})

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  chipBelow: { paddingTop: spacing.xs },
})
