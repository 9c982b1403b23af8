import type { UserContext } from '../context.js'
import type { Transaction } from '../database/database.js'
import { findLastRole, selectMembers } from '../models/memberships.js'
import { syncPendingItems } from '../models/pendingItems.js'
import {
  findSettlement,
  findSettlementId,
  lockSettlement,
  type RecordRef,
} from '../models/settlements.js'
import type { Access } from '../rules/access.js'
import { VERIFIER_ROLES_BY_TYPE } from '../rules/documents.js'
import type { RecordKind, Role } from '../schemas/common.js'
import { requireRecord } from '../utils/ApiError.js'
import { syncAlertsAndListEntries } from './alertLifecycle.js'
import { syncBuyerName } from './buyerName.js'

/** One member's transaction on one settlement. */
export interface SettlementScope extends Access {
  transaction: Transaction
  now: Date
  /** The record kind of each event so far. `recordEvent` adds to it, and copies of a scope share it. */
  changedKinds: Set<RecordKind>
}

type ScopeCallback<Result> = (scope: SettlementScope) => Promise<Result>

/** The records that decide what is due, and who is alerted. */
const ALERT_SOURCE_KINDS: RecordKind[] = ['Task', 'Stage', 'Settlement', 'Member']
/** The records that decide what awaits a review or an answer, and whose. */
const PENDING_SOURCE_KINDS: RecordKind[] = ['Document', 'Query', 'Stage', 'Settlement', 'Member']

const loadScope = async (
  { userId, getNow }: UserContext,
  transaction: Transaction,
  ref: RecordRef,
  selectSettlement: typeof findSettlement,
  formerRole?: Role,
): Promise<SettlementScope | undefined> => {
  // The statements run in order, so the members are read after a lock is granted.
  const [settlement, members] = await Promise.all([
    selectSettlement(transaction, ref),
    selectMembers(transaction, ref),
  ])
  const role = members.find((member) => member.userId === userId)?.role ?? formerRole
  if (!settlement || !role) return undefined

  return { transaction, now: getNow(), changedKinds: new Set(), userId, role, settlement, members }
}

/** Runs `callback`, then updates once whatever derives from the records that it changed. */
const runWrite = async <Result>(
  scope: SettlementScope,
  callback: ScopeCallback<Result>,
): Promise<Result> => {
  const result = await callback(scope)
  const { transaction, settlement, changedKinds, now } = scope
  const hasChanged = (kinds: RecordKind[]): boolean => kinds.some((kind) => changedKinds.has(kind))

  if (hasChanged(ALERT_SOURCE_KINDS)) {
    await syncAlertsAndListEntries(transaction, settlement.id, now)
  }
  if (hasChanged(PENDING_SOURCE_KINDS)) {
    await syncPendingItems(transaction, settlement.id, VERIFIER_ROLES_BY_TYPE)
  }
  if (hasChanged(['Settlement', 'Member'])) await syncBuyerName(transaction, settlement.id)
  return result
}

/** For reading: the scope of the settlement that holds `ref`, if the user can see `ref`. */
export const findScope = (
  context: UserContext,
  transaction: Transaction,
  ref: RecordRef,
): Promise<SettlementScope | undefined> => loadScope(context, transaction, ref, findSettlement)

/** Runs `callback` as the user, or throws RECORD_UNAVAILABLE if they cannot see `ref`. */
export const readSettlement = <Result>(
  context: UserContext,
  ref: RecordRef,
  callback: ScopeCallback<Result>,
): Promise<Result> =>
  context.database.runUserTransaction(context.userId, async (transaction) =>
    callback(requireRecord(await findScope(context, transaction, ref))),
  )

/** Like `writeSettlement`, in the caller's transaction. */
export const writeSettlementInTransaction = async <Result>(
  context: UserContext,
  transaction: Transaction,
  ref: RecordRef,
  callback: ScopeCallback<Result>,
): Promise<Result> =>
  runWrite(requireRecord(await loadScope(context, transaction, ref, lockSettlement)), callback)

/**
 * Like `writeSettlementInTransaction`, also for a former member, who has their last role. It does
 * nothing for anyone else. `transaction` must bypass row-level security.
 */
export const writeSettlementIfEverMember = async (
  context: UserContext,
  transaction: Transaction,
  ref: RecordRef,
  callback: ScopeCallback<void>,
): Promise<void> => {
  const lastRole = await findLastRole(transaction, ref, context.userId)
  const scope = lastRole && (await loadScope(context, transaction, ref, lockSettlement, lastRole))
  if (scope) await runWrite(scope, callback)
}

/** Like `readSettlement`, under the settlement's write lock. It keeps the alerts in sync. */
export const writeSettlement = async <Result>(
  context: UserContext,
  ref: RecordRef,
  callback: ScopeCallback<Result>,
): Promise<Result> => {
  const { database, userId } = context
  // A missing record takes the same path as a hidden one.
  const lockKey = (await findSettlementId(database.system, ref)) ?? ref.id
  return database.runUserTransaction(
    userId,
    (transaction) => writeSettlementInTransaction(context, transaction, ref, callback),
    lockKey,
  )
}
