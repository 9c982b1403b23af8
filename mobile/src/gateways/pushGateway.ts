import { randomUUID } from 'expo-crypto'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { SECURE_KEYS } from '@/config/secureKeys'
import type {
  AlertTarget,
  DeviceAlert,
  KeyValueStorage,
  PermissionStatus,
  PushGateway,
} from '@/gateways/types'
import { translate } from '@/lang/i18n'

const CHANNEL_ID = 'alerts'

/** iOS truncates a trigger date to seconds and rejects one in the past. Android drops it. */
const MIN_TRIGGER_DELAY_MS = 2000

/** The notification's payload, which must survive JSON serialization. */
type AlertData = { target: AlertTarget; sendAt?: string }

const createAndroidChannel = async (): Promise<void> => {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: translate('device.alertChannel.name'),
    description: translate('device.alertChannel.description'),
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  })
}

const getInstallationToken = async (secureStorage: KeyValueStorage): Promise<string> => {
  const storedToken = await secureStorage.getItem(SECURE_KEYS.installationToken)
  if (storedToken) return storedToken

  const token = randomUUID()
  await secureStorage.setItem(SECURE_KEYS.installationToken, token)
  return token
}

/**
 * On Android 13 and later, `status` is `denied` before the first prompt too, and `granted` ignores
 * whether the app's notifications are enabled.
 */
const parsePermission = ({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus => {
  if (status === 'granted') return 'granted'
  return !granted && canAskAgain ? 'undetermined' : 'denied'
}

const createTrigger = (sendAt: Date | null): Notifications.NotificationTriggerInput => {
  if (sendAt && sendAt.getTime() - Date.now() > MIN_TRIGGER_DELAY_MS) {
    return {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: sendAt,
      channelId: CHANNEL_ID,
    }
  }
  return Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null
}

const parseAlert = ({ request }: Notifications.Notification): DeviceAlert => {
  const { target, sendAt } = request.content.data as AlertData

  return {
    id: request.identifier,
    title: request.content.title ?? '',
    body: request.content.body ?? '',
    sendAt: sendAt ? new Date(sendAt) : null,
    target,
  }
}

/** Local notifications only: no push service is contacted, and the token identifies no device. */
export const createPushGateway = (secureStorage: KeyValueStorage): PushGateway => {
  // Applies in the foreground, where the toast is the banner. Android omits its heads-up banner
  // only when `shouldPlaySound` is false.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  })

  return {
    register: async () => {
      // Android 13 shows its permission prompt only once a channel exists.
      await createAndroidChannel()
      const permission = parsePermission(await Notifications.requestPermissionsAsync())
      return permission === 'granted' ? getInstallationToken(secureStorage) : null
    },

    getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),

    onReceive: (handler) => {
      const handleResponse = ({ notification }: Notifications.NotificationResponse): void => {
        // The library retains the last tap, which would otherwise reach the next subscriber too.
        Notifications.clearLastNotificationResponse()
        handler({ alert: parseAlert(notification), interaction: 'opened' })
      }
      const subscriptions = [
        Notifications.addNotificationResponseReceivedListener(handleResponse),
        Notifications.addNotificationReceivedListener((notification) =>
          handler({ alert: parseAlert(notification), interaction: 'delivered' }),
        ),
      ]

      const launchResponse = Notifications.getLastNotificationResponse()
      if (launchResponse) handleResponse(launchResponse)

      return () => subscriptions.forEach((subscription) => subscription.remove())
    },

    schedule: async ({ id, title, body, sendAt, target }) => {
      // Before Android 13 permission is granted at install, so `register` may never have run.
      await createAndroidChannel()
      const data: AlertData = sendAt ? { target, sendAt: sendAt.toISOString() } : { target }
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: createTrigger(sendAt),
      })
    },

    listScheduledIds: async () => {
      const requests = await Notifications.getAllScheduledNotificationsAsync()
      return requests.map((request) => request.identifier)
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    cancelAll: async () => {
      await Notifications.cancelAllScheduledNotificationsAsync()
      await Notifications.dismissAllNotificationsAsync()
    },
  }
}
