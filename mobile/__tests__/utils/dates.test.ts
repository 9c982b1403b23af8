import {
  combineDateAndTime,
  countDaysUntil,
  parseDate,
  toDateOnly,
  toTimeOnly,
} from '@/utils/dates'

it('parses a date-only value as local midnight', () => {
  expect(parseDate('2027-07-20')).toEqual(new Date(2027, 6, 20))
})

it('parses a timestamp as its instant', () => {
  expect(parseDate('2027-07-20T21:00:00.000Z').getTime()).toBe(Date.UTC(2027, 6, 20, 21))
})

it('splits a date into its local date and time', () => {
  const date = new Date(2027, 1, 3, 23, 5)

  expect([toDateOnly(date), toTimeOnly(date)]).toEqual(['2027-02-03', '23:05'])
})

it('combines a date and a time in the local time zone', () => {
  expect(combineDateAndTime('2027-02-03', '09:05')).toEqual(new Date(2027, 1, 3, 9, 5))
})

it.each([
  ['2027-01-07', -1],
  ['2027-01-08', 0],
  ['2027-01-09', 1],
  ['2027-02-12', 35],
])('counts the days from late on 8 January to %s as %i', (dateOnly, expected) => {
  expect(countDaysUntil(dateOnly, new Date(2027, 0, 8, 23, 59))).toBe(expected)
})
