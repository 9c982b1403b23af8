import { isNextWorkingDay, listDateFlags } from '@/utils/dateFlags'

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-IE' }] }))

const friday = new Date('2027-01-29T10:00')
const holidays = [{ date: '2027-02-01', name: 'St. Brigid’s Day' }]

it.each([
  ['2027-01-30', ['Falls on a weekend']],
  ['2027-02-01T17:00', ['Holiday: St. Brigid’s Day']],
  ['2027-02-05T23:00', []],
  ['2027-02-06', ['Falls on a weekend', 'After the settlement date']],
])('flags %s with %j', (date, expectedFlags) => {
  expect(listDateFlags(date, { holidays, targetDate: '2027-02-05' })).toEqual(expectedFlags)
})

it.each([
  ['2027-01-29', false],
  ['2027-02-01', false],
  ['2027-02-02', true],
  ['2027-02-03', false],
])('treats %s as the next working day before a holiday weekend: %s', (date, expected) => {
  expect(isNextWorkingDay(date, holidays, friday)).toBe(expected)
})
