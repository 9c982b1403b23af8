import { describeNotification } from '@/utils/describeNotification'

import { buildNotification } from '../../dev/server/builders'
import { buildDeadlineAlert } from '../alerts/builders'

const now = new Date('2027-01-08T10:00')
const overdueFields = {
  threshold: 'Overdue',
  summary: 'Overdue',
  dueAt: '2027-01-08T08:00',
} as const

it('heads the latest reminder with the real time left', () => {
  const alert = buildDeadlineAlert({ dueAt: '2027-01-08T12:00' })

  expect(describeNotification(alert, now).headline).toBe('Due in 2 hours')
})

it('shows the real time left beside a superseded reminder', () => {
  const alert = buildDeadlineAlert({ dueAt: '2027-01-08T08:00' })

  expect(describeNotification(alert, now)).toMatchObject({
    headline: '24-hour reminder',
    details: ['Arrange home insurance', 'Overdue by 2 hours'],
  })
})

it('shows no time left for a resolved alert', () => {
  const alert = buildDeadlineAlert({ ...overdueFields, resolution: 'Moved' })

  expect(describeNotification(alert, now)).toMatchObject({
    headline: 'Overdue',
    details: ['Arrange home insurance'],
    symbol: { tone: 'neutral' },
  })
})

it('calls an overdue alert overdue while the clock is still behind it', () => {
  const alert = buildDeadlineAlert({ ...overdueFields, dueAt: '2027-01-08T10:00:30' })

  expect(describeNotification(alert, now).headline).toBe('Overdue by 1 minute')
})

it('keeps the question of an overdue inspection', () => {
  const alert = buildDeadlineAlert({
    ...overdueFields,
    taskKind: 'Inspection',
    summary: 'Did the inspection take place?',
  })

  expect(describeNotification(alert, now).headline).toBe('Did the inspection take place?')
})

it('does not repeat a stage’s label below its headline', () => {
  const notification = buildNotification({
    refKind: 'Stage',
    summary: 'Title search is blocked',
    title: 'Title search',
    isTitleInSummary: true,
    note: 'Waiting for the map',
  })

  expect(describeNotification(notification, now).details).toEqual(['“Waiting for the map”'])
})
