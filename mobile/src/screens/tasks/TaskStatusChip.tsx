import type { ReactElement } from 'react'

import { StatusChip } from '@/components/StatusChip'
import { useNow } from '@/context/ClockContext'
import { translate } from '@/lang/i18n'
import { formatDoneStatus } from '@/screens/tasks/describeTask'
import type { Task } from '@/types/api'
import { formatDueStatus } from '@/utils/relativeTime'
import { getUrgency, urgencyIcons, urgencyTones } from '@/utils/urgency'

interface TaskStatusChipProps {
  task: Task
}

export const TaskStatusChip = ({ task }: TaskStatusChipProps): ReactElement => {
  const now = useNow()
  const { doneAt, permissions } = task
  if (doneAt)
    return <StatusChip label={formatDoneStatus(doneAt, now)} tone="success" icon="check" />
  if (!permissions.canComplete) {
    return <StatusChip label={translate('tasks.notDone')} tone="neutral" />
  }

  const urgency = getUrgency(task, now)
  return (
    <StatusChip
      label={formatDueStatus(task, now)}
      tone={urgencyTones[urgency]}
      icon={urgencyIcons[urgency]}
    />
  )
}
