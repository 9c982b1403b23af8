import { getCalendars } from 'expo-localization'

import { deviceGateway } from '@/gateways/deviceGateway'
import { setClockSettingsReader } from '@/utils/clockSettings'
import { formatDate, formatDayAndTime, formatTime } from '@/utils/dateFormat'
import { addCalendarDays, combineDateAndTime, toDateOnly } from '@/utils/dates'

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-IE' }],
  getCalendars: jest.fn(),
}))

setClockSettingsReader(deviceGateway.getClockSettings)

// As on Hermes, a new formatter takes the device's current zone, and `Date` does not.
const { DateTimeFormat } = Intl
jest
  .spyOn(Intl, 'DateTimeFormat')
  .mockImplementation(
    (locale, options) =>
      new DateTimeFormat(locale, { timeZone: getCalendars()[0].timeZone, ...options }),
  )

const setClockSettings = (timeZone: string, uses24hourClock = true) => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone, uses24hourClock }])
  jest.advanceTimersByTime(1000)
}

it('shows the day and time of the zone that the device has moved to', () => {
  const formatDueTime = () => formatDayAndTime('2027-01-08T17:00Z', new Date('2027-01-08T10:00Z'))
  setClockSettings('Europe/Dublin')
  expect(formatDueTime()).toBe('Today, 17:00')

  setClockSettings('Australia/Sydney')

  expect(formatDueTime()).toBe('Tomorrow, 04:00')
})

it.each([
  ['Europe/Dublin', '2027-07-15', '17:00', '2027-07-15T16:00Z'],
  ['Asia/Kathmandu', '2027-01-08', '00:10', '2027-01-07T18:25Z'],
  ['America/Los_Angeles', '2027-03-14', '03:30', '2027-03-14T10:30Z'],
  // A time that the clock change skips, and one that it repeats.
  ['Europe/Dublin', '2027-03-28', '01:30', '2027-03-28T01:30Z'],
  ['Europe/Dublin', '2027-10-31', '01:30', '2027-10-31T00:30Z'],
])('in %s, reads %s at %s as %s', (timeZone, date, time, expected) => {
  setClockSettings(timeZone)

  expect(combineDateAndTime(date, time)).toEqual(new Date(expected))
})

// Santiago has no midnight on that day.
it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
  'keeps a date-only value on its day in %s',
  (timeZone) => {
    setClockSettings(timeZone)

    expect(toDateOnly('2027-09-05')).toBe('2027-09-05')
    expect(formatDate('2027-09-05', new Date())).toMatch(/^Sun 5 Sep/)
  },
)

it('adds calendar days across a clock change', () => {
  setClockSettings('Europe/Dublin')

  expect(addCalendarDays('2027-10-30', 3)).toBe('2027-11-02')
})

it.each([
  [true, /^17:05$/],
  [false, /^5:05\sp\.?m/],
])('follows uses24hourClock=%s, whatever the locale', (uses24hourClock, expected) => {
  setClockSettings('Europe/Dublin', uses24hourClock)

  expect(formatTime('2027-01-08T17:05Z')).toMatch(expected)
})
