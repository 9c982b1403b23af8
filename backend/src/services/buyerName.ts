import type { Transaction } from '../database/database.js'
import { findChangedBuyerName, saveBuyerName } from '../models/buyerNames.js'

/** Updates the copy that cards and search read. The actor may be a Buyer who has just left. */
export const syncBuyerName = (transaction: Transaction, settlementId: string): Promise<void> =>
  transaction.bypassRowSecurity(async () => {
    const change = await findChangedBuyerName(transaction, settlementId)
    if (change) await saveBuyerName(transaction, settlementId, change.name)
  })
