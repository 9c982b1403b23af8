import type { Tone } from '@/config/theme'
import { translate } from '@/lang/i18n'
import { needsAnswer, needsReview } from '@/offline/predictions/pendingPredictions'
import { formatQuote } from '@/screens/deadlines/formatQuote'
import { getRoleNoun } from '@/screens/members/roles'
import { pendingSymbols } from '@/screens/pendingItems/describePendingItem'
import { getStageUrgency } from '@/screens/stages/getStageUrgency'
import { findCurrentStage } from '@/screens/stages/stageOrder'
import { describeVacantRole } from '@/screens/tasks/vacantRoles'
import type { Document, PropertyQuery, Settlement, Stage, Task } from '@/types/api'
import type { IconName } from '@/types/ui'
import { createExcerpt } from '@/utils/excerpt'
import { formatDueStatus, formatTimeAgo } from '@/utils/relativeTime'
import { getUrgency, urgencyIcons, urgencyTones } from '@/utils/urgency'

/** Most urgent first. `awaited` has no deadline, but another member waits for it. */
const PRIORITIES = ['overdue', 'dueSoon', 'awaited', 'later', 'undated'] as const

export interface NextStep {
  refKind: 'Task' | 'Stage' | 'Document' | 'Query'
  refId: string
  title: string
  detail?: string
  chip: { label: string; tone: Tone; icon?: IconName }
  priority: (typeof PRIORITIES)[number]
  /** Orders the steps of one priority, earliest first. */
  sortTime: number
  /** Set for a task that the user holds. */
  ownTask?: Task
}

export interface StepSources {
  settlement: Settlement
  openTasks: Task[]
  documents: Document[]
  openQueries: PropertyQuery[]
  userId: string
  now: Date
}

type StepStatus = Pick<NextStep, 'chip' | 'priority' | 'sortTime'>

const getDueStatus = (due: Parameters<typeof formatDueStatus>[0], now: Date): StepStatus => {
  const urgency = getUrgency(due, now)
  const label = formatDueStatus(due, now)
  return {
    chip: { label, tone: urgencyTones[urgency], icon: urgencyIcons[urgency] },
    priority: urgency,
    sortTime: new Date(due.dueAt).getTime(),
  }
}

const getAwaitedStatus = (refKind: 'Task' | 'Document' | 'Query', time: string): StepStatus => ({
  chip: {
    label: translate(`settlements.nextSteps.chips.${refKind}`),
    ...(refKind === 'Task' ? { icon: 'more-time', tone: 'warning' } : pendingSymbols[refKind]),
  },
  priority: 'awaited',
  sortTime: Date.parse(time),
})

const describeInstructions = (
  { description, creator }: Task,
  userId: string,
): string | undefined => {
  if (!description) return undefined
  return creator.id === userId
    ? createExcerpt(description)
    : formatQuote(creator, description, userId)
}

/**
 * The user's own tasks, and the requests for more time that they can answer. A task that they hold
 * for a vacant role is a step only once its date is near.
 */
const listTaskSteps = ({ openTasks, userId, now }: StepSources): NextStep[] =>
  openTasks.flatMap((task): NextStep[] => {
    const { title, assignee, extensionRequest } = task
    const step = { refKind: 'Task', refId: task.id, title } as const

    if (assignee.id === userId && task.vacantRole) {
      const status = getDueStatus(task, now)
      const detail = describeVacantRole(task.vacantRole, 'note')
      return status.priority === 'later' ? [] : [{ ...step, ...status, detail, ownTask: task }]
    }
    if (assignee.id === userId) {
      const detail = describeInstructions(task, userId)
      return [{ ...step, ...getDueStatus(task, now), detail, ownTask: task }]
    }
    if (!extensionRequest || !task.permissions.canMove) return []

    const detail = formatQuote(assignee, extensionRequest.reason, userId)
    return [{ ...step, ...getAwaitedStatus('Task', task.dueAt), detail }]
  })

/** A Pending stage is a step only once it is the current one, or its date is near. */
const isStageStep = (settlement: Settlement, stage: Stage, now: Date): boolean => {
  if (settlement.status !== 'Active' || stage.involvement !== 'Responsible') return false
  if (stage.status !== 'Pending') return stage.status === 'InProgress'

  const urgency = getStageUrgency(settlement, stage, now) ?? 'later'
  return stage === findCurrentStage(settlement) || urgency !== 'later'
}

/** A professional is responsible for another role's stage only as the owner, while that role is vacant. */
const describeStageStep = ({ role }: Settlement, { key, ownerRole }: Stage): string => {
  if (role === 'Buyer') return translate(`stages.descriptions.${key}.buyerPart`)
  if (role !== ownerRole) {
    return translate('settlements.nextSteps.vacantStage', { role: getRoleNoun(ownerRole) })
  }

  const goal = translate(`stages.descriptions.${key}.goal`)
  return translate('settlements.nextSteps.stageGoal', { goal })
}

const listStageSteps = ({ settlement, now }: StepSources): NextStep[] =>
  settlement.stages
    .filter((stage) => isStageStep(settlement, stage, now))
    .map((stage): NextStep => {
      const { id, label, order, dueAt } = stage
      return {
        refKind: 'Stage',
        refId: id,
        title: label,
        detail: describeStageStep(settlement, stage),
        chip: {
          label: translate('settlements.nextSteps.chips.Stage'),
          tone: 'primary',
          icon: 'flag',
        },
        priority: 'undated',
        sortTime: order,
        ...(dueAt && getDueStatus({ ...stage, dueAt }, now)),
      }
    })

const listReviewSteps = ({ settlement, documents, now }: StepSources): NextStep[] =>
  documents
    .filter((document) => settlement.status === 'Active' && needsReview(document))
    .map(({ id, title, updatedAt }) => ({
      refKind: 'Document',
      refId: id,
      title,
      detail: translate('settlements.nextSteps.documentUpdated', {
        time: formatTimeAgo(updatedAt, now).toLowerCase(),
      }),
      ...getAwaitedStatus('Document', updatedAt),
    }))

const listQuerySteps = ({ settlement, openQueries, userId }: StepSources): NextStep[] =>
  openQueries
    .filter((query) => needsAnswer(query, settlement))
    .map(({ id, title, lastMessage }) => ({
      refKind: 'Query',
      refId: id,
      title,
      detail: formatQuote(lastMessage.author, lastMessage.body, userId),
      ...getAwaitedStatus('Query', lastMessage.createdAt),
    }))

const compareSteps = (first: NextStep, second: NextStep): number =>
  PRIORITIES.indexOf(first.priority) - PRIORITIES.indexOf(second.priority) ||
  first.sortTime - second.sortTime

/** Lists what one settlement needs from the user, most urgent first. */
export const listNextSteps = (sources: StepSources): NextStep[] =>
  sources.settlement.status === 'Cancelled'
    ? []
    : [listTaskSteps, listStageSteps, listReviewSteps, listQuerySteps]
        .flatMap((listSteps) => listSteps(sources))
        .sort(compareSteps)
