import { dispatchDueAlerts } from '../../src/jobs/dispatchDueAlerts.js'
import type { Notification } from '../../src/schemas/notifications.js'
import type { Account } from './accounts.js'
import { getTimeInHours, setClock } from './clock.js'
import { listItems } from './lists.js'
import type { Team } from './team.js'
import { dependencies } from './testServer.js'

export const ALL_THRESHOLDS = ['Due48h', 'Due24h', 'Overdue']

/** In Europe/London, 17:00 on this date is 80 hours after the start. */
export const DATE_DUE_AT_HOUR_80 = '2027-01-11'

/** Sets the clock to `hourCount` hours after the start, and runs the alert job. */
export const dispatchAlertsAtHour = (hourCount: number) => {
  setClock(getTimeInHours(hourCount))
  return dispatchDueAlerts(dependencies, getTimeInHours(hourCount))
}

export const dispatchAlertsAtHours = async (...hourCounts: number[]) => {
  for (const hourCount of hourCounts) await dispatchAlertsAtHour(hourCount)
}

/** Newest first. */
export const listAlerts = (member: Account): Promise<Notification[]> =>
  listItems(member, '/notifications', { kind: 'Deadline' })

/** The thresholds that `member` was sent for a task, stage or settlement, oldest first. */
export const listAlertThresholds = async (member: Account, deadline: { id: string }) =>
  (await listAlerts(member))
    .filter(({ refId }) => refId === deadline.id)
    .map(({ threshold }) => threshold)
    .reverse()

/** The thresholds that each role was sent, oldest first. A role with none is omitted. */
export const getThresholdsByRole = async ({ members }: Team, deadline: { id: string }) => {
  const thresholdsByRole: Record<string, unknown[]> = {}
  for (const [role, member] of Object.entries(members)) {
    const thresholds = await listAlertThresholds(member, deadline)
    if (thresholds.length > 0) thresholdsByRole[role] = thresholds
  }
  return thresholdsByRole
}
