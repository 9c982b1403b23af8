import type { UserContext } from '../context.js'
import type { Transaction } from '../database/database.js'
import { findLastBuyer } from '../models/formerBuyers.js'
import { findInvite, markInviteUsed, type InviteRow } from '../models/invites.js'
import { insertMembership, selectMembers } from '../models/memberships.js'
import { saveSettlementNamesakes } from '../models/renames.js'
import { findSettlement, lockSettlement, type SettlementRow } from '../models/settlements.js'
import { presentPerson } from '../presenters/people.js'
import { assertRoleAvailable, isApprovedInvite, requireOpenInvite } from '../rules/invites.js'
import type { InvitePreview } from '../schemas/invites.js'
import type { Settlement } from '../schemas/settlements.js'
import { lockAccount } from '../services/accountChecks.js'
import { assertUserCanJoinAsBuyer } from '../services/buyerChange.js'
import { claimRequestKeys } from '../services/idempotency.js'
import { requestBuyerApproval } from '../services/memberApproval.js'
import { recordMemberEvent } from '../services/recordEvent.js'
import { assertSettlementLimit } from '../services/recordLimits.js'
import { loadSettlement } from '../services/settlementChanges.js'
import { findScope, writeSettlementInTransaction } from '../services/settlementScope.js'
import { fillVacantRole } from '../services/vacantRoles.js'
import { ApiError, requireRecord } from '../utils/ApiError.js'

/** The code is the caller's only authority, so guesses are limited. */
const runCodeTransaction = <Result>(
  { database, rateLimiter, userId, ipAddress }: UserContext,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> =>
  rateLimiter.limitFailures(
    { wrongCodesPerIpAddress: ipAddress, wrongCodesPerUser: userId },
    'INVITE_NOT_FOUND',
    () => database.runSystemTransaction(callback),
  )

const requireRedeemableInvite = async (
  { userId, getNow }: UserContext,
  transaction: Transaction,
  code: string,
): Promise<{ invite: InviteRow; settlement: SettlementRow }> => {
  const invite = requireOpenInvite(await findInvite(transaction, code), getNow())
  const ref = { kind: 'Settlement', id: invite.settlementId } as const
  const settlement = requireRecord(await findSettlement(transaction, ref))
  const members = await selectMembers(transaction, ref)

  if (members.some((member) => member.userId === userId)) throw new ApiError('ALREADY_MEMBER')
  if (invite.revokedUserIds.includes(userId)) throw new ApiError('INVITE_PREDATES_REVOCATION')
  if (settlement.status === 'Cancelled') throw new ApiError('SETTLEMENT_CANCELLED')
  assertRoleAvailable(members, invite.role)
  if (invite.role === 'Buyer') await assertUserCanJoinAsBuyer(transaction, settlement.id, userId)
  return { invite, settlement }
}

export const previewInvite = (context: UserContext, code: string): Promise<InvitePreview> =>
  runCodeTransaction(context, async (transaction) => {
    const { invite, settlement } = await requireRedeemableInvite(context, transaction, code)
    const inviter = presentPerson(invite.createdBy, invite.creatorName, [])
    return { ...invite, address: settlement.address, inviter }
  })

export const joinSettlement = (
  context: UserContext,
  code: string,
  idempotencyKey?: string,
): Promise<Settlement> =>
  runCodeTransaction(context, async (transaction) => {
    const { userId, getNow } = context
    const settlementId = (await findInvite(transaction, code))?.settlementId
    if (!settlementId) throw new ApiError('INVITE_NOT_FOUND')
    const ref = { kind: 'Settlement', id: settlementId } as const

    await lockAccount(transaction, userId)
    await lockSettlement(transaction, ref)
    const requestScope = { transaction, userId, now: getNow() }
    if (!(await claimRequestKeys(requestScope, settlementId, { idempotencyKey }))) {
      return loadSettlement(requireRecord(await findScope(context, transaction, ref)))
    }

    const { invite } = await requireRedeemableInvite(context, transaction, code)

    const lastBuyer = await findLastBuyer(transaction, settlementId)
    const isApproved = isApprovedInvite(invite, lastBuyer?.userId)

    await markInviteUsed(transaction, code, userId)
    await insertMembership(transaction, settlementId, {
      userId,
      role: invite.role,
      joinedAt: getNow(),
      invitedBy: invite.createdBy,
      isApproved,
    })
    await saveSettlementNamesakes(transaction, settlementId)

    return writeSettlementInTransaction(context, transaction, ref, async (scope) => {
      await assertSettlementLimit(scope)
      await recordMemberEvent(scope, {
        type: 'MemberJoined',
        details: { role: invite.role },
        notify: { kind: 'Critical' },
      })
      await fillVacantRole(scope)
      if (!isApproved) await requestBuyerApproval(scope)
      return loadSettlement(scope)
    })
  })
