import { useIsFocused } from '@react-navigation/native'
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useHttp, useSyncEngine, useUser } from '@/context/SessionContext'
import { toPagedQueryState, type PagedQueryState } from '@/hooks/queryState'
import { useIsOnline } from '@/hooks/useIsOnline'
import {
  useServerMutation,
  type MutationCallbacks,
  type ServerMutation,
} from '@/hooks/useServerMutation'
import { useStore } from '@/hooks/useStore'
import { useSubmission, type Submission } from '@/hooks/useSubmission'
import { saveTasks } from '@/offline/cache/copies/taskCopies'
import { listUniqueRows } from '@/offline/cache/rows'
import { savedQueries } from '@/offline/cache/savedQueries'
import type { Syncable } from '@/offline/edits/types'
import { ApiError } from '@/services/http/ApiError'
import {
  answerExtension,
  markTaskSeen,
  remindTask,
  requestExtension,
  type ExtensionAnswer,
} from '@/services/taskUpdateService'
import type { RemindResult, RequestExtensionBody, Task, TaskComment } from '@/types/api'
import { logRejection } from '@/utils/logger'

export type RemindTarget = Pick<Task, 'id' | 'lastReminder'>

const toIdempotencyKey = ({ id, revision }: Submission): string => `${id}.${revision}`

/** The server's task, if `error` refuses a request that was based on an outdated copy. */
export const getCurrentTask = (error: unknown): Task | undefined => {
  const record = error instanceof ApiError ? error.body?.currentRecord : undefined
  return record && 'done' in record ? record : undefined
}

/** A write that needs the server. The task in its response, or in its refusal, is cached. */
const useTaskMutation = <Variables, Result extends Task | RemindResult>(
  sendRequest: (variables: Variables) => Promise<Result>,
  callbacks?: MutationCallbacks<Variables, Result>,
): ServerMutation<Variables> => {
  const engine = useSyncEngine()
  const queryClient = useQueryClient()

  const cacheTask = (task: Task): void => {
    const { id, settlementId } = task
    engine.applyChange(settlementId, 'Task', () => saveTasks(queryClient, settlementId, [task]), id)
  }

  return useServerMutation(async (variables) => {
    const result = await sendRequest(variables).catch((error: unknown) => {
      const currentTask = getCurrentTask(error)
      if (currentTask) cacheTask(currentTask)
      throw error
    })
    cacheTask('task' in result ? result.task : result)
    return result
  }, callbacks)
}

/** Returns a task's comments, newest first. */
export const useTaskComments = (
  settlementId: string,
  taskId: string,
  isEnabled: boolean,
): PagedQueryState<TaskComment> => {
  const http = useHttp()

  return toPagedQueryState(
    useInfiniteQuery({
      ...savedQueries.taskComments(http, settlementId, taskId),
      enabled: isEnabled,
      select: listUniqueRows<TaskComment>,
    }),
  )
}

export const useRemindTask = (
  callbacks?: MutationCallbacks<RemindTarget, RemindResult>,
): ServerMutation<RemindTarget> => {
  const http = useHttp()
  const sendSubmission = useSubmission()

  return useTaskMutation(
    ({ id, lastReminder }) =>
      sendSubmission(lastReminder, (submission) =>
        remindTask(http, id, toIdempotencyKey(submission)),
      ),
    callbacks,
  )
}

export const useRequestExtension = (
  taskId: string,
  callbacks?: MutationCallbacks<RequestExtensionBody, Task>,
): ServerMutation<RequestExtensionBody> => {
  const http = useHttp()
  const sendSubmission = useSubmission()

  return useTaskMutation(
    (body) =>
      sendSubmission(body, (submission) =>
        requestExtension(http, taskId, body, toIdempotencyKey(submission)),
      ),
    callbacks,
  )
}

/** `submit` takes the requested due time that the user saw. */
export const useAnswerExtension = (
  taskId: string,
  answer: ExtensionAnswer,
  callbacks?: MutationCallbacks<string, Task>,
): ServerMutation<string> => {
  const http = useHttp()
  return useTaskMutation((dueAt) => answerExtension(http, taskId, answer, dueAt), callbacks)
}

/** Tells the server when the assignee has `task` on screen. After a failure, the next visit does. */
export const useMarkTaskSeen = (task: Syncable<Task>): void => {
  const http = useHttp()
  const isFocused = useIsFocused()
  const isForeground = useStore(useSyncEngine().connection.isForeground)
  const isOnline = useIsOnline()
  const { id, dueAt, assigneeId, seenAt, done, isWaitingToSync } = task
  const isUnseen = assigneeId === useUser().id && !seenAt && !done
  const shouldMark = isUnseen && isFocused && isForeground && isOnline && !isWaitingToSync

  useEffect(() => {
    if (shouldMark) markTaskSeen(http, id, dueAt).catch(logRejection('Marking a task seen failed'))
  }, [shouldMark, http, id, dueAt])
}
