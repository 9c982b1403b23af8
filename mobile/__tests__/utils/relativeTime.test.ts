import { addHours } from 'date-fns/addHours'

import { formatDueStatus, formatTimeAgo, formatTimeLeft } from '@/utils/relativeTime'
import { getUrgency } from '@/utils/urgency'

const now = new Date('2027-01-08T10:00:00Z')

const buildDueTime = (dueInHours: number, alertInHours?: number) => ({
  dueAt: addHours(now, dueInHours).toISOString(),
  lastWorkingDayAlertAt:
    alertInHours === undefined ? null : addHours(now, alertInHours).toISOString(),
})

it.each([
  [-1, 'overdue'],
  [0, 'overdue'],
  [0.001, 'dueSoon'],
  [48, 'dueSoon'],
  [48.001, 'later'],
])('classifies a deadline %d hours ahead as %s', (hours, expected) => {
  expect(getUrgency(buildDueTime(hours), now)).toBe(expected)
})

it.each([
  [-72, 'Overdue by 3 days'],
  [-16, 'Overdue by 16 hours'],
  [0.001, 'Due in 1 minute'],
  [0.5, 'Due in 30 minutes'],
  [0.999, 'Due in 1 hour'],
  [46.99, 'Due in 47 hours'],
  [48, 'Due in 48 hours'],
  [49, 'Due in 2 days'],
])('describes a deadline %d hours ahead as "%s"', (hours, expected) => {
  expect(formatDueStatus(buildDueTime(hours), now)).toBe(expected)
})

it('omits "Due" from the time left', () => {
  expect(formatTimeLeft(addHours(now, 23), now)).toBe('In 23 hours')
})

it.each([
  [0.01, 'Just now'],
  [-0.01, 'Just now'],
  [-0.25, '15 minutes ago'],
  [-72, '3 days ago'],
])('describes an event at an offset of %d hours as "%s"', (hours, expected) => {
  expect(formatTimeAgo(addHours(now, hours), now)).toBe(expected)
})

it.each([
  [1, 'later', 'Due in 3 days'],
  [0, 'dueSoon', 'Due Monday'],
])('treats a Monday deadline whose first alert is in %i h as %s', (hours, urgency, status) => {
  const dueTime = buildDueTime(80, hours)

  expect([getUrgency(dueTime, now), formatDueStatus(dueTime, now)]).toEqual([urgency, status])
})
