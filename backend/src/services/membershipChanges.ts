import { publishLiveMessage } from '../models/events.js'
import { cancelDisclosedInvites, markInvitesDisclosed } from '../models/invites.js'
import { deactivateMembership } from '../models/memberships.js'
import { selectOpenAssignedTasks } from '../models/tasks.js'
import { endMemberAlerts } from './alertLifecycle.js'
import { recordMemberEvent } from './recordEvent.js'
import { changeSettlement } from './settlementChanges.js'
import type { SettlementScope } from './settlementScope.js'
import { changeTask, removeTask } from './taskChanges.js'

/** Returns the scope with the new owner. */
export const changeOwner = async (
  scope: SettlementScope,
  ownerId: string,
): Promise<SettlementScope> => {
  await markInvitesDisclosed(scope.transaction, scope.settlement.id, ownerId)
  await recordMemberEvent(scope, {
    type: 'OwnershipTransferred',
    subjectId: ownerId,
    notify: { kind: 'Critical' },
  })
  return changeSettlement(scope, { ownerId })
}

/** A document request cannot be reassigned, so it is deleted. Other tasks go to the owner. */
const reassignOrDeleteOpenTasks = async (
  scope: SettlementScope,
  assigneeId: string,
): Promise<void> => {
  const { transaction, settlement } = scope
  const options = { isCausedByDeparture: true }

  for (const task of await selectOpenAssignedTasks(transaction, settlement.id, assigneeId)) {
    if (task.kind === 'DocumentRequest') {
      await removeTask(scope, task, options)
    } else {
      await changeTask(scope, task, { assigneeId: settlement.ownerId }, options)
    }
  }
}

/** A former owner could return with a code that they saw. The owner is told, to invite again. */
const cancelFormerOwnerInvites = async (scope: SettlementScope, userId: string): Promise<void> => {
  const { transaction, settlement, now } = scope

  for (const { role } of await cancelDisclosedInvites(transaction, settlement.id, userId, now)) {
    await recordMemberEvent(scope, {
      type: 'InviteCancelled',
      subjectId: userId,
      details: { role, isCausedByDeparture: true },
      notify: { kind: 'Critical', recipientIds: [settlement.ownerId] },
    })
  }
}

/** Ends the membership of `userId`, who is not the owner. The caller has authorized it. */
export const endMembership = (scope: SettlementScope, userId: string): Promise<void> =>
  // The actor may be the one who leaves, or may not see the member's document requests.
  scope.transaction.bypassRowSecurity(async () => {
    const { transaction } = scope
    const settlementId = scope.settlement.id
    const remainingScope = {
      ...scope,
      members: scope.members.filter((member) => member.userId !== userId),
    }

    await deactivateMembership(transaction, settlementId, userId)
    await endMemberAlerts(transaction, settlementId, userId)
    await recordMemberEvent(remainingScope, {
      type: userId === scope.userId ? 'MemberLeft' : 'MemberRevoked',
      subjectId: userId,
      notify: { kind: 'Critical' },
    })
    await cancelFormerOwnerInvites(remainingScope, userId)
    await reassignOrDeleteOpenTasks(remainingScope, userId)
    await publishLiveMessage(transaction, [userId], { type: 'AccessEnded', settlementId })
  })
