import type { TaskView } from '@/offline/cache/types'
import { describeReminderPlan, listReminderSteps } from '@/screens/tasks/reminders'

import { buildTask } from '../../../dev/server/builders'

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-IE' }] }))

const now = new Date('2027-01-08T10:00')

const listStepTexts = (overrides: Partial<TaskView>) =>
  listReminderSteps({ ...buildTask(), dueAt: '2027-01-09T09:00', ...overrides }, now).map(
    ({ text }) => text,
  )

it('lists when each reminder was sent or will be', () => {
  const reminders: TaskView['reminders'] = [
    { threshold: 'Due48h', scheduledAt: '2027-01-07T09:00', sentAt: '2027-01-07T09:00' },
    { threshold: 'Due24h', scheduledAt: '2027-01-08T09:00', sentAt: '2027-01-08T09:00' },
  ]

  expect(listStepTexts({ reminders })).toEqual(['Sent yesterday', 'Sent 09:00', 'Tomorrow, 09:00'])
})

it('skips the 48 h reminder of a task created with 23 hours left', () => {
  expect(listStepTexts({ reminders: [] })).toEqual(['Not needed', 'Sending now', 'Tomorrow, 09:00'])
})

it('promises no reminder for a done task', () => {
  expect(listStepTexts({ done: true })).toEqual(['Not needed', 'Not needed', 'Not needed'])
})

it('says nothing about past reminders until the server has reported them', () => {
  expect(listStepTexts({ reminders: undefined })).toEqual([undefined, undefined, 'Tomorrow, 09:00'])
})

it.each([
  ['2027-02-10T11:00', 'on Mon 8 Feb and on Tue 9 Feb at 11:00'],
  ['2027-01-10T09:00', 'right away and on Sat 9 Jan at 09:00'],
  ['2027-01-08T12:00', 'right away'],
])('plans the reminders of a task due %s', (dueAt, expectedTimes) => {
  expect(describeReminderPlan(['Erin'], new Date(dueAt), now)).toBe(
    `Erin will be reminded ${expectedTimes}, and once more if it becomes overdue.`,
  )
})
