import { insertIdempotencyKey } from '../models/idempotencyKeys.js'
import type { SettlementScope } from './settlementScope.js'

/** Stores `key` in the write's transaction, so a refused or failed write leaves it unused. */
export const isRepeatedRequest = async (
  { transaction, userId, now }: SettlementScope,
  recordId: string,
  key: string | undefined,
): Promise<boolean> =>
  key !== undefined &&
  !(await insertIdempotencyKey(transaction, { userId, recordId, key, createdAt: now }))
