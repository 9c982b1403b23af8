import { useSessionManager, useSyncEngine, useUser } from '@/context/SessionContext'
import { useChangeTaskDone } from '@/hooks/useChangeTaskDone'
import { translate } from '@/lang/i18n'
import { openAlertTarget, type RecordReference } from '@/navigation/rootNavigation'
import { findCachedTask } from '@/offline/cache/copies/taskCopies'
import { queryKeys } from '@/offline/cache/queryKeys'
import { findCachedRow } from '@/offline/cache/rows'
import { isRecordEdit } from '@/offline/edits/changedFields'
import type { Edit } from '@/offline/edits/types'
import { applyEditsToTask } from '@/offline/predictions/taskPredictions'
import { hasErrorKind } from '@/services/http/ApiError'
import { getTask } from '@/services/taskService'
import type { Deadline, Task } from '@/types/api'
import { describeError } from '@/utils/errorToast'
import { showSuccessToast, showToast } from '@/utils/toast'

const showFailureToast = (body: string): void =>
  showToast({ title: translate('device.markDone.failed'), body, tone: 'warning', icon: 'error' })

/** Returns the handler of "Mark as done" on a device alert, which can be days out of date. */
export const useMarkDoneAction = (): ((reference: RecordReference) => Promise<void>) => {
  const { http, queryClient } = useSessionManager()
  const { queue } = useSyncEngine()
  const userId = useUser().id
  const changeTaskDone = useChangeTaskDone()

  const listEdits = (taskId: string): Edit[] =>
    queue.edits
      .getState()
      .filter(isRecordEdit)
      .filter(({ recordId }) => recordId === taskId)

  const findSavedTask = ({ settlementId, refId }: RecordReference): Task | Deadline | undefined =>
    findCachedTask(queryClient, settlementId, refId) ??
    findCachedRow<Deadline>(queryClient, queryKeys.deadlines(), refId)

  /** Uses the saved task only if the server does not answer. */
  const loadTask = async (reference: RecordReference): Promise<Task | Deadline> => {
    const creation = listEdits(reference.refId).find((edit) => edit.kind === 'createTask')
    try {
      return creation?.task ?? (await getTask(http, reference.refId))
    } catch (error) {
      const savedTask = findSavedTask(reference)
      if (!savedTask || hasErrorKind(error, 'refusal')) throw error
      return savedTask
    }
  }

  const completeTask = (savedTask: Task | Deadline): void => {
    const task =
      'done' in savedTask ? applyEditsToTask(savedTask, listEdits(savedTask.id)) : savedTask

    if ('done' in task && task.done) {
      showSuccessToast(translate('device.markDone.alreadyDone'), task.title)
    } else if (task.assignee?.id !== userId) {
      showFailureToast(translate('device.markDone.reassigned', { name: task.assignee?.shortName }))
    } else {
      // Offline, the screen of a task that only My deadlines holds is empty once it is done.
      if (!('done' in task)) openAlertTarget({ kind: 'MyDeadlines' })
      changeTaskDone(task, true)
    }
  }

  return (reference) =>
    loadTask(reference).then(completeTask, (error) => showFailureToast(describeError(error).title))
}
