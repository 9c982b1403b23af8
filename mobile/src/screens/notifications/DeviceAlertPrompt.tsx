import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { useDeviceAlertConsent } from '@/alerts/useDeviceAlertConsent'
import { TextButton } from '@/components/buttons/TextButton'
import { IconTile } from '@/components/IconTile'
import { Card } from '@/components/layout/Card'
import { DetailRow } from '@/components/list/DetailRow'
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
      <DetailRow
        leading={<IconTile icon="notifications-active" />}
        title={translate('notifications.prompt.title')}
        subtitle={translate('notifications.prompt.body')}
      />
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
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xl,
  },
})
