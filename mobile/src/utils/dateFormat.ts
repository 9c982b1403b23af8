import { translate, type TranslationKey } from '@/lang/i18n'
import { getClockSettings } from '@/utils/clockSettings'
import { countDaysUntil, getYear, parseDate, type DateInput } from '@/utils/dates'
import { getLocaleTag } from '@/utils/locale'
import { getZonedFormatter } from '@/utils/timeZone'

const formatOptions = {
  localeTime: { timeStyle: 'short' },
  time12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  time24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  weekday: { weekday: 'long' },
  date: { weekday: 'short', day: 'numeric', month: 'short' },
  dateWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  shortDate: { day: 'numeric', month: 'short' },
  shortDateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

type FormatName = keyof typeof formatOptions

const DAYS_PER_WEEK = 7

const adjacentDayKeys = new Map<number, TranslationKey>([
  [-1, 'time.yesterday'],
  [0, 'time.today'],
  [1, 'time.tomorrow'],
])

const applyFormat = (formatName: FormatName, value: DateInput): string =>
  getZonedFormatter(
    formatName,
    () => new Intl.DateTimeFormat(getLocaleTag(), formatOptions[formatName]),
  ).format(parseDate(value))

const isCurrentYear = (value: DateInput, now: Date): boolean => getYear(value) === getYear(now)

/** "14:00" or "2:00 pm", by the device's 24-hour setting if it has one. */
export const formatTime = (value: DateInput): string => {
  const { uses24hourClock } = getClockSettings()
  if (uses24hourClock === null) return applyFormat('localeTime', value)

  return applyFormat(uses24hourClock ? 'time24' : 'time12', value)
}

/** "Wed 20 Jan", with the year when it differs from that of `now`. */
export const formatDate = (value: DateInput, now: Date): string =>
  // Some locales put a comma after the weekday, which reads badly before ", 17:00".
  applyFormat(isCurrentYear(value, now) ? 'date' : 'dateWithYear', value).replace(',', '')

/** "20 Jan", with the year when it differs from that of `now`. */
export const formatShortDate = (value: DateInput, now: Date): string =>
  applyFormat(isCurrentYear(value, now) ? 'shortDate' : 'shortDateWithYear', value)

/** "20 Jan 2027", for a date of record. */
export const formatDateWithYear = (value: DateInput): string =>
  applyFormat('shortDateWithYear', value)

/** "Wed 20 Jan", or "20 Jan 2028" outside the year of `now`: both fit a half-width field. */
export const formatNarrowDate = (value: DateInput, now: Date): string =>
  isCurrentYear(value, now) ? formatDate(value, now) : formatDateWithYear(value)

/** "Yesterday", "Today", "Tomorrow" or "Wed 20 Jan". */
export const formatDayTitle = (value: DateInput, now: Date): string => {
  const key = adjacentDayKeys.get(countDaysUntil(value, now))

  return key ? translate(key) : formatDate(value, now)
}

/** Like `formatDayTitle`, but a later day of the coming week is its weekday: "Sunday". */
export const formatDay = (value: DateInput, now: Date): string => {
  const dayCount = countDaysUntil(value, now)

  return dayCount > 1 && dayCount < DAYS_PER_WEEK
    ? applyFormat('weekday', value)
    : formatDayTitle(value, now)
}

/** "Tomorrow, 09:00", "Sunday, 08:30" or "Wed 20 Jan, 17:00". */
export const formatDayAndTime = (value: DateInput, now: Date): string =>
  translate('time.dayAndTime', { day: formatDay(value, now), time: formatTime(value) })

/** "Sat 9 Jan, 09:00", however near the day is. */
export const formatDateAndTime = (value: DateInput, now: Date): string =>
  translate('time.dayAndTime', { day: formatDate(value, now), time: formatTime(value) })
