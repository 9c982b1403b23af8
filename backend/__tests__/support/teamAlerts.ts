import { dispatchAlertsAtHour, listAlertThresholds } from './feeds.js'
import type { Team } from './settlements.js'

export const ALL_THRESHOLDS = ['Due48h', 'Due24h', 'Overdue']

/** In Europe/London, 17:00 on this date is 80 hours after the start. */
export const DATE_DUE_AT_HOUR_80 = '2027-01-11'

export const dispatchAlertsAtHours = async (...hourCounts: number[]) => {
  for (const hourCount of hourCounts) await dispatchAlertsAtHour(hourCount)
}

/** The thresholds that each role was sent, oldest first. A role with none is omitted. */
export const getThresholdsByRole = async ({ members }: Team, deadline: { id: string }) => {
  const thresholdsByRole: Record<string, unknown[]> = {}
  for (const [role, member] of Object.entries(members)) {
    const thresholds = await listAlertThresholds(member, deadline)
    if (thresholds.length > 0) thresholdsByRole[role] = thresholds
  }
  return thresholdsByRole
}
