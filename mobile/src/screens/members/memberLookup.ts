import type { Member, Role } from '@/types/api'

export const listRoleMembers = (members: Member[], role: Role): Member[] =>
  members.filter((member) => member.role === role)

export const isRoleVacant = (members: Member[], role: Role): boolean =>
  listRoleMembers(members, role).length === 0
