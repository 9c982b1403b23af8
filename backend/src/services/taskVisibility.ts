import { saveTaskVisibleRoles, selectCreatorRoles, type TaskRow } from '../models/tasks.js'
import { requireMember, toVisibleRoles } from '../rules/access.js'
import { changeRecordAccess } from './recordAccess.js'
import type { SettlementScope } from './settlementScope.js'

/**
 * Shows a private task to the role of `assigneeId` instead of its current assignee's role. The
 * transaction must bypass row-level security.
 */
export const transferVisibility = async (
  scope: SettlementScope,
  task: TaskRow,
  assigneeId: string,
): Promise<void> => {
  const creatorRoles = await selectCreatorRoles(scope.transaction, task)
  const { role } = requireMember(scope, assigneeId)
  const visibleRoles = toVisibleRoles([...creatorRoles, role, task.vacantRole ?? role])
  await changeRecordAccess(scope, { kind: 'Task', id: task.id }, () =>
    saveTaskVisibleRoles(scope.transaction, task.id, visibleRoles),
  )
}
