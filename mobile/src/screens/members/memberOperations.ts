import type { Member, Settlement } from '@/types/api'

export type MemberOperation = 'takeOver' | 'transfer' | 'revoke'

/** What the user with `currentUserId` can do from the member's menu. */
export const listMemberOperations = (
  { role, permissions }: Settlement,
  member: Member,
  currentUserId: string,
): MemberOperation[] => {
  const operations: MemberOperation[] = []
  if (member.userId === currentUserId) return operations

  if (permissions.canCreateTask && member.role === role) operations.push('takeOver')
  if (permissions.canTransferOwnership) operations.push('transfer')
  if (permissions.canRevoke) operations.push('revoke')
  return operations
}
