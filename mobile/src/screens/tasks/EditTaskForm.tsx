import type { ReactElement } from 'react'

import { QueryScreen } from '@/components/sync/QueryScreen'
import { useTask } from '@/hooks/useTasks'
import { TaskForm } from '@/screens/tasks/TaskForm'
import type { Settlement } from '@/types/api'

interface EditTaskFormProps {
  settlement: Settlement
  taskId: string
  refusalId?: string
}

export const EditTaskForm = ({
  settlement,
  taskId,
  refusalId,
}: EditTaskFormProps): ReactElement => (
  <QueryScreen query={useTask(settlement.id, taskId)}>
    {(task) => <TaskForm settlement={settlement} task={task} refusalId={refusalId} />}
  </QueryScreen>
)
