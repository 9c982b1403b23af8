import type { MemberRow } from '../models/memberships.js'
import type { SettlementRow } from '../models/settlements.js'
import { ROLES, type Role } from '../schemas/common.js'
import { ApiError } from '../utils/ApiError.js'

/** A member's role and settlement: the input of every permission rule. */
export interface Access {
  userId: string
  role: Role
  settlement: SettlementRow
  /** The active members, longest-standing first. */
  members: MemberRow[]
}

export const isOwner = ({ settlement, userId }: Access): boolean => settlement.ownerId === userId

export const isWritable = ({ settlement }: Access): boolean => settlement.status !== 'Cancelled'

export const getMemberIds = ({ members }: Access, roles: readonly Role[] = ROLES): string[] =>
  members.filter(({ role }) => roles.includes(role)).map(({ userId }) => userId)

/** Adds the Buyer, who sees every record, and returns each role once in display order. */
export const toVisibleRoles = (roles: readonly Role[]): Role[] =>
  ROLES.filter((role) => role === 'Buyer' || roles.includes(role))

export const requireMember = ({ members }: Access, userId: string): MemberRow => {
  const member = members.find((candidate) => candidate.userId === userId)
  if (!member) throw new ApiError('MEMBER_INACTIVE')
  return member
}

/** Whether two different members hold one role. Throws if either is not a member. */
export const areColleagues = (access: Access, firstId: string, secondId: string): boolean =>
  firstId !== secondId &&
  requireMember(access, firstId).role === requireMember(access, secondId).role

/** For an action that stays possible in a Cancelled settlement. */
export const assertPermitted = (isPermitted: boolean): void => {
  if (!isPermitted) throw new ApiError('ACTION_FORBIDDEN')
}

export const assertWritePermitted = (access: Access, isPermitted: boolean): void => {
  if (!isWritable(access)) throw new ApiError('SETTLEMENT_CANCELLED')
  assertPermitted(isPermitted)
}
