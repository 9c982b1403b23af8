import type { ReactElement } from 'react'

import { QueryScreen } from '@/components/sync/QueryScreen'
import { useSettlement } from '@/hooks/useSettlements'
import type { RootScreenProps } from '@/navigation/types'
import { EditTaskForm } from '@/screens/tasks/EditTaskForm'
import { TaskForm } from '@/screens/tasks/TaskForm'

export const TaskFormScreen = ({ route }: RootScreenProps<'TaskForm'>): ReactElement => {
  const { settlementId, taskId, refusalId } = route.params

  return (
    <QueryScreen query={useSettlement(settlementId)}>
      {(settlement) =>
        taskId ? (
          <EditTaskForm settlement={settlement} taskId={taskId} refusalId={refusalId} />
        ) : (
          <TaskForm settlement={settlement} refusalId={refusalId} />
        )
      }
    </QueryScreen>
  )
}
