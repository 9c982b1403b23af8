import type { ReactElement } from 'react'
import { Platform } from 'react-native'

import { useDeviceAlertConsent } from '@/alerts/useDeviceAlertConsent'
import { IconTile } from '@/components/IconTile'
import { Section } from '@/components/layout/Section'
import { RowGroup } from '@/components/list/RowGroup'
import { SwitchRow } from '@/components/list/SwitchRow'
import { Notice } from '@/components/Notice'
import { useGateways } from '@/context/GatewaysContext'
import { useOptimisticUser } from '@/hooks/useAccount'
import { useIsOnline } from '@/hooks/useIsOnline'
import { translate } from '@/lang/i18n'
import type { Action } from '@/types/ui'

export const DeviceAlertSettings = (): ReactElement => {
  const { device } = useGateways()
  const { pushOptIn } = useOptimisticUser()
  const { permission, enableAlerts, disableAlerts } = useDeviceAlertConsent()
  const isOnline = useIsOnline()

  const isDenied = permission === 'denied'
  // The switch stays on while the device blocks alerts, so that the opt-in can still be withdrawn.
  const isOn = pushOptIn && permission !== 'undetermined'
  const settingsAction: Action = {
    label: translate('common.openDeviceSettings'),
    onPress: () => device.openSettings(),
  }

  return (
    <>
      {isDenied && (
        <Notice
          tone="warning"
          icon="notifications-off"
          title={translate('notifications.settings.denied.title')}
          body={translate('notifications.settings.denied.body')}
          action={settingsAction}
          actionPosition="below"
        />
      )}
      <Section title={translate('notifications.settings.deviceSection')}>
        <RowGroup>
          <SwitchRow
            title={translate('notifications.settings.deviceAlerts')}
            subtitle={translate(
              `notifications.settings.${isDenied ? 'deviceAlertsBlocked' : 'deviceAlertsHint'}`,
            )}
            leading={<IconTile icon="notifications-active" />}
            value={isOn}
            disabled={!isOnline}
            onChange={isOn ? disableAlerts : enableAlerts}
          />
        </RowGroup>
        {Platform.OS === 'android' && !isDenied && (
          <Notice
            tone="neutral"
            icon="schedule"
            body={translate('notifications.settings.exactAlarms')}
            action={settingsAction}
            actionPosition="below"
          />
        )}
      </Section>
    </>
  )
}
