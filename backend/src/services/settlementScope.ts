import type { UserContext } from '../context.js'
import type { Transaction } from '../database/database.js'
import { selectMembers } from '../models/memberships.js'
import { findSettlement, lockSettlement, type RecordRef } from '../models/settlements.js'
import type { Access } from '../rules/access.js'
import { requireRecord } from '../utils/ApiError.js'

/** One member's transaction on one settlement. */
export interface SettlementScope extends Access {
  transaction: Transaction
  now: Date
}

type ScopeLoader = (
  context: UserContext,
  transaction: Transaction,
  ref: RecordRef,
) => Promise<SettlementScope | undefined>

type ScopeCallback<Result> = (scope: SettlementScope) => Promise<Result>

const loadScope = async (
  { userId, getNow }: UserContext,
  transaction: Transaction,
  ref: RecordRef,
  selectSettlement: typeof findSettlement,
): Promise<SettlementScope | undefined> => {
  // The statements run in order, so the members are read after a lock is granted.
  const [settlement, members] = await Promise.all([
    selectSettlement(transaction, ref),
    selectMembers(transaction, ref),
  ])
  const role = members.find((member) => member.userId === userId)?.role
  return settlement && role && { transaction, now: getNow(), userId, role, settlement, members }
}

/** The scope of the settlement that holds `ref`, or undefined if the user cannot see `ref`. */
export const findScope: ScopeLoader = (context, transaction, ref) =>
  loadScope(context, transaction, ref, findSettlement)

/** Like `findScope`, and takes the settlement's write lock. */
export const lockScope: ScopeLoader = (context, transaction, ref) =>
  loadScope(context, transaction, ref, lockSettlement)

/** Runs `callback` as the user, or throws RECORD_UNAVAILABLE if they cannot see `ref`. */
export const readSettlement = <Result>(
  context: UserContext,
  ref: RecordRef,
  callback: ScopeCallback<Result>,
): Promise<Result> =>
  context.database.runUserTransaction(context.userId, async (transaction) =>
    callback(requireRecord(await findScope(context, transaction, ref))),
  )

/** Like `readSettlement`, under the settlement's write lock. */
export const writeSettlement = <Result>(
  context: UserContext,
  ref: RecordRef,
  callback: ScopeCallback<Result>,
): Promise<Result> =>
  context.database.runUserTransaction(context.userId, async (transaction) =>
    callback(requireRecord(await lockScope(context, transaction, ref))),
  )
