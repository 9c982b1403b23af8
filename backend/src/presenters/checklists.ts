import type { SettlementRow } from '../models/settlements.js'
import type { PlannedItem } from '../rules/checklists.js'
import { listSkippedHolidays } from '../rules/dueRules.js'
import type { ChecklistPreview } from '../schemas/checklists.js'
import type { Holiday } from '../schemas/holidays.js'
import { isWeekend } from '../utils/calendarDates.js'
import { findHolidayName } from '../utils/holidays.js'

/** Each holiday once, earliest first. */
const listPlanHolidays = (plan: PlannedItem[], region: string | null): Holiday[] => {
  const countedItems = plan.filter(({ item }) => item.unit === 'WorkingDays')
  const anchorDates = new Set(countedItems.map(({ anchorDate }) => anchorDate))

  const holidays = [...anchorDates].flatMap((date) => {
    const dueDates = countedItems.flatMap((item) => (item.anchorDate === date ? item.dueDate : []))
    return listSkippedHolidays(date, dueDates, region)
  })
  return [...new Map(holidays.map((holiday) => [holiday.date, holiday])).values()].sort(
    (first, second) => first.date.localeCompare(second.date),
  )
}

export const presentChecklistPreview = (
  plan: PlannedItem[],
  { targetDate, holidayRegion }: SettlementRow,
  now: Date,
): ChecklistPreview => ({
  targetDate,
  skippedHolidays: listPlanHolidays(plan, holidayRegion),
  items: plan.map(({ dueDate, dueAt, exclusion }) => ({
    dueDate,
    dueAt,
    isPast: dueAt <= now,
    isWeekend: isWeekend(dueDate),
    holidayName: findHolidayName(dueDate, holidayRegion) ?? null,
    isAfterSettlement: dueDate > targetDate,
    exclusion,
  })),
})
