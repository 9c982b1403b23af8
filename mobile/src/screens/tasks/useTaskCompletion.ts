import { useConfirm } from '@/context/ConfirmContext'
import { useGateways } from '@/context/GatewaysContext'
import { useUser } from '@/context/SessionContext'
import { useEditActions } from '@/hooks/useEdits'
import { translate } from '@/lang/i18n'
import type { Deadline, Task } from '@/types/api'
import { showToast } from '@/utils/toast'

interface TaskCompletion {
  /** Asks first if the user neither holds nor set the task. Otherwise it calls `onConfirmed` at once. */
  confirmCompletion: (onConfirmed: () => void) => Promise<void>
  completeTask: () => void
  reopenTask: () => void
}

/** Completing and reopening show a toast that offers Undo. */
export const useTaskCompletion = (task: Task | Deadline): TaskCompletion => {
  const { setTaskDone } = useEditActions()
  const { device } = useGateways()
  const confirm = useConfirm()
  const userId = useUser().id
  const isOwnTask =
    task.assignee?.id === userId || ('creator' in task && task.creator.id === userId)

  const askForConfirmation = (): Promise<boolean> => {
    const name = task.assignee?.shortName
    return confirm({
      title: translate('tasks.completion.confirmTitle', { name }),
      body: translate('tasks.completion.confirmBody', { name }),
      confirmLabel: translate('tasks.completion.confirm'),
    })
  }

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
    confirmCompletion: async (onConfirmed) => {
      if (isOwnTask || (await askForConfirmation())) onConfirmed()
    },
    completeTask: () => {
      changeDone(true)
      void device.playCompletionHaptic()
    },
    reopenTask: () => changeDone(false),
  }
}
