import { dispatchDueAlerts } from '../../src/jobs/dispatchDueAlerts.js'
import type { ActivityEvent } from '../../src/schemas/activity.js'
import type { Notification } from '../../src/schemas/notifications.js'
import type { Account } from './accounts.js'
import { getTimeInHours, setClock } from './clock.js'
import { dependencies } from './testServer.js'

/** The first 100 items of a list route. */
export const listItems = async (member: Account, path: string, query = {}) =>
  (
    await member
      .get(path)
      .query({ limit: 100, ...query })
      .expect(200)
  ).body.items

/** Newest first. */
export const listEvents = (
  member: Account,
  settlement: { id: string },
  query = {},
): Promise<ActivityEvent[]> =>
  listItems(member, '/activity', { settlementId: settlement.id, ...query })

/** Newest first. */
export const listUnreadNotifications = (member: Account): Promise<Notification[]> =>
  listItems(member, '/notifications', { unread: true })

/** The thresholds that `member` was sent for a task, stage or settlement, oldest first. */
export const listAlertThresholds = async (member: Account, deadline: { id: string }) => {
  const alerts: Notification[] = await listItems(member, '/notifications', { kind: 'Deadline' })
  return alerts
    .filter(({ refId }) => refId === deadline.id)
    .map(({ threshold }) => threshold)
    .reverse()
}

/** Sets the clock to `hourCount` hours after the start, and runs the alert job. */
export const dispatchAlertsAtHour = (hourCount: number) => {
  setClock(getTimeInHours(hourCount))
  return dispatchDueAlerts(dependencies, getTimeInHours(hourCount))
}
