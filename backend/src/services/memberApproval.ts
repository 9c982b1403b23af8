import { hasWithheldDocument } from '../models/documents.js'
import { selectApprovalRequests } from '../models/events.js'
import { saveNotificationsRead } from '../models/notifications.js'
import { getMemberIds } from '../rules/access.js'
import { recordMemberEvent } from './recordEvent.js'
import type { SettlementScope } from './settlementScope.js'

/**
 * Asks the Buyer to approve the scope's user, who has just joined, if that would show them a
 * document. The transaction must bypass row-level security.
 */
export const requestBuyerApproval = async (scope: SettlementScope): Promise<void> => {
  const { transaction, settlement, userId, role } = scope
  if (!(await hasWithheldDocument(transaction, settlement.id, userId, role))) return

  await recordMemberEvent(scope, {
    type: 'MemberApprovalRequested',
    // With the member as its actor, the event would be part of their data export.
    actorId: null,
    subjectId: userId,
    notify: { kind: 'Critical', recipientIds: getMemberIds(scope, ['Buyer']) },
  })
}

/** Marks the Buyer's prompt to approve `memberId` read, so that no email repeats it. */
export const markApprovalRequestRead = async (
  { transaction, settlement, userId, now }: SettlementScope,
  memberId: string,
): Promise<void> => {
  const requests = await selectApprovalRequests(transaction, settlement.id, memberId)
  await saveNotificationsRead(transaction, userId, { ids: requests.map(({ id }) => id) }, now)
}
