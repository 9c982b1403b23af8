import type { UserContext } from '../context.js'
import { excludeFromOpenInvites } from '../models/invites.js'
import { isFormerMember } from '../models/memberships.js'
import { assertPermitted, getMemberIds, requireMember } from '../rules/access.js'
import { getSettlementPermissions } from '../rules/settlements.js'
import type { Settlement } from '../schemas/settlements.js'
import { changeOwner, endMembership } from '../services/membershipChanges.js'
import { loadSettlement } from '../services/settlementChanges.js'
import { writeSettlement } from '../services/settlementScope.js'
import { ApiError } from '../utils/ApiError.js'

const leaveSettlement = async (context: UserContext, id: string): Promise<void> => {
  const isRepeated = await isFormerMember(context.database.system, id, context.userId)
  if (isRepeated) return

  await writeSettlement(context, { kind: 'Settlement', id }, async (scope) => {
    if (!getSettlementPermissions(scope).canLeave) throw new ApiError('OWNER_CANNOT_LEAVE')
    await endMembership(scope, scope.userId)
  })
}

const revokeMember = (context: UserContext, id: string, userId: string): Promise<void> =>
  writeSettlement(context, { kind: 'Settlement', id }, async (scope) => {
    assertPermitted(getSettlementPermissions(scope).canRevoke)
    // Also for a member who has just left, since they may hold another code.
    await excludeFromOpenInvites(scope.transaction, id, userId, scope.now)
    if (getMemberIds(scope).includes(userId)) await endMembership(scope, userId)
  })

export const removeMember = (context: UserContext, id: string, userId: string): Promise<void> =>
  userId === context.userId ? leaveSettlement(context, id) : revokeMember(context, id, userId)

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
