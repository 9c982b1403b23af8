import { subHours } from 'date-fns'

import type { Threshold } from '../schemas/activity.js'
import { addWorkingDays, isWorkingDay, type WorkingCalendar } from '../utils/workingDays.js'
import { getZonedDate, getZonedInstant } from '../utils/zonedTime.js'

export interface AlertTime {
  threshold: Threshold
  scheduledAt: Date
}

const LAST_WORKING_DAY_ALERT_HOUR = 9

/** Null if the 48 h or the 24 h alert of `dueAt` falls on a working day. */
export const getLastWorkingDayAlertTime = (
  dueAt: Date,
  { timeZone, holidayRegion }: WorkingCalendar,
): Date | null => {
  const getAlertDate = (leadHours: number): string =>
    getZonedDate(subHours(dueAt, leadHours), timeZone)
  if ([48, 24].some((leadHours) => isWorkingDay(getAlertDate(leadHours), holidayRegion))) {
    return null
  }

  const lastWorkingDate = addWorkingDays(getAlertDate(48), -1, holidayRegion)
  return getZonedInstant(lastWorkingDate, LAST_WORKING_DAY_ALERT_HOUR, timeZone)
}

/** The three or four alerts of `dueAt`, earliest first. */
export const listAlertTimes = (dueAt: Date, calendar: WorkingCalendar): AlertTime[] => {
  const fixedTimes: AlertTime[] = [
    { threshold: 'Due48h', scheduledAt: subHours(dueAt, 48) },
    { threshold: 'Due24h', scheduledAt: subHours(dueAt, 24) },
    { threshold: 'Overdue', scheduledAt: dueAt },
  ]
  const scheduledAt = getLastWorkingDayAlertTime(dueAt, calendar)
  return scheduledAt ? [{ threshold: 'LastWorkingDay', scheduledAt }, ...fixedTimes] : fixedTimes
}
