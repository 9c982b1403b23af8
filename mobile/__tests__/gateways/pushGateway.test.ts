import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { createPushGateway } from '@/gateways/pushGateway'

import { alert } from './alertFixture'

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))
jest.mock('@/gateways/secureStorageGateway', () => {
  const { FakeSecureStorageGateway } = jest.requireActual('../../dev/fakes/FakeStorageGateway')
  return { secureStorageGateway: new FakeSecureStorageGateway() }
})
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationVisibility: { PRIVATE: 2 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const library = jest.mocked(Notifications)
const removeSubscription = jest.fn()
const now = new Date('2027-02-08T09:00:00Z').getTime()
const isAndroid = Platform.OS === 'android'

const scheduleAlert = async (overrides = {}) => {
  await createPushGateway().schedule({ ...alert, ...overrides })
  return library.scheduleNotificationAsync.mock.lastCall[0]
}

/** The notification as the system returns it, after its payload was stored as JSON. */
const createNotification = async () => ({
  request: JSON.parse(JSON.stringify(await scheduleAlert())),
})

beforeEach(() => {
  jest.resetAllMocks()
  jest.spyOn(Date, 'now').mockReturnValue(now)
  library.requestPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true })
  library.addNotificationReceivedListener.mockReturnValue({ remove: removeSubscription })
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeSubscription })
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null)
  })
})

describe('permission', () => {
  it('returns the same installation token on every registration', async () => {
    const firstToken = await createPushGateway().register()

    expect(firstToken).toEqual(expect.any(String))
    expect(await createPushGateway().register()).toBe(firstToken)
  })

  it.each([
    ['the prompt is denied', { status: 'denied', granted: false }],
    ['Android has notifications disabled', { status: 'denied', granted: true }],
  ])('returns null when %s', async (_description, response) => {
    library.requestPermissionsAsync.mockResolvedValue(response)

    expect(await createPushGateway().register()).toBeNull()
  })

  it('creates a private, high-importance channel before prompting, on Android only', async () => {
    let channelsAtPrompt
    library.requestPermissionsAsync.mockImplementation(async () => {
      channelsAtPrompt = library.setNotificationChannelAsync.mock.calls.map(
        ([, channel]) => channel,
      )
      return { status: 'granted', granted: true }
    })

    await createPushGateway().register()

    const expectedChannel = {
      importance: Notifications.AndroidImportance.HIGH,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
    }
    expect(channelsAtPrompt).toMatchObject(isAndroid ? [expectedChannel] : [])
  })

  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('reads %j as %s without prompting', async (response, expected) => {
    library.getPermissionsAsync.mockResolvedValue(response)

    expect(await createPushGateway().getPermission()).toBe(expected)
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled()
  })
})

describe('scheduling', () => {
  it('schedules a future alert under its own id', async () => {
    expect(await scheduleAlert()).toMatchObject({
      identifier: alert.id,
      content: { title: alert.title, body: alert.body },
      trigger: { type: 'date', date: alert.sendAt, channelId: 'alerts' },
    })
  })

  it.each([
    ['null', null],
    ['in the past', new Date(now - 60_000)],
    ['under a second away', new Date(now + 500)],
  ])('presents an alert immediately when sendAt is %s', async (_description, sendAt) => {
    const { trigger } = await scheduleAlert({ sendAt })

    expect(trigger).toEqual(isAndroid ? { channelId: 'alerts' } : null)
  })

  it('lists a foreground alert without a banner or sound', async () => {
    createPushGateway()
    const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall

    expect(await handleNotification()).toMatchObject({
      shouldShowList: true,
      shouldShowBanner: false,
      shouldPlaySound: false,
    })
  })

  it('lists the ids of scheduled alerts', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([await scheduleAlert()])

    expect(await createPushGateway().listScheduledIds()).toEqual([alert.id])
  })

  it('cancels one alert by id', async () => {
    await createPushGateway().cancel(alert.id)

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith(alert.id)
  })

  it('removes scheduled and delivered alerts on cancelAll', async () => {
    await createPushGateway().cancelAll()

    expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled()
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalled()
  })
})

describe('onReceive', () => {
  it('reports a foreground delivery with the alert that was scheduled', async () => {
    const handler = jest.fn()
    createPushGateway().onReceive(handler)
    const [emitDelivery] = library.addNotificationReceivedListener.mock.lastCall

    emitDelivery(await createNotification())

    expect(handler.mock.calls).toEqual([[{ alert, interaction: 'delivered' }]])
  })

  it('reports a tap', async () => {
    const handler = jest.fn()
    createPushGateway().onReceive(handler)
    const [emitTap] = library.addNotificationResponseReceivedListener.mock.lastCall

    emitTap({ notification: await createNotification() })

    expect(handler.mock.calls).toEqual([[{ alert, interaction: 'opened' }]])
  })

  it('reports the tap that cold-started the app to the first subscriber only', async () => {
    library.getLastNotificationResponse.mockReturnValue({
      notification: await createNotification(),
    })
    const [firstHandler, secondHandler] = [jest.fn(), jest.fn()]
    const push = createPushGateway()

    push.onReceive(firstHandler)
    push.onReceive(secondHandler)

    expect(firstHandler.mock.calls).toEqual([[{ alert, interaction: 'opened' }]])
    expect(secondHandler).not.toHaveBeenCalled()
  })

  it('removes both native subscriptions on unsubscribe', () => {
    const unsubscribe = createPushGateway().onReceive(jest.fn())

    unsubscribe()

    expect(removeSubscription).toHaveBeenCalledTimes(2)
  })
})
