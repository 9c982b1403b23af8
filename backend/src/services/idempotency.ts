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
  /** False if the record already has the requested values. */
  hasChanges?: boolean
}

/** Once this key is stored, the request with `idempotencyKey` cannot be undone. */
const toUndoKey = (idempotencyKey: string): string => `${idempotencyKey}:undo`

/**
 * Stores the keys in the write's transaction, so a refused or failed write leaves them unused.
 * Resolves with false for a repeat, and for an undo of a request that never arrived or changed nothing.
 */
export const claimRequestKeys = async (
  { transaction, userId, now }: RequestScope,
  recordId: string,
  { idempotencyKey, undoneKey, hasChanges = true }: RequestKeys,
): Promise<boolean> => {
  const insertKey = (key: string): Promise<boolean> =>
    insertIdempotencyKey(transaction, { userId, recordId, key, createdAt: now })

  const isRepeat = idempotencyKey !== undefined && !(await insertKey(idempotencyKey))
  if (isRepeat) return false
  if (idempotencyKey !== undefined && !hasChanges) await insertKey(toUndoKey(idempotencyKey))
  if (undoneKey === undefined) return true

  const hasUndoneRequestArrived = !(await insertKey(undoneKey))
  return hasUndoneRequestArrived && insertKey(toUndoKey(undoneKey))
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
