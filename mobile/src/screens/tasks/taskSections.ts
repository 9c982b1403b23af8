import { differenceInMinutes } from 'date-fns/differenceInMinutes'

import type { CardSection } from '@/components/list/CardSectionList'
import { translate } from '@/lang/i18n'
import type { Syncable } from '@/offline/edits/types'
import type { Task } from '@/types/api'
import { groupByDay } from '@/utils/daySections'
import { getUrgency, urgencyTones } from '@/utils/urgency'

export const TASK_FILTERS = ['everyone', 'mine', 'done'] as const
export type TaskFilter = (typeof TASK_FILTERS)[number]

type ListedTask = Syncable<Task>

interface TaskListInput {
  openTasks: readonly ListedTask[]
  doneTasks: readonly ListedTask[]
  filter: TaskFilter
  userId: string
  now: Date
}

const URGENCIES = ['overdue', 'dueSoon', 'later'] as const
const RECENT_COMPLETION_MINUTES = 5

const getDoneTime = ({ doneAt, dueAt }: Task): string => doneAt ?? dueAt

const isRecentlyCompleted = (task: ListedTask, now: Date): boolean =>
  task.isWaitingToSync || differenceInMinutes(now, getDoneTime(task)) < RECENT_COMPLETION_MINUTES

const groupByUrgency = (tasks: ListedTask[], now: Date): CardSection<ListedTask>[] =>
  URGENCIES.map((urgency) => {
    const data = tasks.filter((task) => getUrgency(task, now) === urgency)
    const title = translate('tasks.list.sectionTitle', {
      title: translate(`time.urgency.${urgency}`),
      taskCount: data.length,
    })

    return { key: urgency, title, tone: urgencyTones[urgency], data }
  })

/** A completed task stays above the open ones for a few minutes, and until it has synced. */
export const buildTaskSections = ({
  openTasks,
  doneTasks,
  filter,
  userId,
  now,
}: TaskListInput): CardSection<ListedTask>[] => {
  if (filter === 'done') return groupByDay(doneTasks, getDoneTime, now)

  const matchesFilter = ({ assigneeId }: Task): boolean =>
    filter === 'everyone' || assigneeId === userId
  const listedTasks = openTasks.filter(matchesFilter)
  // Nothing is urgent once tasks cannot be completed, as in a cancelled settlement.
  if (listedTasks.some(({ permissions }) => !permissions.canComplete)) {
    return [{ key: 'notDone', title: translate('tasks.notDone'), data: listedTasks }]
  }

  return [
    {
      key: 'justDone',
      title: translate('tasks.list.justDone'),
      data: doneTasks.filter((task) => matchesFilter(task) && isRecentlyCompleted(task, now)),
    },
    ...groupByUrgency(listedTasks, now),
  ]
}
