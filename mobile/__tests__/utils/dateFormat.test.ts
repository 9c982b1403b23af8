import {
  formatDate,
  formatDateAndTime,
  formatDayAndTime,
  formatDayTitle,
  formatShortDate,
} from '@/utils/dateFormat'
import { groupByDay } from '@/utils/daySections'

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-IE' }] }))

const now = new Date(2027, 0, 8, 10)

it.each([
  ['2027-01-06T16:05', 'Wed 6 Jan, 16:05'],
  ['2027-01-07T23:59', 'Yesterday, 23:59'],
  ['2027-01-08T14:00', 'Today, 14:00'],
  ['2027-01-09T09:00', 'Tomorrow, 09:00'],
  ['2027-01-10T08:30', 'Sunday, 08:30'],
  ['2027-01-14T08:30', 'Thursday, 08:30'],
  ['2027-01-15T17:00', 'Fri 15 Jan, 17:00'],
])('formats the day and time of %s as "%s"', (value, expected) => {
  expect(formatDayAndTime(value, now)).toBe(expected)
})

it('adds the year to a date in another year', () => {
  expect(formatDate('2028-01-20', now)).toBe('Thu 20 Jan 2028')
  expect(formatShortDate('2026-12-02', now)).toBe('2 Dec 2026')
})

it('formats an absolute date and time for tomorrow', () => {
  expect(formatDateAndTime('2027-01-09T09:00', now)).toBe('Sat 9 Jan, 09:00')
})

it('titles a day later this week with its date', () => {
  expect(formatDayTitle('2027-01-12', now)).toBe('Tue 12 Jan')
})

it('groups items by calendar day in their order', () => {
  const times = ['2027-01-08T09:00', '2027-01-08T00:00', '2027-01-07T23:59']

  expect(groupByDay(times, (time) => time, now)).toEqual([
    { key: '2027-01-08', title: 'Today', data: ['2027-01-08T09:00', '2027-01-08T00:00'] },
    { key: '2027-01-07', title: 'Yesterday', data: ['2027-01-07T23:59'] },
  ])
})
