import { assignVacantRoleTasks } from '../models/vacantRoles.js'
import { recordHistoryEvents } from './recordEvent.js'
import type { SettlementScope } from './settlementScope.js'

/**
 * Gives the scope's user, who has just joined, the open tasks that waited for their role. The
 * transaction must bypass row-level security.
 */
export const fillVacantRole = async (scope: SettlementScope): Promise<void> => {
  const tasks = await assignVacantRoleTasks(scope.transaction, scope.settlement.id, scope.userId)
  if (tasks.length === 0) return

  await recordHistoryEvents(
    scope,
    tasks.map(({ id, title }) => ({
      refKind: 'Task',
      refId: id,
      type: 'TaskReceived',
      details: { title, role: scope.role },
    })),
  )
}
