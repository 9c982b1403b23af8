import { listAlertTimes } from '@/utils/thresholds'

import { toPerson } from '../builders'
import type { Handlers } from '../types'
import { getOwnSettlement, toSinglePage } from './lookups'

const regions = [
  { code: 'IE', name: 'Ireland' },
  { code: 'GB', name: 'United Kingdom' },
  { code: 'GB-SCT', name: 'Scotland, United Kingdom' },
]

/** No deadline has a LastWorkingDay alert, so that tests do not depend on the day of the week. */
export const workingDayHandlers = {
  listHolidayRegions: () => ({ regions, suggestedCode: 'IE' }),
  listHolidays: (_request, { records }) => toSinglePage(records.holidays),
  previewReminders: ({ params, query: { taskId, kind, assigneeId, dueAt } }, context) => {
    const { records, getUser } = context
    const { members } = getOwnSettlement(context, params.id)
    const task = records.tasks.find(({ id }) => id === taskId)
    const creatorId = task?.creator.id ?? getUser().id
    const isRecipient = (id: string): boolean =>
      members.some(({ userId }) => userId === id) &&
      (id === assigneeId || (id === creatorId && kind === 'Inspection'))

    const alertTimes = dueAt ? listAlertTimes({ dueAt, lastWorkingDayAlertAt: null }) : []
    const upcomingAlerts = alertTimes
      .filter(({ sendAt }) => sendAt > new Date())
      .map(({ threshold, sendAt }) => ({ threshold, scheduledAt: sendAt.toISOString() }))
    return {
      recipients: records.users
        .filter(({ id }) => !task?.done && isRecipient(id))
        .map((user) => ({
          ...toPerson(user),
          hasAlertsOn: user.notifPrefs.Deadline,
          isRemindedNow: upcomingAlerts.length < alertTimes.length,
        })),
      upcomingAlerts: dueAt ? upcomingAlerts : null,
    }
  },
} satisfies Partial<Handlers>
