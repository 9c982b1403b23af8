import { translate } from '@/lang/i18n'
import { ROLES } from '@/screens/members/roles'
import type { CreateTaskBody, Role } from '@/types/api'

// A form's `assigneeId` holds a member's id, or the name of a vacant role.

export const findChosenRole = (assigneeId: string | null | undefined): Role | undefined =>
  ROLES.find((role) => role === assigneeId)

/** The user holds a task for a vacant role. */
export const toAssignment = (
  assigneeId: string,
  userId: string,
): Pick<CreateTaskBody, 'assigneeId' | 'vacantRole'> => {
  const vacantRole = findChosenRole(assigneeId)
  return vacantRole ? { assigneeId: userId, vacantRole } : { assigneeId }
}

/** "For the Buyer, once joined", or another text about that role. */
export const describeVacantRole = (
  role: Role,
  textKey: 'mark' | 'note' | 'requestSaved' = 'mark',
): string =>
  translate(`checklists.vacantRole.${textKey}`, { role: translate(`common.roles.${role}`) })
