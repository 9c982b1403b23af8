import { getUnixTime } from 'date-fns/getUnixTime'
import { getCalendars, type Calendar } from 'expo-localization'

type ClockSettings = Pick<Calendar, 'timeZone' | 'uses24hourClock'>

let lastReading: { unixTime: number; settings: ClockSettings } | undefined

/** The user can change these at any time. They are a native call, so it is made once a second. */
export const getClockSettings = (): ClockSettings => {
  const unixTime = getUnixTime(Date.now())
  if (lastReading?.unixTime !== unixTime) lastReading = { unixTime, settings: getCalendars()[0] }

  return lastReading.settings
}
