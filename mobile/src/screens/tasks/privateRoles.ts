import { translate } from '@/lang/i18n'
import { findMemberRole } from '@/screens/members/memberLookup'
import { listRoleLabels, ROLES } from '@/screens/members/roles'
import { findChosenRole } from '@/screens/tasks/vacantRoles'
import type { Role, Settlement, Task } from '@/types/api'
import { joinList } from '@/utils/text'

export type TaskAudience = Pick<Task, 'kind' | 'isPrivate' | 'visibleRoles'>

/** A departed creator's role is the visible role that the assignee does not account for. */
const listCreatorRoles = ({ members, role: ownRole }: Settlement, task?: Task): Role[] => {
  if (!task) return [ownRole]

  const creatorRole = findMemberRole(members, task.creator.id)
  const assigneeRole = findMemberRole(members, task.assigneeId)
  return creatorRole ? [creatorRole] : task.visibleRoles.filter((role) => role !== assigneeRole)
}

/** The roles that see a private `task`, or the user's new one, for the member or role `assigneeId`. */
export const listPrivateRoles = (
  settlement: Settlement,
  assigneeId: string,
  task?: Task,
): Role[] => {
  if (task?.assigneeId === assigneeId && task.visibleRoles.length > 0) return task.visibleRoles

  const roles = [
    ...listCreatorRoles(settlement, task),
    findChosenRole(assigneeId) ?? findMemberRole(settlement.members, assigneeId),
  ]
  return ROLES.filter((role) => role === 'Buyer' || roles.includes(role))
}

export const describeAudience = ({ kind, isPrivate, visibleRoles }: TaskAudience): string => {
  if (!isPrivate) return translate('tasks.visibleToAll')

  const roles = joinList(listRoleLabels(visibleRoles))
  return translate(kind === 'DocumentRequest' ? 'tasks.visibleToRoles' : 'tasks.privateToRoles', {
    roles,
  })
}
