import { describeReminderPlan } from '@/screens/tasks/describeReminderPlan'
import type { ReminderPreview } from '@/types/api'

import { agent, buyer, toPerson } from '../../../dev/server/builders'

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-IE' }] }))

const now = new Date('2027-01-07T10:00')

const MONDAY_ALERTS: ReminderPreview['upcomingAlerts'] = [
  { threshold: 'LastWorkingDay', scheduledAt: '2027-01-08T09:00' },
  { threshold: 'Due48h', scheduledAt: '2027-01-09T17:00' },
  { threshold: 'Due24h', scheduledAt: '2027-01-10T17:00' },
  { threshold: 'Overdue', scheduledAt: '2027-01-11T17:00' },
]

const erin = { ...toPerson(buyer), hasAlertsOn: true, isRemindedNow: false }
const you = { ...erin, ...toPerson(agent) }

const describePlan = (recipients: ReminderPreview['recipients'], passedCount: number) =>
  describeReminderPlan(
    { recipients, upcomingAlerts: MONDAY_ALERTS.slice(passedCount) },
    agent.id,
    now,
  )

it.each([
  [
    0,
    false,
    'Erin will be reminded on Fri 8 Jan at 09:00, on Sat 9 Jan and on Sun 10 Jan at 17:00, and once more if it becomes overdue.',
  ],
  [
    2,
    true,
    'Erin will be reminded right away and on Sun 10 Jan at 17:00, and once more if it becomes overdue.',
  ],
  [3, false, 'Erin already had the last reminder, and will be told if it becomes overdue.'],
  [4, true, 'Erin will be told right away that it’s overdue.'],
  [4, false, 'Erin already had the overdue alert, and won’t get another.'],
])('words %i passed thresholds with isRemindedNow %s', (passedCount, isRemindedNow, expected) => {
  expect(describePlan([{ ...erin, isRemindedNow }], passedCount)).toBe(expected)
})

it('promises nothing to a recipient with alerts off, in a sentence of their own', () => {
  expect(describePlan([{ ...erin, hasAlertsOn: false }, you], 3)).toBe(
    'Erin turned deadline alerts off, and won’t be reminded. You already had the last reminder, and will be told if it becomes overdue.',
  )
})

it('promises nothing for a done task', () => {
  expect(describePlan([], 2)).toBe('Nobody is reminded while this is done.')
})
