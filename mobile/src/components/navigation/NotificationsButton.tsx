import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/buttons/Touchable'
import { CountBadge } from '@/components/CountBadge'
import { Icon } from '@/components/Icon'
import { squareTouchTarget } from '@/components/styles'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'

export interface NotificationsButtonProps {
  unreadCount: number
  onPress: () => void
}

export const NotificationsButton = ({
  unreadCount,
  onPress,
}: NotificationsButtonProps): ReactElement => {
  const { colors } = useTheme()
  const label =
    unreadCount > 0
      ? translate('common.header.unreadNotifications', { unreadCount })
      : translate('common.header.notifications')

  return (
    <Touchable aria-label={label} onPress={onPress} style={squareTouchTarget}>
      <Icon name="notifications" color={colors.onHeader} />
      <View style={styles.badge}>
        <CountBadge count={unreadCount} variant="accent" size="small" />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  // The badge starts at the bell's corner, so a longer count extends away from the bell.
  badge: { position: 'absolute', top: 2, left: 23, width: '100%', alignItems: 'flex-start' },
})
