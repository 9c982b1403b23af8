import { describeCountdown } from '@/screens/settlements/home/describeCountdown'

const now = new Date(2027, 0, 8, 23, 30)

it.each([
  ['Active', '2027-02-12', { label: 'Settlement in', value: '35 days' }],
  ['Active', '2027-01-09', { label: 'Settlement is', value: 'Tomorrow' }],
  ['Active', '2027-01-08', { label: 'Settlement is', value: 'Today' }],
  ['Active', '2027-01-07', { label: 'Settlement is overdue by', value: '1 day', tone: 'danger' }],
  ['Settled', '2027-01-07', { label: 'This purchase is', value: 'Settled' }],
  ['Cancelled', '2027-02-12', { label: 'This purchase is', value: 'Cancelled' }],
] as const)('describes a settlement that is %s and due on %s', (status, targetDate, expected) => {
  expect(describeCountdown({ status, targetDate }, now)).toEqual(expected)
})
