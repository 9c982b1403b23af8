import { setStringAsync } from 'expo-clipboard'
import { notificationAsync } from 'expo-haptics'
import { openSettings } from 'expo-linking'
import { getCalendars, getLocales } from 'expo-localization'
import { Share } from 'react-native'

import { deviceGateway } from '@/gateways/deviceGateway'

jest.mock('expo-clipboard')
jest.mock('expo-haptics')
jest.mock('expo-linking')
jest.mock('expo-localization')

it.each([
  ['Australia/Sydney', 'Australia/Sydney'],
  [null, 'UTC'],
])('reads the time zone %s as %s', (timeZone, expected) => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }])

  expect(deviceGateway.getTimeZone()).toBe(expected)
})

it.each([
  ['GBP', 'GBP'],
  [null, 'EUR'],
])('reads the currency %s as %s', (currencyCode, expected) => {
  jest.mocked(getLocales).mockReturnValue([{ currencyCode }])

  expect(deviceGateway.getCurrencyCode()).toBe(expected)
})

it('plays the success haptic on completion', async () => {
  await deviceGateway.playCompletionHaptic()

  expect(notificationAsync).toHaveBeenCalledWith('success')
})

it('copies text to the clipboard', async () => {
  await deviceGateway.copyText('K7M4XP')

  expect(setStringAsync).toHaveBeenCalledWith('K7M4XP')
})

it('passes text to the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })

  await deviceGateway.shareText('K7M4XP')

  expect(Share.share).toHaveBeenCalledWith({ message: 'K7M4XP' })
})

it('opens the device settings', async () => {
  await deviceGateway.openSettings()

  expect(openSettings).toHaveBeenCalledTimes(1)
})
