import { insertIdempotencyKey } from '../models/idempotencyKeys.js'
import type { SettlementScope } from './settlementScope.js'

interface RequestKeys {
  idempotencyKey?: string
  /** The idempotency key of the request that this one undoes. */
  undoneKey?: string
}

/**
 * Stores the keys in the write's transaction, so a refused or failed write leaves them unused.
 * Resolves with whether to apply the request: not a repeat, or an undo of one that never arrived.
 */
export const claimRequestKeys = async (
  { transaction, userId, now }: SettlementScope,
  recordId: string,
  { idempotencyKey, undoneKey }: RequestKeys,
): Promise<boolean> => {
  const insertKey = (key: string): Promise<boolean> =>
    insertIdempotencyKey(transaction, { userId, recordId, key, createdAt: now })

  const isRepeat = idempotencyKey !== undefined && !(await insertKey(idempotencyKey))
  const hasNothingToUndo = undoneKey !== undefined && (await insertKey(undoneKey))
  return !isRepeat && !hasNothingToUndo
}
