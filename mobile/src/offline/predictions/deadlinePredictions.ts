import type { InfiniteData } from '@tanstack/react-query'

import { listRows } from '@/offline/cache/rows'
import type { Edit } from '@/offline/edits/types'
import type { Deadline, DeadlineCounts, DeadlinePage, Involvement } from '@/types/api'
import { getUrgency } from '@/utils/urgency'

/** The first page of a list with several pages carries the server's counts of the whole list. */
export type CountedDeadlinePage = DeadlinePage & { counts?: DeadlineCounts }
export type DeadlinePages = InfiniteData<CountedDeadlinePage, string | undefined>

type DueRow = Pick<Deadline, 'id' | 'dueAt'>

/** The server's order: by due time, then by id. */
export const compareByDueTime = (first: DueRow, second: DueRow): number =>
  Date.parse(first.dueAt) - Date.parse(second.dueAt) || (first.id < second.id ? -1 : 1)

const getLastEditByRecordId = (edits: Edit[]): Map<string, Edit> =>
  new Map(edits.map((edit) => [edit.recordId, edit]))

export const applyEditsToDeadlines = (
  deadlines: Deadline[],
  edits: Edit[],
  involvement: Involvement,
): Deadline[] => {
  if (edits.length === 0) return deadlines
  const deadlinesById = new Map(deadlines.map((deadline) => [deadline.id, deadline]))

  for (const [recordId, edit] of getLastEditByRecordId(edits)) {
    // The server decides who is involved, and only a new assignee changes its decision.
    const listed = deadlinesById.get(recordId)
    const staysListed = listed !== undefined && listed.assignee?.id === edit.deadline?.assignee?.id

    if (edit.deadline && (staysListed || edit.involvement === involvement)) {
      deadlinesById.set(recordId, edit.deadline)
    } else {
      deadlinesById.delete(recordId)
    }
  }
  return [...deadlinesById.values()].sort(compareByDueTime)
}

export const countDeadlines = (deadlines: Deadline[], now: Date): DeadlineCounts => {
  const counts = { overdue: 0, dueSoon: 0, later: 0 }
  for (const { dueAt } of deadlines) counts[getUrgency(dueAt, now)] += 1
  return counts
}

const adjustCounts = (
  counts: DeadlineCounts,
  before: DeadlineCounts,
  after: DeadlineCounts,
): DeadlineCounts => {
  const adjustCount = (urgency: keyof DeadlineCounts): number =>
    Math.max(0, counts[urgency] - before[urgency] + after[urgency])

  return {
    overdue: adjustCount('overdue'),
    dueSoon: adjustCount('dueSoon'),
    later: adjustCount('later'),
  }
}

/** The counts change by exactly as much as the rows do, so no edit is counted twice. */
export const applyEditsToDeadlinePages = (
  data: DeadlinePages,
  edits: Edit[],
  involvement: Involvement,
  now: Date,
): DeadlinePages => {
  const previousItems = listRows(data)
  const items = applyEditsToDeadlines(previousItems, edits, involvement)
  const serverCounts = data.pages[0]?.counts
  const counts =
    serverCounts &&
    adjustCounts(serverCounts, countDeadlines(previousItems, now), countDeadlines(items, now))

  return {
    ...data,
    pages: data.pages.map((page, index) =>
      index === 0 ? { ...page, items, counts } : { ...page, items: [] },
    ),
  }
}
