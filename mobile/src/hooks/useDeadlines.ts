import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'
import { useCallback } from 'react'

import { useNow } from '@/context/ClockContext'
import { useHttp, useSyncEngine } from '@/context/SessionContext'
import {
  toPagedQueryState,
  toQueryState,
  type PagedQueryState,
  type QueryState,
} from '@/hooks/queryState'
import { usePendingEdits } from '@/hooks/useEdits'
import {
  useServerMutation,
  type MutationCallbacks,
  type ServerMutation,
} from '@/hooks/useServerMutation'
import { useSubmission } from '@/hooks/useSubmission'
import { queryKeys } from '@/offline/cache/queryKeys'
import { listUniqueRows } from '@/offline/cache/rows'
import { savedQueries } from '@/offline/cache/savedQueries'
import type { Syncable } from '@/offline/edits/types'
import { applyEditsToAlerts } from '@/offline/predictions/alertPredictions'
import {
  applyEditsToDeadlinePages,
  applyEditsToDeadlines,
  countDeadlines,
  type DeadlinePages,
} from '@/offline/predictions/deadlinePredictions'
import { markWaitingRows } from '@/offline/predictions/markWaitingRows'
import { listScheduledAlerts, remindOverdueTasks } from '@/services/deadlineService'
import type {
  Deadline,
  DeadlineCounts,
  Involvement,
  ReminderAttempt,
  ScheduledAlert,
} from '@/types/api'

const useDeadlinePages = <Data>(
  involvement: Involvement,
  select: (list: DeadlinePages) => Data,
): UseInfiniteQueryResult<Data> => {
  const http = useHttp()

  return useInfiniteQuery({ ...savedQueries.deadlines(http, involvement), select })
}

/** Returns open deadlines across settlements, earliest first. */
export const useDeadlines = (involvement: Involvement): PagedQueryState<Syncable<Deadline>> => {
  const edits = usePendingEdits()
  const select = useCallback(
    (list: DeadlinePages) =>
      markWaitingRows(applyEditsToDeadlines(listUniqueRows(list), edits, involvement), edits),
    [edits, involvement],
  )

  return toPagedQueryState(useDeadlinePages(involvement, select))
}

/** Counts the whole list of `useDeadlines`, including pages that are not loaded. */
export const useDeadlineCounts = (involvement: Involvement): DeadlineCounts | undefined => {
  const edits = usePendingEdits()
  const now = useNow()
  const select = useCallback(
    (savedList: DeadlinePages) => {
      const list = applyEditsToDeadlinePages(savedList, edits, involvement, now)
      return list.pages[0]?.counts ?? countDeadlines(listUniqueRows(list), now)
    },
    [edits, involvement, now],
  )

  return useDeadlinePages(involvement, select).data
}

/** Returns the server's upcoming alerts, with queued edits applied. */
export const useScheduledAlerts = (): QueryState<ScheduledAlert[]> => {
  const http = useHttp()
  const edits = usePendingEdits()
  const select = useCallback(
    (alerts: ScheduledAlert[]) => applyEditsToAlerts(alerts, edits),
    [edits],
  )

  return toQueryState(
    useQuery({
      queryKey: queryKeys.scheduledAlerts(),
      queryFn: () => listScheduledAlerts(http),
      select,
    }),
  )
}

/** A retry after a lost response reports the reminders that the first attempt sent. */
export const useRemindOverdueTasks = (
  callbacks: MutationCallbacks<void, ReminderAttempt[]>,
): ServerMutation<void> => {
  const http = useHttp()
  const engine = useSyncEngine()
  const sendSubmission = useSubmission()

  return useServerMutation(async () => {
    const attempts = await sendSubmission(null, ({ id }) => remindOverdueTasks(http, id))
    for (const { id, settlementId, outcome } of attempts) {
      if (outcome !== 'NotATask') engine.applyChange(settlementId, 'Task', undefined, id)
    }
    return attempts
  }, callbacks)
}
