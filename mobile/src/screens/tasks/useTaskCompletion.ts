import { useGateways } from '@/context/GatewaysContext'
import { useEditActions } from '@/hooks/useEdits'
import { translate } from '@/lang/i18n'
import type { Deadline, Task } from '@/types/api'
import { showToast } from '@/utils/toast'

interface TaskCompletion {
  completeTask: () => void
  reopenTask: () => void
}

/** Both actions confirm with a toast that offers Undo. */
export const useTaskCompletion = (task: Task | Deadline): TaskCompletion => {
  const { setTaskDone } = useEditActions()
  const { device } = useGateways()

  const changeDone = (isDone: boolean): void => {
    setTaskDone(task, isDone)
    showToast({
      title: translate(isDone ? 'tasks.completion.doneToast' : 'tasks.completion.reopenedToast'),
      body: task.title,
      tone: isDone ? 'success' : 'primary',
      icon: isDone ? 'check-circle' : 'replay',
      action: { label: translate('common.undo'), onPress: () => setTaskDone(task, !isDone) },
    })
  }

  return {
    completeTask: () => {
      changeDone(true)
      void device.playCompletionHaptic()
    },
    reopenTask: () => changeDone(false),
  }
}
