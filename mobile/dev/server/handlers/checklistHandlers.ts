import { addDays } from 'date-fns/addDays'

import { parseDate, toDateOnly } from '@/utils/dates'

import { createId, getTimeInHours } from '../builders'
import type { Handlers } from '../types'
import { getOwnSettlement } from './lookups'

/** The preview counts every unit as calendar days, and adding creates no record. */
export const checklistHandlers = {
  listChecklists: (_request, { records: { starterItems, savedChecklists } }) => ({
    starterItems,
    savedChecklists,
  }),
  saveChecklist: ({ body }, { records }) => {
    const checklist = { id: createId(), ...body, updatedAt: getTimeInHours(0) }
    const otherChecklists = records.savedChecklists.filter(({ id }) => id !== checklist.id)
    records.savedChecklists = [checklist, ...otherChecklists]
    return checklist
  },
  deleteChecklist: ({ params }, { records }) => {
    records.savedChecklists = records.savedChecklists.filter(({ id }) => id !== params.id)
  },
  previewChecklist: ({ params, body }, context) => {
    const { targetDate } = getOwnSettlement(context, params.id)
    const { holidays, tasks } = context.records

    return {
      targetDate,
      skippedHolidays: holidays,
      items: body.items.map(({ title, anchor, offset }) => {
        const anchorDate = anchor === 'ContractDate' ? body.contractDate : targetDate
        const dueDate = toDateOnly(addDays(parseDate(anchorDate), offset))
        const dueAt = new Date(`${dueDate}T17:00`)
        return {
          dueDate,
          dueAt: dueAt.toISOString(),
          isPast: dueAt <= new Date(),
          isWeekend: false,
          holidayName: holidays.find(({ date }) => date === dueDate)?.name ?? null,
          isAfterSettlement: dueDate > targetDate,
          exclusion: tasks.some((task) => task.title === title) ? 'TaskExists' : null,
        }
      }),
    }
  },
  addChecklist: ({ body }) => ({ addedCount: body.items.length, excludedItems: [] }),
} satisfies Partial<Handlers>
