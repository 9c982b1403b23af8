import { formatDueChange } from '@/utils/describeEvent'

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-IE' }] }))

it.each([
  ['time', '2027-01-11T09:00', '2027-01-09T09:00', 'Mon 11 Jan → Sat 9 Jan'],
  ['time', '2027-01-11T09:00', '2027-01-11T14:00', 'Mon 11 Jan, 09:00 → 14:00'],
  ['time', '2027-01-11T09:00', '2027-01-12T14:00', 'Mon 11 Jan, 09:00 → Tue 12 Jan, 14:00'],
  ['date', '2027-01-11', '2027-01-12', 'Mon 11 Jan → Tue 12 Jan'],
] as const)('words a %s moved from %s to %s', (unit, from, to, expectedText) => {
  expect(formatDueChange({ unit, from, to }, new Date('2027-01-08T10:00'))).toBe(expectedText)
})

it('words a stage’s first due date', () => {
  const dueChange = { unit: 'date', from: null, to: '2027-01-12' } as const

  expect(formatDueChange(dueChange, new Date('2027-01-08T10:00'))).toBe('No date → Tue 12 Jan')
})
