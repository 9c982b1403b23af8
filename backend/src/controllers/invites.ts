import { randomUUID } from 'node:crypto'

import { addHours } from 'date-fns'

import { INVITE_LIFETIME_DAYS } from '../config/durations.js'
import type { UserContext } from '../context.js'
import {
  findInvite,
  findSubmittedInvite,
  insertInvite,
  markInviteCancelled,
  selectOpenInvites,
  type NewInvite,
  type InviteRow,
} from '../models/invites.js'
import { assertPermitted, assertWritePermitted, isOwner } from '../rules/access.js'
import { assertRoleAvailable, generateInviteCode, requireOpenInvite } from '../rules/invites.js'
import { getSettlementPermissions } from '../rules/settlements.js'
import type { Role } from '../schemas/common.js'
import type { CreateInviteBody, Invite } from '../schemas/invites.js'
import { createSinglePage, type Page } from '../schemas/pagination.js'
import { assertAnyoneCanJoinAsBuyer } from '../services/buyerChange.js'
import { claimRevision } from '../services/idempotency.js'
import { recordMemberEvent } from '../services/recordEvent.js'
import { assertInviteLimit } from '../services/recordLimits.js'
import {
  readSettlement,
  writeSettlement,
  type SettlementScope,
} from '../services/settlementScope.js'
import { ApiError, requireRecord } from '../utils/ApiError.js'

const presentInvite = ({ links }: UserContext, invite: NewInvite): Invite => ({
  ...invite,
  url: links.getAppUrl({ path: 'join', code: invite.code }),
})

const insertInviteWithUniqueCode = async (
  scope: SettlementScope,
  role: Role,
  submissionId: string,
): Promise<NewInvite> => {
  const expiresAt = addHours(scope.now, INVITE_LIFETIME_DAYS * 24)
  while (true) {
    const invite = {
      code: generateInviteCode(),
      settlementId: scope.settlement.id,
      role,
      expiresAt,
    }
    if (await insertInvite(scope.transaction, invite, scope.userId, submissionId)) return invite
  }
}

const cancelUnusedInvite = async (
  scope: SettlementScope,
  { code, role, usedBy, cancelledAt }: InviteRow,
): Promise<void> => {
  if (usedBy) throw new ApiError('INVITE_USED')
  if (cancelledAt) return

  await markInviteCancelled(scope.transaction, code, scope.now)
  await recordMemberEvent(scope, { type: 'InviteCancelled', details: { role } })
}

export const listInvites = (context: UserContext, settlementId: string): Promise<Page<Invite>> =>
  readSettlement(context, { kind: 'Settlement', id: settlementId }, async (scope) => {
    assertPermitted(isOwner(scope))
    const invites = await selectOpenInvites(scope.transaction, settlementId, scope.now)
    return createSinglePage(invites.map((invite) => presentInvite(context, invite)))
  })

export const createInvite = (
  context: UserContext,
  { id = randomUUID(), revision, settlementId, role }: CreateInviteBody,
): Promise<Invite> =>
  writeSettlement(context, { kind: 'Settlement', id: settlementId }, async (scope) => {
    assertWritePermitted(scope, getSettlementPermissions(scope).canInvite)

    const isRevised = await claimRevision(scope, id, revision)
    const earlierInvite = await findSubmittedInvite(scope.transaction, settlementId, id)
    if (earlierInvite && !isRevised) {
      return presentInvite(context, requireOpenInvite(earlierInvite, scope.now))
    }
    if (earlierInvite?.usedBy) throw new ApiError('ALREADY_SAVED')
    // The earlier code may have been shared from another device, so it never changes role.
    if (earlierInvite) await cancelUnusedInvite(scope, earlierInvite)

    assertRoleAvailable(scope.members, role)
    if (role === 'Buyer') await assertAnyoneCanJoinAsBuyer(scope.transaction, settlementId)

    await recordMemberEvent(scope, { type: 'MemberInvited', details: { role } })
    const invite = await insertInviteWithUniqueCode(scope, role, id)
    await assertInviteLimit(scope)
    return presentInvite(context, invite)
  })

/** Only the owner can see an invite. For anyone else the code is unknown, and nothing happens. */
export const cancelInvite = async (context: UserContext, code: string): Promise<void> => {
  const invite = await findInvite(context.database.asUser(context.userId), code)
  if (!invite) return

  await writeSettlement(context, { kind: 'Settlement', id: invite.settlementId }, async (scope) => {
    await cancelUnusedInvite(scope, requireRecord(await findInvite(scope.transaction, code)))
  })
}
