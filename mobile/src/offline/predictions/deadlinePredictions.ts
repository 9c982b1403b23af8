import { replaceEqualDeep, type InfiniteData } from '@tanstack/react-query'

import { listRows } from '@/offline/cache/rows'
import type { Edit, StageSummary } from '@/offline/edits/types'
import type { Deadline, DeadlineCounts, DeadlinePage, Involvement, Stage } from '@/types/api'
import { getUrgency } from '@/utils/urgency'

/** The first page of a list with several pages carries the server's counts of the whole list. */
export type CountedDeadlinePage = DeadlinePage & { counts?: DeadlineCounts }
export type DeadlinePages = InfiniteData<CountedDeadlinePage, string | undefined>

type DueRow = Pick<Deadline, 'id' | 'dueAt'>

/** The server's order: by due time, then by id. */
export const compareByDueTime = (first: DueRow, second: DueRow): number =>
  Date.parse(first.dueAt) - Date.parse(second.dueAt) || (first.id < second.id ? -1 : 1)

/** A queued edit, or a change that the server reported, as the lists of deadlines see it. */
export interface DeadlineChange extends Pick<
  Edit,
  'recordId' | 'settlementId' | 'createdAt' | 'deadline' | 'involvement' | 'isCreator'
> {
  /** The fields that an update changes. `deadline` has the others as they were when it was made. */
  patch?: { title?: string; dueAt?: string | null; status?: Stage['status'] }
  summary?: StageSummary
}

/** Once a settlement is Settled, only its tasks are deadlines. */
export const isClosedBySettling = (
  { kind, settlementId }: Pick<Deadline, 'kind' | 'settlementId'>,
  edits: DeadlineChange[],
): boolean => {
  if (kind === 'Task') return false

  const statusEdits = edits.filter(
    (edit) => edit.settlementId === settlementId && edit.patch?.status,
  )
  return statusEdits.at(-1)?.summary?.status === 'Settled'
}

type SavedDeadline = Pick<Deadline, 'title' | 'dueAt' | 'dueDate' | 'lastWorkingDayAlertAt'>

/** Keeps the title and due time of `saved` unless the change sets them, since they can be newer. */
export const applyEditToDeadline = (
  saved: SavedDeadline | undefined,
  { deadline, patch }: DeadlineChange,
): Deadline | null => {
  if (!deadline || !patch || !saved) return deadline

  const { dueAt, dueDate, lastWorkingDayAlertAt } = patch.dueAt ? deadline : saved
  return { ...deadline, title: patch.title ?? saved.title, dueAt, dueDate, lastWorkingDayAlertAt }
}

/** Only the server's own rows have `followUp`. A move clears what applied to the old due time. */
const mergeFollowUp = (saved: Deadline | undefined, deadline: Deadline): Deadline => {
  const hasSameAssignee = saved?.assignee?.id === deadline.assignee?.id
  if (deadline.followUp || !saved?.followUp || !hasSameAssignee) return deadline

  const clearedFields = saved.dueAt !== deadline.dueAt && { seenAt: null, extensionRequest: null }
  return { ...deadline, followUp: { ...saved.followUp, ...clearedFields } }
}

/** Without `involvement`, `deadlines` is a list of both involvements. */
export const applyEditsToDeadlines = (
  deadlines: Deadline[],
  edits: DeadlineChange[],
  involvement?: Involvement,
): Deadline[] => {
  const deadlinesById = new Map(deadlines.map((deadline) => [deadline.id, deadline]))

  for (const edit of edits) {
    const listed = deadlinesById.get(edit.recordId)
    const deadline = applyEditToDeadline(listed, edit)
    // The server decides who is involved, and only a new assignee changes its decision.
    const staysListed = listed !== undefined && listed.assignee?.id === deadline?.assignee?.id
    const isInvolved = involvement ? edit.involvement === involvement : edit.involvement !== null

    if (deadline && (staysListed || isInvolved)) {
      deadlinesById.set(edit.recordId, mergeFollowUp(listed, deadline))
    } else {
      deadlinesById.delete(edit.recordId)
    }
  }
  return [...deadlinesById.values()]
    .filter((deadline) => !isClosedBySettling(deadline, edits))
    .sort(compareByDueTime)
}

export const countDeadlines = (deadlines: Deadline[], now: Date): DeadlineCounts => {
  const counts = { overdue: 0, dueSoon: 0, later: 0 }
  for (const deadline of deadlines) counts[getUrgency(deadline, now)] += 1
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
  edits: DeadlineChange[],
  involvement: Involvement,
  now: Date,
): DeadlinePages => {
  const previousItems = listRows(data)
  const items = applyEditsToDeadlines(previousItems, edits, involvement)
  if (replaceEqualDeep(previousItems, items) === previousItems) return data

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
