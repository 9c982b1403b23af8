import { buildLiveAlert, buildScheduledAlert } from '@/alerts/buildDeviceAlerts'

import { buildNotification } from '../../dev/server/builders'
import { buildDeadlineAlert, toScheduledAlert } from './builders'

/** The scheduled alert and the live alert for `notifications`, at `time` on one day. */
const buildBothAlerts = (notifications, time = '12:00') => [
  buildScheduledAlert(toScheduledAlert(notifications, `2027-01-09T${time}`)),
  buildLiveAlert(notifications, new Date(`2027-01-09T${time}`)),
]

it.each([
  ['20:59', false],
  ['21:00', true],
  ['00:00', true],
  ['06:59', true],
  ['07:00', false],
])('gives an alert at %s isSilent=%s', (time, isSilent) => {
  expect(buildBothAlerts([buildDeadlineAlert()], time)).toMatchObject([{ isSilent }, { isSilent }])
})

it.each([
  ['the user’s task', true, [{}]],
  ['another member’s task', false, [{ involvement: 'Waiting' }]],
  ['a document request', false, [{ taskKind: 'DocumentRequest' }]],
  ['a stage', false, [{ refKind: 'Stage', taskKind: null }]],
  ['two tasks', false, [{}, {}]],
])('gives the deadline alert of %s canMarkDone=%s', (_subject, canMarkDone, overrides) => {
  const alerts = buildBothAlerts(overrides.map(buildDeadlineAlert))

  expect(alerts).toMatchObject([{ canMarkDone }, { canMarkDone }])
})

it.each([
  ['TaskCreated', true],
  ['TaskCompleted', false],
])('gives the alert of %s canMarkDone=%s', (type, canMarkDone) => {
  expect(buildLiveAlert([buildNotification({ type })], new Date())).toMatchObject({ canMarkDone })
})
