import fc from 'fast-check'

import { countDueDate, listSkippedHolidays } from '../../src/rules/dueRules.js'
import { addCalendarDays } from '../../src/utils/calendarDates.js'
import { findHolidayName } from '../../src/utils/holidays.js'

const RUN_OPTIONS = { seed: 20270125, numRuns: 200 }

const calendars = fc.constantFrom(
  { timeZone: 'Europe/Dublin', holidayRegion: 'IE' },
  { timeZone: 'Europe/London', holidayRegion: 'GB-SCT' },
  { timeZone: 'Australia/Lord_Howe', holidayRegion: 'AU-NSW' },
  { timeZone: 'Pacific/Auckland', holidayRegion: 'NZ' },
  { timeZone: 'America/Los_Angeles', holidayRegion: null },
)
/** Near Easter and the spring clock changes, the autumn ones, a year end and a leap day. */
const anchorDates = fc
  .tuple(
    fc.constantFrom('2027-03-28', '2027-10-17', '2027-12-31', '2028-02-29'),
    fc.integer({ min: -21, max: 21 }),
  )
  .map(([date, dayCount]) => addCalendarDays(date, dayCount))
const cases = fc.record({
  calendar: calendars,
  anchorDate: anchorDates,
  offset: fc.integer({ min: -60, max: 60 }),
})

/** From the day next to `anchorDate` up to and including `dueDate`, in either direction. */
const listPassedDates = (anchorDate: string, dueDate: string) => {
  const dates = []
  const day = new Date(anchorDate)
  while (day.getTime() !== Date.parse(dueDate)) {
    day.setUTCDate(day.getUTCDate() + (dueDate > anchorDate ? 1 : -1))
    dates.push(day.toISOString().slice(0, 10))
  }
  return dates
}

const isWeekday = (date: string) => !/^(Sat|Sun)/.test(new Date(date).toUTCString())

it('ends on the working day whose ordinal from the anchor is the offset', () => {
  const property = fc.property(cases, ({ calendar, anchorDate, offset }) => {
    const { dueDate } = countDueDate(anchorDate, { offset, unit: 'WorkingDays' }, calendar)

    const workingDates = listPassedDates(anchorDate, dueDate).filter(
      (date) => isWeekday(date) && !findHolidayName(date, calendar.holidayRegion),
    )
    expect(workingDates).toHaveLength(Math.abs(offset))
    expect(workingDates.at(-1) ?? anchorDate).toBe(dueDate)
    expect(dueDate > anchorDate).toBe(offset > 0)
  })
  fc.assert(property, RUN_OPTIONS)
})

it('counts every day as a calendar day', () => {
  const property = fc.property(cases, ({ calendar, anchorDate, offset }) => {
    const { dueDate } = countDueDate(anchorDate, { offset, unit: 'CalendarDays' }, calendar)

    expect(listPassedDates(anchorDate, dueDate)).toHaveLength(Math.abs(offset))
    expect(dueDate > anchorDate).toBe(offset > 0)
  })
  fc.assert(property, RUN_OPTIONS)
})

it("falls due at 17:00 on the settlement's clocks, on either side of a clock change", () => {
  const property = fc.property(cases, ({ calendar, anchorDate, offset }) => {
    const { dueDate, dueAt } = countDueDate(anchorDate, { offset, unit: 'CalendarDays' }, calendar)

    expect(dueAt.toLocaleString('sv', { timeZone: calendar.timeZone })).toBe(`${dueDate} 17:00:00`)
  })
  fc.assert(property, RUN_OPTIONS)
})

it('lists exactly the weekday holidays that a count passes', () => {
  const property = fc.property(cases, ({ calendar, anchorDate, offset }) => {
    const { dueDate } = countDueDate(anchorDate, { offset, unit: 'WorkingDays' }, calendar)

    const holidays = listSkippedHolidays(anchorDate, [dueDate], calendar.holidayRegion)

    const expectedDates = listPassedDates(anchorDate, dueDate).filter(
      (date) => isWeekday(date) && findHolidayName(date, calendar.holidayRegion),
    )
    expect(holidays.map(({ date }) => date)).toEqual(expectedDates.sort())
  })
  fc.assert(property, RUN_OPTIONS)
})
