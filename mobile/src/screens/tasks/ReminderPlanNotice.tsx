import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'

import { Notice } from '@/components/Notice'
import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useReminderPreview } from '@/hooks/useReminderPreview'
import { translate } from '@/lang/i18n'
import { describeReminderPlan } from '@/screens/tasks/describeReminderPlan'
import { resolveDueAt, type DueValues } from '@/screens/tasks/dueValues'
import type { Task, TaskKind } from '@/types/api'

interface ReminderPlanNoticeProps {
  settlementId: string
  kind: TaskKind
  assigneeId: string
  /** Omit it for a new task. */
  task?: Task
}

/** Says what the server will send. Reads the `DueValues` of the enclosing `FormProvider`. */
export const ReminderPlanNotice = ({
  settlementId,
  kind,
  assigneeId,
  task,
}: ReminderPlanNoticeProps): ReactElement | null => {
  const now = useNow()
  const userId = useUser().id
  const isOnline = useIsOnline()
  const [date, time] = useWatch<DueValues, ['date', 'time']>({ name: ['date', 'time'] })
  const dueAt = date ? resolveDueAt({ date, time }, task?.dueAt) : undefined
  const preview = useReminderPreview(settlementId, { taskId: task?.id, kind, assigneeId, dueAt })

  if (!isOnline) {
    return <Notice tone="neutral" icon="cloud-off" body={translate('tasks.reminderPlan.offline')} />
  }
  if (!preview) return null

  const { recipients } = preview
  const remindsEveryone =
    recipients.length > 0 && recipients.every(({ hasAlertsOn }) => hasAlertsOn)

  return (
    <Notice
      tone={remindsEveryone ? 'primary' : 'warning'}
      icon={remindsEveryone ? 'notifications-active' : 'notifications-off'}
      body={describeReminderPlan(preview, userId, now)}
    />
  )
}
