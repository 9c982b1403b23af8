import { publishLiveMessage } from '../models/events.js'
import { cancelDisclosedInvites, markInvitesDisclosed } from '../models/invites.js'
import { deactivateMembership } from '../models/memberships.js'
import { endMemberAlerts } from './alertLifecycle.js'
import { recordMemberEvent } from './recordEvent.js'
import { changeSettlement } from './settlementChanges.js'
import type { SettlementScope } from './settlementScope.js'
import { redistributeOpenTasks } from './taskHandover.js'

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

/**
 * Ends the membership of `userId`, who is not the owner. The caller has authorized it.
 * `colleagueId` names the member in the same role who takes over their open tasks.
 */
export const endMembership = (
  scope: SettlementScope,
  userId: string,
  colleagueId?: string,
): Promise<void> =>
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
    await redistributeOpenTasks(remainingScope, userId, colleagueId)
    await publishLiveMessage(transaction, [userId], { type: 'AccessEnded', settlementId })
  })
