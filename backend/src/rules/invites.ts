import { randomInt } from 'node:crypto'

import { MAX_MEMBER_COUNT } from '../config/limits.js'
import type { InviteRow } from '../models/invites.js'
import type { MemberRow } from '../models/memberships.js'
import type { Role } from '../schemas/common.js'
import { ApiError } from '../utils/ApiError.js'

const CODE_LENGTH = 6
/** Without 0, O, 1, I and L, which look alike. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'

export const generateInviteCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('')

export const requireOpenInvite = (invite: InviteRow | undefined, now: Date): InviteRow => {
  if (!invite) throw new ApiError('INVITE_NOT_FOUND')
  if (invite.usedBy) throw new ApiError('INVITE_USED')
  if (invite.cancelledAt) throw new ApiError('INVITE_CANCELLED')
  if (invite.expiresAt <= now) throw new ApiError('INVITE_EXPIRED')
  return invite
}

/** Checked when an invite is created, and again when it is redeemed. */
export const assertRoleAvailable = (members: MemberRow[], role: Role): void => {
  if (role === 'Buyer' && members.some((member) => member.role === 'Buyer')) {
    throw new ApiError('BUYER_EXISTS')
  }
  if (members.length >= MAX_MEMBER_COUNT) {
    throw new ApiError('MEMBER_LIMIT_REACHED', { values: { limit: MAX_MEMBER_COUNT } })
  }
}

/**
 * Whether the member who redeems `invite` needs no approval. `buyerId` is the current or last
 * Buyer, and undefined before one has joined. A code that a later owner could read is no longer
 * the Buyer's own.
 */
export const isApprovedInvite = (invite: InviteRow, buyerId: string | undefined): boolean =>
  invite.role === 'Buyer' || !buyerId || invite.disclosedTo.every((id) => id === buyerId)
