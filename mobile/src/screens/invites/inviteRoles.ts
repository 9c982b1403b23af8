import { isRoleVacant } from '@/screens/members/memberLookup'
import { ROLES } from '@/screens/members/roles'
import type { Member, Role } from '@/types/api'

/** Several members can share a professional role, but a settlement has at most one Buyer. */
export const listInvitableRoles = (members: Member[]): Role[] =>
  ROLES.filter((role) => role !== 'Buyer' || isRoleVacant(members, role))

export const getDefaultInviteRole = (members: Member[]): Role =>
  ROLES.find((role) => isRoleVacant(members, role)) ?? 'Adviser'
