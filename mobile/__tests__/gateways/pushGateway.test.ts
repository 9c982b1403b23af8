import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { createPushGateway } from '@/gateways/pushGateway'

import { FakeSecureStorageGateway } from '../../dev/fakes/FakeStorageGateway'
import { alert } from './alertFixture'

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))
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
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const library = jest.mocked(Notifications)
const removeSubscription = jest.fn()
const now = new Date('2027-02-08T09:00:00Z').getTime()
const isAndroid = Platform.OS === 'android'

const secureStorage = new FakeSecureStorageGateway()
const createGateway = () => createPushGateway(secureStorage)

const scheduleAlert = async (overrides = {}) => {
  await createGateway().schedule({ ...alert, ...overrides })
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
    const firstToken = await createGateway().register()

    expect(firstToken).toEqual(expect.any(String))
    expect(await createGateway().register()).toBe(firstToken)
  })

  it.each([
    ['the prompt is denied', { status: 'denied', granted: false }],
    ['Android has notifications disabled', { status: 'denied', granted: true }],
  ])('returns null when %s', async (_description, response) => {
    library.requestPermissionsAsync.mockResolvedValue(response)

    expect(await createGateway().register()).toBeNull()
  })

  it('creates a private, high-importance channel before prompting, on Android only', async () => {
    let channelsAtPrompt
    library.requestPermissionsAsync.mockImplementation(async () => {
      channelsAtPrompt = library.setNotificationChannelAsync.mock.calls.map(
        ([, channel]) => channel,
      )
      return { status: 'granted', granted: true }
    })

    await createGateway().register()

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

    expect(await createGateway().getPermission()).toBe(expected)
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

  it('still prompts and schedules when the channel cannot be created', async () => {
    library.setNotificationChannelAsync.mockRejectedValue(new Error('No channel provider'))

    expect(await createGateway().register()).toEqual(expect.any(String))
    expect(await scheduleAlert()).toMatchObject({ identifier: alert.id })
  })

  it.each([
    [false, { sound: true, interruptionLevel: 'active' }],
    [true, { sound: false, interruptionLevel: 'passive' }],
  ])('schedules an alert with isSilent=%s as %j', async (isSilent, content) => {
    expect(await scheduleAlert({ isSilent })).toMatchObject({ content })
  })

  it('gives a task’s alert a "Mark as done" button that opens the app', async () => {
    const { content } = await scheduleAlert({ canMarkDone: true })

    expect(library.setNotificationCategoryAsync.mock.lastCall).toMatchObject([
      content.categoryIdentifier,
      [{ buttonTitle: 'Mark as done', options: { opensAppToForeground: true } }],
    ])
  })

  it('gives any other alert no button', async () => {
    const { content } = await scheduleAlert({ canMarkDone: false })

    expect(content).not.toHaveProperty('categoryIdentifier')
  })

  it('lists a foreground alert without a banner or sound', async () => {
    createGateway()
    const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall

    expect(await handleNotification()).toMatchObject({
      shouldShowList: true,
      shouldShowBanner: false,
      shouldPlaySound: false,
    })
  })

  it('lists the ids of scheduled alerts', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([await scheduleAlert()])

    expect(await createGateway().listScheduledIds()).toEqual([alert.id])
  })

  it('cancels one alert by id', async () => {
    await createGateway().cancel(alert.id)

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith(alert.id)
  })

  it('removes scheduled and delivered alerts on cancelAll', async () => {
    await createGateway().cancelAll()

    expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled()
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalled()
  })
})

describe('onReceive', () => {
  it('reports a foreground delivery with the alert that was scheduled', async () => {
    const handler = jest.fn()
    createGateway().onReceive(handler)
    const [emitDelivery] = library.addNotificationReceivedListener.mock.lastCall

    emitDelivery(await createNotification())

    expect(handler.mock.calls).toEqual([[{ alert, interaction: 'delivered' }]])
  })

  it('reports a tap', async () => {
    const handler = jest.fn()
    createGateway().onReceive(handler)
    const [emitTap] = library.addNotificationResponseReceivedListener.mock.lastCall

    emitTap({ notification: await createNotification() })

    expect(handler.mock.calls).toEqual([[{ alert, interaction: 'opened' }]])
  })

  it('reports "Mark as done", and dismisses its alert', async () => {
    const handler = jest.fn()
    createGateway().onReceive(handler)
    const [emitTap] = library.addNotificationResponseReceivedListener.mock.lastCall
    library.dismissNotificationAsync.mockResolvedValue()

    emitTap({ notification: await createNotification(), actionIdentifier: 'markDone' })

    expect(handler.mock.calls).toEqual([[{ alert, interaction: 'markedDone' }]])
    expect(library.dismissNotificationAsync).toHaveBeenCalledWith(alert.id)
  })

  it('reports the tap that cold-started the app to the first subscriber only', async () => {
    library.getLastNotificationResponse.mockReturnValue({
      notification: await createNotification(),
    })
    const [firstHandler, secondHandler] = [jest.fn(), jest.fn()]
    const push = createGateway()

    push.onReceive(firstHandler)
    push.onReceive(secondHandler)

    expect(firstHandler.mock.calls).toEqual([[{ alert, interaction: 'opened' }]])
    expect(secondHandler).not.toHaveBeenCalled()
  })

  it('removes both native subscriptions on unsubscribe', () => {
    const unsubscribe = createGateway().onReceive(jest.fn())

    unsubscribe()

    expect(removeSubscription).toHaveBeenCalledTimes(2)
  })
})
