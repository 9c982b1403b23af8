import type { Document, PropertyQuery, Settlement } from '@/types/api'

/** Predicts whether the server lists an active settlement's `document` for the user to review. */
export const needsReview = ({ status, permissions }: Document): boolean =>
  status === 'UnderReview' && permissions.canReview

/** Predicts whether the server lists the query for the user to answer. */
export const needsAnswer = (
  { resolved, permissions, lastMessage }: PropertyQuery,
  { role, members }: Settlement,
): boolean => {
  const buyer = members.find((member) => member.role === 'Buyer')
  if (resolved || !permissions.canReply || !buyer) return false

  const isFromBuyer = lastMessage.authorId === buyer.userId
  return role === 'Buyer' ? !isFromBuyer : isFromBuyer
}
