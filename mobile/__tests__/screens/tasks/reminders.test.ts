import type { TaskView } from '@/offline/cache/types'
import { listReminderSteps } from '@/screens/tasks/reminders'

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

it('starts with the last working day reminder of a Monday task', () => {
  const dueTime = { dueAt: '2027-01-18T17:00', lastWorkingDayAlertAt: '2027-01-15T09:00' }

  expect(listStepTexts(dueTime)).toEqual([
    'Fri 15 Jan, 09:00',
    'Sat 16 Jan, 17:00',
    'Sun 17 Jan, 17:00',
    'Mon 18 Jan, 17:00',
  ])
})
