import { usePushPermission } from '@/alerts/usePushPermission'
import { useGateways } from '@/context/GatewaysContext'
import type { PermissionStatus } from '@/gateways/types'
import { useOptimisticUser, useUpdateUser } from '@/hooks/useAccount'
import { useStoredValue } from '@/hooks/useStoredValue'
import { translate } from '@/lang/i18n'
import { showToast } from '@/utils/toast'

interface DeviceAlertConsent {
  /** `undefined` until the device has answered. */
  permission: PermissionStatus | undefined
  /** Whether the user has yet to answer on this device. */
  shouldPrompt: boolean
  /** Asks for the system permission, and records the opt-in only if it is granted. */
  enableAlerts: () => Promise<void>
  disableAlerts: () => Promise<void>
  dismissPrompt: () => void
}

/** Device alerts need both the system's permission and the account's opt-in. */
export const useDeviceAlertConsent = (): DeviceAlertConsent => {
  const { push, device } = useGateways()
  const { pushOptIn } = useOptimisticUser()
  const updateUser = useUpdateUser()
  const { permission, refetchPermission } = usePushPermission()
  const [isDismissed, saveIsDismissed] = useStoredValue<boolean>('isAlertPromptDismissed', false)

  const enableAlerts = async (): Promise<void> => {
    const token = await push.register()
    await refetchPermission()
    if (token) {
      await updateUser.submit({ pushOptIn: true })
      return
    }

    showToast({
      title: translate('notifications.settings.denied.title'),
      body: translate('notifications.settings.denied.body'),
      tone: 'warning',
      icon: 'notifications-off',
      action: {
        label: translate('notifications.openSettings'),
        onPress: () => device.openSettings(),
      },
    })
  }

  const disableAlerts = async (): Promise<void> => {
    saveIsDismissed(true)
    await updateUser.submit({ pushOptIn: false })
  }

  const isUnanswered = permission === 'undetermined' || (permission === 'granted' && !pushOptIn)

  return {
    permission,
    shouldPrompt: isUnanswered && isDismissed === false,
    enableAlerts,
    disableAlerts,
    dismissPrompt: () => saveIsDismissed(true),
  }
}
