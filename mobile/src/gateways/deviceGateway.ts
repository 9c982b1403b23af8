import { setStringAsync } from 'expo-clipboard'
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import { openSettings } from 'expo-linking'
import { getCalendars, getLocales } from 'expo-localization'
import { Share } from 'react-native'

import type { DeviceGateway } from '@/gateways/types'

import { version } from '../../package.json'

const DEFAULT_TIME_ZONE = 'UTC'
const DEFAULT_CURRENCY_CODE = 'EUR'

export const deviceGateway: DeviceGateway = {
  appVersion: version,
  playCompletionHaptic: () => notificationAsync(NotificationFeedbackType.Success),
  copyText: async (text) => {
    await setStringAsync(text)
  },
  shareText: async (text) => {
    await Share.share({ message: text })
  },
  openSettings: () => openSettings(),
  getTimeZone: () => getCalendars()[0].timeZone ?? DEFAULT_TIME_ZONE,
  getClockSettings: () => getCalendars()[0],
  getCurrencyCode: () => getLocales()[0].currencyCode ?? DEFAULT_CURRENCY_CODE,
  getCountryCode: () => getLocales()[0].regionCode ?? undefined,
}
