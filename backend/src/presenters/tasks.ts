import type { TaskRow } from '../models/tasks.js'
import type { Access } from '../rules/access.js'
import { getLastWorkingDayAlertTime } from '../rules/alertTimes.js'
import { getTaskPermissions } from '../rules/tasks.js'
import type { Task } from '../schemas/tasks.js'
import { presentPerson } from './people.js'

export const presentTaskData = (
  task: TaskRow,
  namesakeIds: string[],
): Omit<Task, 'lastWorkingDayAlertAt' | 'permissions'> => ({
  id: task.id,
  settlementId: task.settlementId,
  title: task.title,
  kind: task.kind,
  assigneeId: task.assigneeId,
  dueAt: task.dueAt,
  location: task.location,
  done: task.done,
  doneAt: task.doneAt,
  linkedDocType: task.linkedDocType,
  visibleRoles: task.visibleRoles,
  createdAt: task.createdAt,
  assignee: presentPerson(task.assigneeId, task.assigneeName, namesakeIds),
  creator: presentPerson(task.creatorId, task.creatorName, namesakeIds),
})

export const presentTask = (access: Access, task: TaskRow): Task =>
  Object.assign(presentTaskData(task, access.settlement.namesakeIds), {
    lastWorkingDayAlertAt: getLastWorkingDayAlertTime(task.dueAt, access.settlement),
    documentId: task.documentId ?? undefined,
    permissions: getTaskPermissions(access, task),
  })
