import { ROLES } from '@/screens/members/roles'
import type { Member, Role } from '@/types/api'

export const listRoleMembers = (members: readonly Member[], role: Role): Member[] =>
  members.filter((member) => member.role === role)

export const isRoleVacant = (members: readonly Member[], role: Role): boolean =>
  listRoleMembers(members, role).length === 0

/** Returns `undefined` for a former member. */
export const findMemberRole = (members: readonly Member[], userId: string): Role | undefined =>
  members.find((member) => member.userId === userId)?.role

/** The other members in the member's role. */
export const listColleagues = ({ members }: { members: Member[] }, member: Member): Member[] =>
  members.filter(({ userId, role }) => role === member.role && userId !== member.userId)

export const listVacantRoles = (members: readonly Member[]): Role[] =>
  ROLES.filter((role) => isRoleVacant(members, role))
