import type { ReactElement } from 'react'

import { FootNote } from '@/components/FootNote'
import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { Notice } from '@/components/Notice'
import { QueryScreen } from '@/components/sync/QueryScreen'
import { useUser } from '@/context/SessionContext'
import { useMarkReadOnOpen } from '@/hooks/useNotifications'
import { useSettlement } from '@/hooks/useSettlements'
import { useTask } from '@/hooks/useTasks'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import type { TaskView } from '@/offline/cache/types'
import { HistorySection } from '@/screens/activity/HistorySection'
import { ListedRecordScreen } from '@/screens/listedRecord/ListedRecordScreen'
import { DeviceAlertPrompt } from '@/screens/notifications/DeviceAlertPrompt'
import { CompletionButtons } from '@/screens/tasks/CompletionButtons'
import { RemindersSection } from '@/screens/tasks/RemindersSection'
import { RequestDocumentSection } from '@/screens/tasks/RequestDocumentSection'
import { TaskSummaryCard } from '@/screens/tasks/TaskSummaryCard'
import { TaskVisibilityNote } from '@/screens/tasks/TaskVisibilityNote'
import type { Settlement } from '@/types/api'

export const TaskDetailScreen = ({ route }: RootScreenProps<'TaskDetail'>): ReactElement => {
  const { settlementId, taskId } = route.params
  const user = useUser()
  const taskQuery = useTask(settlementId, taskId)
  const settlementQuery = useSettlement(settlementId)
  useMarkReadOnOpen(taskId)

  const renderTask = (task: TaskView, settlement: Settlement): ReactElement => {
    const { canComplete, canEdit } = task.permissions
    const isOpen = canComplete && !task.done

    return (
      <ScrollScreen
        onRefresh={taskQuery.refetch}
        footer={isOpen && <CompletionButtons task={task} />}
      >
        {!canComplete && <Notice tone="neutral" icon="lock" body={translate('tasks.readOnly')} />}
        <TaskSummaryCard task={task} settlement={settlement} />
        {canComplete && !canEdit && (
          <FootNote icon="info-outline" text={translate('tasks.detail.cannotEdit')} />
        )}
        {task.documentId && (
          <RequestDocumentSection settlementId={settlementId} documentId={task.documentId} />
        )}
        <RemindersSection task={task} />
        {isOpen && task.assigneeId === user.id && <DeviceAlertPrompt />}
        <HistorySection settlement={settlement} refId={taskId} includesAlerts={false} />
        <TaskVisibilityNote task={task} />
      </ScrollScreen>
    )
  }

  if (taskQuery.status === 'offline' || settlementQuery.status === 'offline') {
    return <ListedRecordScreen settlementId={settlementId} recordId={taskId} />
  }

  return (
    <QueryScreen query={taskQuery}>
      {(task) => (
        <QueryScreen query={settlementQuery}>
          {(settlement) => renderTask(task, settlement)}
        </QueryScreen>
      )}
    </QueryScreen>
  )
}
