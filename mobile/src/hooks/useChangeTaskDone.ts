import { useGateways } from '@/context/GatewaysContext'
import { useEditActions } from '@/hooks/useEdits'
import { translate } from '@/lang/i18n'
import type { Deadline, Task } from '@/types/api'
import { showToast } from '@/utils/toast'

/** Returns a function that completes or reopens a task, with a toast that offers Undo. */
export const useChangeTaskDone = (): ((task: Task | Deadline, isDone: boolean) => void) => {
  const { setTaskDone } = useEditActions()
  const { device } = useGateways()

  return (task, isDone) => {
    setTaskDone(task, isDone)
    showToast({
      title: translate(isDone ? 'tasks.completion.doneToast' : 'tasks.completion.reopenedToast'),
      body: task.title,
      tone: isDone ? 'success' : 'primary',
      icon: isDone ? 'check-circle' : 'replay',
      action: { label: translate('common.undo'), onPress: () => setTaskDone(task, !isDone) },
      undoRecordId: task.id,
    })
    if (isDone) void device.playCompletionHaptic()
  }
}
