import type { Queryable } from '../database/queryable.js'
import { translate } from '../lang/i18n.js'
import { findLastBuyer, hasBuyerRecords } from '../models/formerBuyers.js'
import { ApiError } from '../utils/ApiError.js'

// A Buyer sees every document, so a new one must not inherit the records of the last.

const assertNoBuyerRecords = async (
  client: Queryable,
  settlementId: string,
  formerBuyerId: string,
): Promise<void> => {
  if (await hasBuyerRecords(client, settlementId, formerBuyerId)) {
    const detail = translate('errorDetails.formerBuyerRecords')
    throw new ApiError('BUYER_CHANGE_FORBIDDEN', { detail })
  }
}

/** `client` must bypass row-level security, so that hidden records count. */
export const assertUserCanJoinAsBuyer = async (
  client: Queryable,
  settlementId: string,
  userId: string,
): Promise<void> => {
  const lastBuyer = await findLastBuyer(client, settlementId)
  if (lastBuyer && lastBuyer.userId !== userId) {
    await assertNoBuyerRecords(client, settlementId, lastBuyer.userId)
  }
}

/**
 * Throws if only the former Buyer could join, and their account is deleted. `client` must apply
 * the inviter's row-level security, so that the refusal reveals no hidden document.
 */
export const assertAnyoneCanJoinAsBuyer = async (
  client: Queryable,
  settlementId: string,
): Promise<void> => {
  const lastBuyer = await findLastBuyer(client, settlementId)
  if (lastBuyer?.isDeleted) await assertNoBuyerRecords(client, settlementId, lastBuyer.userId)
}
