// The Buyer's cache as 1.0.0 stored it. Its query keys are literals, because they are frozen.
import { hashKey } from '@tanstack/react-query'

import type * as version1 from '@/offline/version1/records'

import recording from '../../../backend/__tests__/upgrade/release-1.0.0/expected.json'

const getResponse = (description: string) =>
  recording.responses.find((response) => response.description === description)!.body

const findItem = (description: string, title: string) =>
  getResponse(description).items.find((item) => item.title === title)

const toPages = (items: unknown[]) => ({ pages: [{ items, nextCursor: null }], pageParams: [null] })

export const { settlementId } = recording
export const user = getResponse('account')
export const task = findItem('open tasks', 'Arrange home insurance')
export const document = getResponse('versions and reviews')
export const propertyQuery = findItem('queries', 'Boundary wall')
export const settlement = getResponse('active settlement')

// The recording lacks the following responses, so they are built from its records.

const deadline: version1.Deadline = {
  id: task.id,
  kind: 'Task',
  settlementId,
  settlementAddress: settlement.address,
  title: task.title,
  dueAt: task.dueAt,
  dueDate: null,
  stageOrder: null,
  taskKind: task.kind,
  assignee: task.assignee,
}

const scheduledAlert: version1.ScheduledAlert = {
  sendAt: task.dueAt,
  deadlines: [
    {
      id: task.id,
      kind: 'Task',
      settlementId,
      title: task.title,
      dueAt: task.dueAt,
      threshold: 'Overdue',
    },
  ],
}

const taskDetail: version1.Task = {
  ...task,
  reminders: [{ threshold: 'Overdue', scheduledAt: task.dueAt, sentAt: null }],
}

const typeRule: version1.DocumentTypeRule = {
  type: document.type,
  defaultVisibleRoles: ['Buyer', 'Adviser'],
  verifierRoles: ['Adviser'],
}

const toCard = (
  { cancellationReason, stages, members, permissions, ...fields }: version1.Settlement,
  nextDeadline: version1.Deadline | null,
): version1.SettlementSummary => {
  const stage = stages.find(({ status }) => status !== 'Complete')
  const currentStage = stage
    ? { order: stage.order, label: stage.label, status: stage.status }
    : null
  return { ...fields, currentStage, nextDeadline, unreadCount: 0 }
}

const { items: notifications } = getResponse('notifications')
const { items: propertyQueries } = getResponse('queries')
const unreadNotifications = notifications.filter(({ readAt }) => !readAt)
const scope = ['settlement', settlementId]

export const dataByQueryKey = new Map<unknown[], unknown>([
  [['settlements', 'Active', ''], toPages([toCard(settlement, deadline)])],
  [['settlements', 'Closed', ''], toPages([toCard(getResponse('settled settlement'), null)])],
  [['deadlines', 'Responsible'], toPages([deadline])],
  [['scheduledAlerts'], [scheduledAlert]],
  [['notifications', {}], toPages(notifications)],
  [['notifications', { limit: 100, unread: 'true' }], toPages(unreadNotifications)],
  [['unreadCount'], { count: unreadNotifications.length }],
  [['documentTypes'], [typeRule]],
  [['consents'], getResponse('consents').items],
  [[...scope, 'detail'], settlement],
  [[...scope, 'invites'], getResponse('open invites').items],
  [[...scope, 'activity', {}], toPages(getResponse('activity').items)],
  [[...scope, 'tasks', 'open'], getResponse('open tasks').items],
  [[...scope, 'tasks', 'done'], toPages(getResponse('done tasks').items)],
  [[...scope, 'tasks', 'detail', task.id], taskDetail],
  [[...scope, 'documents', 'list'], getResponse('documents').items],
  [[...scope, 'documents', 'detail', document.id], document],
  ...[false, true].map((resolved) => [
    [...scope, 'propertyQueries', 'list', resolved],
    toPages(propertyQueries.filter((query) => query.resolved === resolved)),
  ]),
  [[...scope, 'propertyQueries', 'detail', propertyQuery.id], propertyQuery],
  [
    [...scope, 'propertyQueries', 'messages', propertyQuery.id],
    toPages(getResponse('messages').items),
  ],
])

export const entries = Object.fromEntries(
  [...dataByQueryKey].map(([queryKey, data]) => [
    `keyday:user:${user.id}:cache.v1:${hashKey(queryKey)}`,
    { queryKey, updatedAt: Date.parse(recording.savedAt), data },
  ]),
)
