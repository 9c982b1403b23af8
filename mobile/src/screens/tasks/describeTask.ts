import type { Tone } from '@/config/theme'
import { translate } from '@/lang/i18n'
import { listRoleLabels } from '@/screens/members/roles'
import type { Task } from '@/types/api'
import type { IconName } from '@/types/ui'
import { formatDayAndTime } from '@/utils/dateFormat'
import { createExcerpt } from '@/utils/excerpt'
import { formatTimeAgo, formatTimeLeft } from '@/utils/relativeTime'
import { joinList } from '@/utils/text'
import { getUrgency, urgencyTones } from '@/utils/urgency'

interface TaskNote {
  icon: IconName
  text: string
}

interface TaskTiming {
  tone?: Tone
  timeLeft?: string
  time?: string
}

/** "Done · 3 days ago" */
export const formatDoneStatus = (doneAt: string, now: Date): string =>
  translate('tasks.row.doneAt', { time: formatTimeAgo(doneAt, now) })

/** A task that nobody can complete, as in a cancelled settlement, has no countdown. */
export const describeTaskTiming = (task: Task, now: Date): TaskTiming => {
  const { dueAt, doneAt, permissions } = task
  if (doneAt) return { time: formatDoneStatus(doneAt, now) }

  const urgency = getUrgency(task, now)
  const time = formatDayAndTime(dueAt, now)
  if (urgency === 'later' || !permissions.canComplete) return { time }

  return {
    tone: urgencyTones[urgency],
    timeLeft: formatTimeLeft(dueAt, now),
    time: urgency === 'dueSoon' ? time : undefined,
  }
}

/** "All members" or "Buyer and Lawyer only". A queued task has no roles yet. */
export const describeVisibility = ({ isPrivate, visibleRoles }: Task): TaskNote => {
  if (!isPrivate) return { icon: 'group', text: translate('tasks.visibility.all') }

  const roles = joinList(listRoleLabels(visibleRoles))
  return {
    icon: 'lock',
    text: translate(`tasks.visibility.${roles ? 'roles' : 'private'}`, { roles }),
  }
}

/** Returns `undefined` for a general task that every member can see. */
export const describeTaskKind = (task: Task, userId: string): TaskNote | undefined => {
  const { kind, location, creator } = task
  switch (kind) {
    case 'General':
      return task.isPrivate ? describeVisibility(task) : undefined
    case 'Inspection':
      return {
        icon: 'place',
        text: location ? createExcerpt(location) : translate('tasks.kinds.Inspection'),
      }
    case 'DocumentRequest':
      return {
        icon: 'upload-file',
        text: translate(creator.id === userId ? 'tasks.row.ownRequest' : 'tasks.row.requestFrom', {
          name: creator.shortName,
        }),
      }
  }
}
