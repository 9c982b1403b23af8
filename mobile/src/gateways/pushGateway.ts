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
import { logRejection } from '@/utils/logger'

const CHANNEL_ID = 'alerts'
const TASK_CATEGORY_ID = 'task'
const MARK_DONE_ACTION_ID = 'markDone'

/** iOS truncates a trigger date to seconds and rejects one in the past. Android drops it. */
const MIN_TRIGGER_DELAY_MS = 2000

/** The notification's payload, which must survive JSON serialization. */
type AlertData = { target: AlertTarget; sendAt?: string; isSilent?: boolean }

const createAndroidChannel = async (): Promise<void> => {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: translate('device.alertChannel.name'),
    description: translate('device.alertChannel.description'),
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  })
}

const createTaskCategory = async (): Promise<void> => {
  await Notifications.setNotificationCategoryAsync(TASK_CATEGORY_ID, [
    {
      identifier: MARK_DONE_ACTION_ID,
      buttonTitle: translate('tasks.completion.markDone'),
      options: { opensAppToForeground: true },
    },
  ])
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
  const { target, sendAt, isSilent = false } = request.content.data as AlertData

  return {
    id: request.identifier,
    title: request.content.title ?? '',
    body: request.content.body ?? '',
    sendAt: sendAt ? new Date(sendAt) : null,
    target,
    isSilent,
    canMarkDone: request.content.categoryIdentifier === TASK_CATEGORY_ID,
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

  // Creating the channel can reject in Expo Go. Android then uses the library's default channel.
  const setup = Promise.all([
    createAndroidChannel().catch(logRejection('Creating the notification channel failed')),
    createTaskCategory().catch(logRejection('Creating the notification category failed')),
  ])

  return {
    register: async () => {
      // Android 13 shows its permission prompt only once a channel exists.
      await setup
      const permission = parsePermission(await Notifications.requestPermissionsAsync())
      return permission === 'granted' ? getInstallationToken(secureStorage) : null
    },

    getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),

    onReceive: (handler) => {
      const handleResponse = ({
        notification,
        actionIdentifier,
      }: Notifications.NotificationResponse): void => {
        // The library retains the last tap, which would otherwise reach the next subscriber too.
        Notifications.clearLastNotificationResponse()
        const alert = parseAlert(notification)
        if (actionIdentifier !== MARK_DONE_ACTION_ID)
          return handler({ alert, interaction: 'opened' })

        // Android dismisses an alert when it is tapped, but not when its button is.
        Notifications.dismissNotificationAsync(alert.id).catch(
          logRejection('Dismissing an alert failed'),
        )
        handler({ alert, interaction: 'markedDone' })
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

    schedule: async ({ id, title, body, sendAt, target, isSilent, canMarkDone }) => {
      await setup
      const data: AlertData = { target, isSilent, ...(sendAt && { sendAt: sendAt.toISOString() }) }
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data,
          // On Android, `false` also overrides the channel's sound and vibration.
          sound: !isSilent,
          interruptionLevel: isSilent ? 'passive' : 'active',
          ...(canMarkDone && { categoryIdentifier: TASK_CATEGORY_ID }),
        },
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
