import type { UserContext } from '../context.js'
import { selectUpcomingAlerts } from '../models/deadlineAlerts.js'
import { countDeadlines, selectDeadlines } from '../models/deadlines.js'
import { presentUserDeadline } from '../presenters/deadlines.js'
import { presentScheduledAlerts } from '../presenters/scheduledAlerts.js'
import type {
  Deadline,
  DeadlineCounts,
  DeadlineListQuery,
  Involvement,
  ScheduledAlert,
} from '../schemas/deadlines.js'
import { createPage, createSinglePage, encodeTimeCursor, type Page } from '../schemas/pagination.js'
import { loadAccount } from '../services/accountChecks.js'

export const listDeadlines = async (
  { database, userId }: UserContext,
  query: DeadlineListQuery,
): Promise<Page<Deadline>> => {
  const rows = await selectDeadlines(database.asUser(userId), userId, query)
  return createPage(
    rows,
    query.limit,
    ({ dueAt, deadlineId }) => encodeTimeCursor(dueAt, deadlineId),
    presentUserDeadline,
  )
}

export const getDeadlineCounts = (
  { database, userId, getNow }: UserContext,
  involvement: Involvement,
): Promise<DeadlineCounts> => countDeadlines(database.asUser(userId), userId, involvement, getNow())

export const listScheduledAlerts = async ({
  database,
  userId,
  getNow,
}: UserContext): Promise<Page<ScheduledAlert>> => {
  const { notifPrefs } = await loadAccount(database.system, userId)
  if (!notifPrefs.Deadline) return createSinglePage([])

  const rows = await selectUpcomingAlerts(database.asUser(userId), userId, getNow())
  return createSinglePage(presentScheduledAlerts(rows))
}
