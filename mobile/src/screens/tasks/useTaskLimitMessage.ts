import { useOpenTasks } from '@/hooks/useTasks'
import { translate } from '@/lang/i18n'

/** The server's limit. A queued task is refused only after its form has closed, so forms check it. */
const MAX_OPEN_TASK_COUNT = 500

/** Returns `undefined` while the settlement can take another open task. */
export const useTaskLimitMessage = (settlementId: string): string | undefined => {
  const { data: openTasks = [] } = useOpenTasks(settlementId)

  return openTasks.length >= MAX_OPEN_TASK_COUNT
    ? translate('tasks.form.limitReached', { limit: MAX_OPEN_TASK_COUNT })
    : undefined
}
