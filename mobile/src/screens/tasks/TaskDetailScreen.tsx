import type { ReactElement } from 'react'

import { QueryScreen } from '@/components/sync/QueryScreen'
import { useMarkReadOnOpen } from '@/hooks/useNotifications'
import { useSettlement } from '@/hooks/useSettlements'
import { useTask } from '@/hooks/useTasks'
import type { RootScreenProps } from '@/navigation/types'
import { ListedRecordScreen } from '@/screens/listedRecord/ListedRecordScreen'
import { TaskDetail } from '@/screens/tasks/TaskDetail'

export const TaskDetailScreen = ({ route }: RootScreenProps<'TaskDetail'>): ReactElement => {
  const { settlementId, taskId } = route.params
  const taskQuery = useTask(settlementId, taskId)
  const settlementQuery = useSettlement(settlementId)
  useMarkReadOnOpen(taskId)

  if (taskQuery.status === 'offline' || settlementQuery.status === 'offline') {
    return <ListedRecordScreen settlementId={settlementId} recordId={taskId} />
  }

  return (
    <QueryScreen query={taskQuery}>
      {(task) => (
        <QueryScreen query={settlementQuery}>
          {(settlement) => (
            <TaskDetail
              key={taskId}
              task={task}
              settlement={settlement}
              onRefresh={taskQuery.refetch}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  )
}
