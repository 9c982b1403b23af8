import { useAlertTaps } from '@/alerts/useAlertTaps'
import { useDeviceAlerts } from '@/alerts/useDeviceAlerts'
import { useNotificationToasts } from '@/alerts/useNotificationToasts'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useIsOnline } from '@/hooks/useIsOnline'
import { translate } from '@/lang/i18n'
import { useLegalUpdatePrompt } from '@/navigation/useLegalUpdatePrompt'

/**
 * Runs the notification toasts and device alerts from sign-in to sign-out. It mounts after the
 * navigator, so its effects can open a screen.
 */
export const SignedInEffects = (): null => {
  useAlertTaps()
  useNotificationToasts()
  useDeviceAlerts()
  useLegalUpdatePrompt()

  // Every mounted screen has an offline banner, so its text is announced from here, once.
  const isOnline = useIsOnline()
  useAnnouncement(isOnline ? undefined : translate('common.offlineBanner.message'))

  return null
}
