import { subHours } from 'date-fns'
import fc from 'fast-check'

import { getLastWorkingDayAlertTime, listAlertTimes } from '../../src/rules/alertTimes.js'
import { suggestHolidayRegion } from '../../src/utils/holidayRegions.js'
import { addWorkingDays, isWorkingDay } from '../../src/utils/workingDays.js'
import { getZonedDate } from '../../src/utils/zonedTime.js'

it.each([
  ['a Saturday', '2027-01-09', null, false],
  ['Christmas Day without a region', '2028-12-25', null, true],
  ['a public holiday', '2027-02-01', 'IE', false],
  ['a bank holiday', '2027-03-26', 'IE', false],
  ['a substitute day', '2027-12-28', 'GB-SCT', false],
  ["a subdivision's holiday", '2027-11-30', 'GB-SCT', false],
  ["another subdivision's holiday", '2027-11-30', 'GB-ENG', true],
  ['a holiday that starts in the evening', '2027-12-24', 'AU-SA', true],
  ['the third day of a holiday', '2027-03-11', 'AE', false],
])('treats %s (%s in %s) as a working day: %s', (_description, date, region, expected) => {
  expect(isWorkingDay(date, region)).toBe(expected)
})

it.each([
  ['2027-01-25', 5, '2027-02-02'],
  ['2027-03-05', -5, '2027-02-26'],
  ['2026-12-31', 1, '2027-01-04'],
  ['2027-01-09', 0, '2027-01-09'],
])('counts from %s by %i working days to %s in Ireland', (date, dayCount, expected) => {
  expect(addWorkingDays(date, dayCount, 'IE')).toBe(expected)
})

it.each([
  ['the Tuesday after Easter', '2027-03-30T16:00Z', 'Europe/Dublin', 'IE', '2027-03-25T09:00Z'],
  [
    'a Monday that is Sunday in UTC',
    '2027-01-10T22:00Z',
    'Australia/Sydney',
    null,
    '2027-01-07T22:00Z',
  ],
  [
    'a Monday that is Tuesday in UTC',
    '2027-01-12T01:00Z',
    'America/Vancouver',
    null,
    '2027-01-08T17:00Z',
  ],
])(
  'alerts at 09:00 settlement time before %s',
  (_description, dueAt, timeZone, holidayRegion, expected) => {
    expect(getLastWorkingDayAlertTime(new Date(dueAt), { timeZone, holidayRegion })).toEqual(
      new Date(expected),
    )
  },
)

it('reminds on a working day, at least 24 hours ahead, for any due time', () => {
  const dueAtArbitrary = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2029-01-01'),
    noInvalidDate: true,
  })
  const calendarArbitrary = fc.constantFrom(
    { timeZone: 'Europe/Dublin', holidayRegion: 'IE' },
    { timeZone: 'Australia/Sydney', holidayRegion: 'AU-NSW' },
    { timeZone: 'America/St_Johns', holidayRegion: null },
  )

  const property = fc.property(dueAtArbitrary, calendarArbitrary, (dueAt, calendar) =>
    listAlertTimes(dueAt, calendar).some(
      ({ scheduledAt }) =>
        scheduledAt <= subHours(dueAt, 24) &&
        isWorkingDay(getZonedDate(scheduledAt, calendar.timeZone), calendar.holidayRegion),
    ),
  )

  fc.assert(property, { seed: 20270108, numRuns: 1000 })
})

it.each([
  ['Europe/Dublin', 'IE', 'IE'],
  ['Europe/Dublin', 'US', 'IE'],
  ['Europe/London', 'GB', 'GB'],
  ['Australia/Melbourne', 'AU', 'AU-VIC'],
  ['Asia/Calcutta', 'IN', 'IN'],
  ['UTC', undefined, null],
])(
  'suggests for a device in %s with the country %s the region %s',
  (timeZone, country, expected) => {
    expect(suggestHolidayRegion(timeZone, country)).toBe(expected)
  },
)
