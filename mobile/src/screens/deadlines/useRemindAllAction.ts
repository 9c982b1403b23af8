import { useNow } from '@/context/ClockContext'
import type { PagedQueryState } from '@/hooks/queryState'
import { useRemindOverdueTasks } from '@/hooks/useDeadlines'
import { translate } from '@/lang/i18n'
import { isRecentlyReminded } from '@/screens/tasks/updates/useRemind'
import type { Deadline, ReminderAttempt, ReminderOutcome } from '@/types/api'
import type { Action } from '@/types/ui'
import { requireOnline } from '@/utils/requireOnline'
import { joinLabels } from '@/utils/text'
import { showToast } from '@/utils/toast'
import { isOverdue } from '@/utils/urgency'

const showResultToast = (attempts: ReminderAttempt[]): void => {
  const describeCount = (
    key: 'sent' | 'recent' | 'alertsOff' | 'stages',
    ...outcomes: ReminderOutcome[]
  ): string => {
    const count = attempts.filter(({ outcome }) => outcomes.includes(outcome)).length
    return count > 0 ? translate(`deadlines.remindAll.${key}`, { count }) : ''
  }
  const sentText = describeCount('sent', 'Reminded', 'AlertsOff')
  const title = joinLabels(sentText, describeCount('recent', 'RecentlyReminded'))
  const warning = [describeCount('alertsOff', 'AlertsOff'), describeCount('stages', 'NotATask')]
    .join(' ')
    .trim()
  const tone = sentText ? 'success' : 'neutral'

  showToast({
    title: title || translate('deadlines.remindAll.none'),
    body: warning || undefined,
    tone: warning ? 'warning' : tone,
    icon: 'notifications-active',
  })
}

/** Returns no action while the Waiting list `list` has one overdue task, or none to remind about. */
export const useRemindAllAction = (list: PagedQueryState<Deadline>): Action | undefined => {
  const now = useNow()
  const { submit, isPending } = useRemindOverdueTasks({ onSuccess: showResultToast })

  const rows = list.data ?? []
  const overdueRows = rows.filter(({ dueAt }) => isOverdue(dueAt, now))
  const tasks = overdueRows.filter(({ kind }) => kind === 'Task')
  const mayHaveUnloadedTasks = list.hasMore && overdueRows.length === rows.length
  const hasUnremindedTask = tasks.some(
    ({ id, followUp }) => !followUp || !isRecentlyReminded({ id, ...followUp }, now),
  )
  if (!mayHaveUnloadedTasks && !(tasks.length > 1 && hasUnremindedTask)) return undefined

  return {
    label: translate(`deadlines.remindAll.${overdueRows.length === 2 ? 'both' : 'all'}`),
    disabled: isPending,
    onPress: requireOnline(() => submit()),
  }
}
