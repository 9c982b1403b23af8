import type { CommentJson, CommentRow } from '../models/taskComments.js'
import type { FollowUpRow, TaskRow } from '../models/tasks.js'
import type { Access } from '../rules/access.js'
import { getLastWorkingDayAlertTime } from '../rules/alertTimes.js'
import { getNextReminderTime, getTaskPermissions } from '../rules/tasks.js'
import type { FollowUp } from '../schemas/deadlines.js'
import type { Task } from '../schemas/tasks.js'
import type { TaskComment } from '../schemas/taskUpdates.js'
import { presentPerson } from './people.js'

export const presentComment = (
  { id, taskId, authorId, authorName, body, createdAt }: CommentRow | CommentJson,
  namesakeIds: string[],
): TaskComment => ({
  id,
  taskId,
  authorId,
  author: presentPerson(authorId, authorName, namesakeIds),
  body,
  createdAt: new Date(createdAt),
})

const presentLastReminder = (
  { remindedAt, remindedBy, remindedByName }: FollowUpRow,
  namesakeIds: string[],
): Task['lastReminder'] =>
  remindedAt && remindedBy
    ? {
        sender: presentPerson(remindedBy, remindedByName, namesakeIds),
        sentAt: remindedAt,
        nextAllowedAt: getNextReminderTime(remindedAt),
      }
    : null

const presentExtensionRequest = ({
  extensionDueAt: dueAt,
  extensionReason: reason,
}: FollowUpRow): Task['extensionRequest'] => (dueAt && reason ? { dueAt, reason } : null)

export const presentFollowUp = (
  row: FollowUpRow & Pick<FollowUp, 'assigneeRole'>,
  namesakeIds: string[],
): FollowUp => ({
  assigneeRole: row.assigneeRole,
  seenAt: row.seenAt,
  lastReminder: presentLastReminder(row, namesakeIds),
  extensionRequest: presentExtensionRequest(row),
  lastComment: row.lastComment && presentComment(row.lastComment, namesakeIds),
})

export const presentTaskData = (
  task: TaskRow,
  namesakeIds: string[],
): Omit<Task, 'lastWorkingDayAlertAt' | 'permissions'> => ({
  id: task.id,
  settlementId: task.settlementId,
  title: task.title,
  description: task.description,
  kind: task.kind,
  isPrivate: task.isPrivate,
  assigneeId: task.assigneeId,
  vacantRole: task.vacantRole,
  dueAt: task.dueAt,
  location: task.location,
  done: task.done,
  doneAt: task.doneAt,
  linkedDocType: task.linkedDocType,
  visibleRoles: task.visibleRoles,
  createdAt: task.createdAt,
  seenAt: task.seenAt,
  lastReminder: presentLastReminder(task, namesakeIds),
  extensionRequest: presentExtensionRequest(task),
  lastComment: task.lastComment && presentComment(task.lastComment, namesakeIds),
  assignee: presentPerson(task.assigneeId, task.assigneeName, namesakeIds),
  creator: presentPerson(task.creatorId, task.creatorName, namesakeIds),
})

export const presentTask = (access: Access, task: TaskRow): Task =>
  Object.assign(presentTaskData(task, access.settlement.namesakeIds), {
    lastWorkingDayAlertAt: getLastWorkingDayAlertTime(task.dueAt, access.settlement),
    documentId: task.documentId ?? undefined,
    permissions: getTaskPermissions(access, task),
  })
