import { useAlertTaps } from '@/alerts/useAlertTaps'
import { useDeviceAlerts } from '@/alerts/useDeviceAlerts'
import { useNotificationToasts } from '@/alerts/useNotificationToasts'

/**
 * Runs the notification toasts and device alerts from sign-in to sign-out. It mounts after the
 * navigator, so its effects can open a screen.
 */
export const SignedInEffects = (): null => {
  useAlertTaps()
  useNotificationToasts()
  useDeviceAlerts()

  return null
}
