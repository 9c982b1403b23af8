import type { UserContext } from '../context.js'
import { excludeFromOpenInvites } from '../models/invites.js'
import { isFormerMember, markMembershipApproved } from '../models/memberships.js'
import {
  areColleagues,
  assertPermitted,
  assertWritePermitted,
  getMemberIds,
  requireMember,
} from '../rules/access.js'
import { getSettlementPermissions } from '../rules/settlements.js'
import type { Settlement } from '../schemas/settlements.js'
import { markApprovalRequestRead } from '../services/memberApproval.js'
import { changeOwner, endMembership } from '../services/membershipChanges.js'
import { recordMemberEvent } from '../services/recordEvent.js'
import { loadSettlement } from '../services/settlementChanges.js'
import { writeSettlement, type SettlementScope } from '../services/settlementScope.js'
import { takeOverOpenTasks } from '../services/taskHandover.js'
import { ApiError } from '../utils/ApiError.js'

interface Departure {
  userId: string
  successorId?: string
}

const applyDeparture = (
  scope: SettlementScope,
  { userId, successorId }: Departure,
): Promise<void> => {
  if (successorId) assertPermitted(areColleagues(scope, userId, successorId))
  return endMembership(scope, userId, successorId)
}

const leaveSettlement = async (
  context: UserContext,
  id: string,
  departure: Departure,
): Promise<void> => {
  const isRepeated = await isFormerMember(context.database.system, id, context.userId)
  if (isRepeated) return

  await writeSettlement(context, { kind: 'Settlement', id }, async (scope) => {
    if (!getSettlementPermissions(scope).canLeave) throw new ApiError('OWNER_CANNOT_LEAVE')
    await applyDeparture(scope, departure)
  })
}

const revokeMember = (context: UserContext, id: string, departure: Departure): Promise<void> =>
  writeSettlement(context, { kind: 'Settlement', id }, async (scope) => {
    const { userId } = departure
    assertPermitted(getSettlementPermissions(scope).canRevoke)
    // Also for a member who has just left, since they may hold another code.
    await excludeFromOpenInvites(scope.transaction, id, userId, scope.now)
    if (getMemberIds(scope).includes(userId)) await applyDeparture(scope, departure)
  })

export const removeMember = (
  context: UserContext,
  id: string,
  departure: Departure,
): Promise<void> =>
  departure.userId === context.userId
    ? leaveSettlement(context, id, departure)
    : revokeMember(context, id, departure)

export const takeOverTasks = (context: UserContext, id: string, userId: string): Promise<void> =>
  writeSettlement(context, { kind: 'Settlement', id }, async (scope) => {
    assertWritePermitted(scope, areColleagues(scope, scope.userId, userId))
    await takeOverOpenTasks(scope, userId)
  })

export const approveMember = (
  context: UserContext,
  id: string,
  userId: string,
): Promise<Settlement> =>
  writeSettlement(context, { kind: 'Settlement', id }, async (scope) => {
    const { transaction } = scope
    const { role, isApproved } = requireMember(scope, userId)
    if (isApproved) return loadSettlement(scope)
    assertWritePermitted(scope, scope.role === 'Buyer')

    // keyday_app cannot update a membership, so that no member can approve themselves.
    await transaction.bypassRowSecurity(() => markMembershipApproved(transaction, id, userId))
    await recordMemberEvent(scope, {
      type: 'MemberApproved',
      subjectId: userId,
      details: { role },
      notify: { kind: 'Approval', recipientIds: [userId] },
    })
    await markApprovalRequestRead(scope, userId)
    const members = scope.members.map((member) =>
      member.userId === userId ? { ...member, isApproved: true } : member,
    )
    return loadSettlement({ ...scope, members })
  })

export const transferOwnership = (
  context: UserContext,
  id: string,
  userId: string,
): Promise<Settlement> =>
  writeSettlement(context, { kind: 'Settlement', id }, async (scope) => {
    if (scope.settlement.ownerId === userId) return loadSettlement(scope)
    assertPermitted(getSettlementPermissions(scope).canTransferOwnership)

    return loadSettlement(await changeOwner(scope, requireMember(scope, userId).userId))
  })
