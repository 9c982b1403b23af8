import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { useDeviceAlertConsent } from '@/alerts/useDeviceAlertConsent'
import { TextButton } from '@/components/buttons/TextButton'
import { IconTile } from '@/components/IconTile'
import { Card } from '@/components/layout/Card'
import { RowText } from '@/components/list/RowText'
import { spacing } from '@/config/theme'
import { useIsOnline } from '@/hooks/useIsOnline'
import { translate } from '@/lang/i18n'

/**
 * Asks for device alerts until the user answers. Render it beside one of their deadlines. It is
 * absent offline, where the consent cannot be recorded.
 */
export const DeviceAlertPrompt = (): ReactElement | null => {
  const { shouldPrompt, enableAlerts, dismissPrompt } = useDeviceAlertConsent()
  const isOnline = useIsOnline()
  if (!shouldPrompt || !isOnline) return null

  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        <IconTile icon="notifications-active" />
        <RowText
          title={translate('notifications.prompt.title')}
          subtitle={translate('notifications.prompt.body')}
        />
      </View>
      <View style={styles.actions}>
        <TextButton
          label={translate('notifications.prompt.dismiss')}
          tone="neutral"
          onPress={dismissPrompt}
        />
        <TextButton label={translate('notifications.prompt.accept')} onPress={enableAlerts} />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  message: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xl,
  },
})
