import { useConfirm } from '@/context/ConfirmContext'
import { useUser } from '@/context/SessionContext'
import { useChangeTaskDone } from '@/hooks/useChangeTaskDone'
import { translate } from '@/lang/i18n'
import type { Deadline, Task } from '@/types/api'

interface TaskCompletion {
  /** Asks first if the user neither holds nor set the task. Otherwise it calls `onConfirmed` at once. */
  confirmCompletion: (onConfirmed: () => void) => Promise<void>
  completeTask: () => void
  reopenTask: () => void
}

/** Completing and reopening show a toast that offers Undo. */
export const useTaskCompletion = (task: Task | Deadline): TaskCompletion => {
  const changeTaskDone = useChangeTaskDone()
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

  return {
    confirmCompletion: async (onConfirmed) => {
      if (isOwnTask || (await askForConfirmation())) onConfirmed()
    },
    completeTask: () => changeTaskDone(task, true),
    reopenTask: () => changeTaskDone(task, false),
  }
}
