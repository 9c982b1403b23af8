import type { Dependencies } from '../context.js'
import { insertOverdueSummaries, selectOverdueCalendars } from '../models/overdueSummaries.js'
import { describeError } from '../utils/logger.js'
import { isWorkingDay } from '../utils/workingDays.js'
import { getZonedDate, getZonedInstant } from '../utils/zonedTime.js'

const SUMMARY_HOUR = 8

/**
 * From 08:00 on each working day of a settlement, gives each user with an overdue deadline of their
 * own there one summary, which their next digest delivers urgently.
 */
export const enqueueOverdueSummaries = async (
  { database, logger }: Dependencies,
  now: Date,
): Promise<void> => {
  for (const calendar of await selectOverdueCalendars(database.system, now)) {
    try {
      const date = getZonedDate(now, calendar.timeZone)
      const time = getZonedInstant(date, SUMMARY_HOUR, calendar.timeZone)
      if (time <= now && isWorkingDay(date, calendar.holidayRegion)) {
        await insertOverdueSummaries(database.system, calendar, { date, time })
      }
    } catch (error) {
      // An unknown time zone must not hold back the other calendars.
      logger.error('Overdue summaries failed', { calendar, error: describeError(error) })
    }
  }
}
