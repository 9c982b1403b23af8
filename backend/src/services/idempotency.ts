import {
  hasIdempotencyKey,
  insertIdempotencyKey,
  insertRevisionKeys,
} from '../models/idempotencyKeys.js'
import type { SettlementScope } from './settlementScope.js'

type RequestScope = Pick<SettlementScope, 'transaction' | 'userId' | 'now'>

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
  { transaction, userId, now }: RequestScope,
  recordId: string,
  { idempotencyKey, undoneKey }: RequestKeys,
): Promise<boolean> => {
  const insertKey = (key: string): Promise<boolean> =>
    insertIdempotencyKey(transaction, { userId, recordId, key, createdAt: now })

  const isRepeat = idempotencyKey !== undefined && !(await insertKey(idempotencyKey))
  const hasNothingToUndo = undoneKey !== undefined && (await insertKey(undoneKey))
  return !isRepeat && !hasNothingToUndo
}

/** Whether `claimRequestKeys` has stored `key` for the record. */
export const isRequestKeyClaimed = async (
  { transaction, userId }: RequestScope,
  recordId: string,
  key?: string,
): Promise<boolean> =>
  key !== undefined &&
  transaction.bypassRowSecurity(() => hasIdempotencyKey(transaction, { userId, recordId, key }))

/**
 * Stores a create's `revision` and every earlier one, so that a delayed attempt is a repeat.
 * Resolves with whether its values replace those of an existing record. Call it for a new one too.
 */
export const claimRevision = async (
  { transaction, userId, now }: RequestScope,
  recordId: string,
  revision: number,
): Promise<boolean> =>
  revision > 1 && insertRevisionKeys(transaction, { userId, recordId, revision, createdAt: now })
