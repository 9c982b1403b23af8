import { useState, type ReactElement } from 'react'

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
}: EditTaskFormProps): ReactElement => {
  const query = useTask(settlement.id, taskId)
  // Keeps the form, and what was typed in it, if another member deletes the task.
  const [firstLoadedQuery, setFirstLoadedQuery] = useState<typeof query>()
  if (query.data && !firstLoadedQuery) setFirstLoadedQuery(query)

  return (
    <QueryScreen query={query.data ? query : (firstLoadedQuery ?? query)}>
      {(task) => <TaskForm settlement={settlement} task={task} refusalId={refusalId} />}
    </QueryScreen>
  )
}
