import { getUnixTime } from 'date-fns/getUnixTime'

import type { ClockSettings } from '@/gateways/types'

let readSettings = (): ClockSettings => ({ timeZone: null, uses24hourClock: null })
let lastReading: { unixTime: number; settings: ClockSettings } | undefined

/** `registerApp` passes the device gateway's reader, because dates are also formatted outside React. */
export const setClockSettingsReader = (reader: () => ClockSettings): void => {
  readSettings = reader
  lastReading = undefined
}

/** The user can change the settings at any time. Reading them is slow, so it is done once a second. */
export const getClockSettings = (): ClockSettings => {
  const unixTime = getUnixTime(Date.now())
  if (lastReading?.unixTime !== unixTime) lastReading = { unixTime, settings: readSettings() }

  return lastReading.settings
}
