import type { MemberRow } from '../models/memberships.js'
import type { SettlementRow } from '../models/settlements.js'
import type { Settlement, UpdateSettlementBody } from '../schemas/settlements.js'
import { getZonedDate } from '../utils/zonedTime.js'
import { isOwner, isWritable, type Access } from './access.js'

export const getSettlementPermissions = (access: Access): Settlement['permissions'] => {
  const { role, settlement } = access
  const ownsSettlement = isOwner(access)
  const canWrite = isWritable(access)
  const isActive = settlement.status === 'Active'

  return {
    canEdit: canWrite && ownsSettlement,
    canCancel: isActive && ownsSettlement,
    canReactivate: !canWrite && ownsSettlement,
    canReschedule: isActive && (ownsSettlement || role === 'Agent'),
    canCorrectSettledDate:
      settlement.status === 'Settled' && (ownsSettlement || role === 'Agent' || role === 'Lawyer'),
    canInvite: canWrite && ownsSettlement,
    canRevoke: ownsSettlement,
    // Also while Cancelled, because an owner must transfer before leaving.
    canTransferOwnership: ownsSettlement,
    canLeave: !ownsSettlement,
    canCreateTask: canWrite,
    canCreateInspection: canWrite && role === 'Agent',
    canRequestDocument: canWrite && role !== 'Buyer',
    canUploadDocument: canWrite,
    canOpenQuery: canWrite,
  }
}

export const canUpdateSettlement = (
  access: Access,
  { settledDate, ...propertyFields }: UpdateSettlementBody,
): boolean => {
  const { canEdit, canCorrectSettledDate } = getSettlementPermissions(access)
  if (settledDate === undefined) return canEdit

  return canCorrectSettledDate && (canEdit || Object.keys(propertyFields).length === 0)
}

/** A release of funds that is recorded after the target date counts as made on that date. */
export const getDefaultSettledDate = (
  { targetDate, timeZone }: SettlementRow,
  now: Date,
): string => {
  const today = getZonedDate(now, timeZone)
  return targetDate < today ? targetDate : today
}

/** Who owns the settlement once the user's account is deleted. Undefined if nobody else is in it. */
export const findSuccessor = ({ members, userId }: Access): MemberRow | undefined => {
  const otherMembers = members.filter((member) => member.userId !== userId)
  return (
    otherMembers.find(({ role }) => role === 'Buyer') ??
    otherMembers.find(({ role }) => role === 'Lawyer') ??
    otherMembers[0]
  )
}
