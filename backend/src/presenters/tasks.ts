import type { TaskRow } from '../models/tasks.js'
import type { Access } from '../rules/access.js'
import { getTaskPermissions } from '../rules/tasks.js'
import type { Task } from '../schemas/tasks.js'
import { presentPerson } from './people.js'

export const presentTaskData = (task: TaskRow): Omit<Task, 'permissions'> => ({
  ...task,
  assignee: presentPerson(task.assigneeId, task.assigneeName),
  creator: presentPerson(task.creatorId, task.creatorName),
})

export const presentTask = (access: Access, task: TaskRow): Task => ({
  ...presentTaskData(task),
  permissions: getTaskPermissions(access, task),
})
