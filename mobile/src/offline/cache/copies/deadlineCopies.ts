import type { QueryClient } from '@tanstack/react-query'

import { queryKeys } from '@/offline/cache/queryKeys'
import { listCachedRows, updateCachedData, updateCachedRows } from '@/offline/cache/rows'
import { applyEditsToAlerts } from '@/offline/predictions/alertPredictions'
import {
  applyEditsToDeadlinePages,
  type DeadlineChange,
  type DeadlinePages,
} from '@/offline/predictions/deadlinePredictions'
import { applyEditsToNextDeadlines } from '@/offline/predictions/settlementPredictions'
import type { Deadline, Involvement, ScheduledAlert, SettlementSummary } from '@/types/api'
import { listKeys } from '@/utils/listKeys'

/** What a row of My deadlines, a card and a scheduled alert each hold of a deadline. */
type DeadlineCopy = Pick<Deadline, 'id' | 'kind' | 'settlementId' | 'title' | 'dueAt'> &
  Partial<Pick<Deadline, 'assignee'>> & { involvement: Involvement | null }

export const INVOLVEMENTS = listKeys<Involvement>({ Responsible: true, Waiting: true })

/** A card's copy, which has no involvement, precedes the other copies of its deadline. */
export const listDeadlineCopies = (queryClient: QueryClient): DeadlineCopy[] => [
  ...listCachedRows<SettlementSummary>(queryClient, queryKeys.settlements()).flatMap(
    ({ nextDeadline }) => (nextDeadline ? { ...nextDeadline, involvement: null } : []),
  ),
  ...listCachedRows<ScheduledAlert>(queryClient, queryKeys.scheduledAlerts()).flatMap(
    ({ deadlines }) => deadlines,
  ),
  ...INVOLVEMENTS.flatMap((involvement) =>
    listCachedRows<Deadline>(queryClient, queryKeys.deadlines(involvement)).map((deadline) => ({
      ...deadline,
      involvement,
    })),
  ),
]

/** Adds, replaces or removes each deadline in My deadlines, the cards and the scheduled alerts. */
export const saveDeadlineChanges = (queryClient: QueryClient, changes: DeadlineChange[]): void => {
  const deadlines = listCachedRows<Deadline>(queryClient, queryKeys.deadlines())
  updateCachedRows<SettlementSummary>(queryClient, queryKeys.settlements(), (cards) =>
    applyEditsToNextDeadlines(cards, changes, deadlines),
  )
  updateCachedRows<ScheduledAlert>(queryClient, queryKeys.scheduledAlerts(), (alerts) =>
    applyEditsToAlerts(alerts, changes),
  )
  for (const involvement of INVOLVEMENTS) {
    updateCachedData<DeadlinePages>(queryClient, queryKeys.deadlines(involvement), (pages) =>
      applyEditsToDeadlinePages(pages, changes, involvement, new Date()),
    )
  }
}

const isCopyCurrent = (copy: DeadlineCopy, deadline: Deadline | null): boolean =>
  copy.title === deadline?.title &&
  copy.dueAt === deadline.dueAt &&
  (!copy.assignee || copy.assignee.id === deadline.assignee?.id)

/** Corrects the existing copies of `deadlinesById`, in which `null` means no longer open. */
export const correctDeadlineCopies = (
  queryClient: QueryClient,
  deadlinesById: Map<string, Deadline | null>,
): void => {
  const copies = listDeadlineCopies(queryClient).filter(({ id }) => deadlinesById.has(id))
  const involvementById = new Map(copies.map(({ id, involvement }) => [id, involvement]))
  const createdAt = new Date().toISOString()

  const changes = copies.flatMap((copy): DeadlineChange[] => {
    const { id, settlementId } = copy
    const deadline = deadlinesById.get(id) ?? null
    const involvement = involvementById.get(id) ?? null
    return isCopyCurrent(copy, deadline)
      ? []
      : [{ recordId: id, settlementId, createdAt, deadline, involvement }]
  })
  if (changes.length > 0) saveDeadlineChanges(queryClient, changes)
}
