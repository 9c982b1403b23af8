import type { QueryClient, QueryKey } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'

import { INVOLVEMENTS, saveDeadlineChanges } from '@/offline/cache/copies/deadlineCopies'
import { saveEvents, saveNotifications } from '@/offline/cache/copies/feedCopies'
import { saveCards } from '@/offline/cache/copies/settlementCopies'
import { findCachedTask, removeTask, saveTasks } from '@/offline/cache/copies/taskCopies'
import { queryKeys } from '@/offline/cache/queryKeys'
import { listCachedRows, updateCachedData } from '@/offline/cache/rows'
import type { ChangedRecord } from '@/offline/cache/types'
import type { DeadlinePages } from '@/offline/predictions/deadlinePredictions'
import { getDeadlineCounts } from '@/services/deadlineService'
import { getRecordSnapshot } from '@/services/syncService'
import type { DeadlineCounts, Involvement, RecordSnapshot, ScheduledAlert } from '@/types/api'
import { listAlertTimes } from '@/utils/thresholds'

interface ListCounts {
  involvement: Involvement
  counts: DeadlineCounts
}

interface CountedSnapshot extends RecordSnapshot {
  /** For each deadline list with several pages, whose rows the device cannot count. */
  listCounts: ListCounts[]
}

const fetchListCounts = (queryClient: QueryClient, http: AxiosInstance): Promise<ListCounts[]> =>
  Promise.all(
    INVOLVEMENTS.filter(
      (involvement) =>
        queryClient.getQueryData<DeadlinePages>(queryKeys.deadlines(involvement))?.pages[0]?.counts,
    ).map(async (involvement) => ({
      involvement,
      counts: await getDeadlineCounts(http, involvement),
    })),
  )

const saveListCounts = (queryClient: QueryClient, { involvement, counts }: ListCounts): void =>
  updateCachedData<DeadlinePages>(queryClient, queryKeys.deadlines(involvement), (list) => ({
    ...list,
    pages: list.pages.map((page, index) => (index === 0 ? { ...page, counts } : page)),
  }))

/** Whether the task can have been a deadline of `userId` before the change. */
const mayHaveInvolvedUser = ({ card, task, events }: RecordSnapshot, userId: string): boolean =>
  !task ||
  !events ||
  [task.assigneeId, task.creator.id, card.ownerId].includes(userId) ||
  events.some(({ type }) => type === 'TaskReassigned')

/**
 * Whether a saved alert can include the task. One whose `deadlines` are truncated can if it is sent
 * at one of the task's alert times, or if the task is not cached and those times are unknown.
 */
const mayHaveAlerts = (queryClient: QueryClient, settlementId: string, taskId: string): boolean => {
  const task = findCachedTask(queryClient, settlementId, taskId)
  const alertTimes = task && listAlertTimes(task).map(({ sendAt }) => sendAt.toISOString())

  return listCachedRows<ScheduledAlert>(queryClient, queryKeys.scheduledAlerts()).some(
    ({ sendAt, deadlines, deadlineCount }) =>
      deadlines.some(({ id }) => id === taskId) ||
      (deadlines.length < deadlineCount && (!alertTimes || alertTimes.includes(sendAt))),
  )
}

export const fetchSnapshot = async (
  queryClient: QueryClient,
  http: AxiosInstance,
  { settlementId, refKind, refId }: ChangedRecord,
): Promise<CountedSnapshot> => {
  const [snapshot, listCounts] = await Promise.all([
    getRecordSnapshot(http, settlementId, refId),
    refKind === 'Task' ? fetchListCounts(queryClient, http) : [],
  ])
  return { ...snapshot, listCounts }
}

/** Writes `snapshot` to every cached list. Returns the keys of those that still need a refetch. */
export const saveSnapshot = (
  queryClient: QueryClient,
  userId: string,
  { settlementId, refKind, refId }: ChangedRecord,
  snapshot: CountedSnapshot,
): QueryKey[] => {
  const { card, task, deadline, involvement, events, notifications, unreadCount } = snapshot
  const staleKeys: QueryKey[] = []

  if (refKind === 'Task') {
    const hadAlerts =
      mayHaveInvolvedUser(snapshot, userId) && mayHaveAlerts(queryClient, settlementId, refId)
    saveDeadlineChanges(queryClient, [
      { recordId: refId, settlementId, deadline, involvement, createdAt: new Date().toISOString() },
    ])
    if (task) saveTasks(queryClient, settlementId, [task])
    else removeTask(queryClient, settlementId, refId)
    snapshot.listCounts.forEach((listCounts) => saveListCounts(queryClient, listCounts))
    if (hadAlerts || deadline) staleKeys.push(queryKeys.scheduledAlerts())
  }

  if (events) saveEvents(queryClient, settlementId, events, refId)
  else staleKeys.push(queryKeys.activity(settlementId))

  if (notifications) saveNotifications(queryClient, notifications, refId)
  else staleKeys.push(queryKeys.notifications())

  saveCards(queryClient, [card])
  updateCachedData(queryClient, queryKeys.unreadCount(), () => unreadCount)
  return staleKeys
}
