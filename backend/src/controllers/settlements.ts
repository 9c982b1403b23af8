import { randomUUID } from 'node:crypto'

import type { UserContext } from '../context.js'
import { insertMembership } from '../models/memberships.js'
import { selectSettlementList } from '../models/settlementList.js'
import { insertSettlement, isKnownTimeZone, type SettlementRow } from '../models/settlements.js'
import { insertStages } from '../models/stages.js'
import { presentSettlementSummary } from '../presenters/settlements.js'
import { assertPermitted, assertWritePermitted, isOwner } from '../rules/access.js'
import { resolveEdit } from '../rules/edits.js'
import { canUpdateSettlement, getSettlementPermissions } from '../rules/settlements.js'
import { STAGE_RULES } from '../rules/stages.js'
import { createPage, encodeTimeCursor, type Page } from '../schemas/pagination.js'
import type {
  CreateSettlementBody,
  Settlement,
  SettlementListQuery,
  SettlementSummary,
  UpdateSettlementBody,
} from '../schemas/settlements.js'
import { lockAccount } from '../services/accountChecks.js'
import { claimRevision } from '../services/idempotency.js'
import { recordSettlementEvent } from '../services/recordEvent.js'
import { assertSettlementLimit } from '../services/recordLimits.js'
import { deleteSupersededSettlement } from '../services/resubmissions.js'
import { changeSettlement, loadSettlement } from '../services/settlementChanges.js'
import {
  readSettlement,
  writeSettlement,
  writeSettlementInTransaction,
  type SettlementScope,
} from '../services/settlementScope.js'
import { createInputError } from '../utils/ApiError.js'
import { getZonedDate } from '../utils/zonedTime.js'

export const listSettlements = async (
  { database, userId }: UserContext,
  query: SettlementListQuery,
): Promise<Page<SettlementSummary>> => {
  const rows = await selectSettlementList(database.asUser(userId), userId, query)
  return createPage(
    rows,
    query.limit,
    ({ sortTime, id }) => encodeTimeCursor(sortTime, id),
    presentSettlementSummary,
  )
}

export const getSettlement = (context: UserContext, id: string): Promise<Settlement> =>
  readSettlement(context, { kind: 'Settlement', id }, loadSettlement)

export const createSettlement = async (
  context: UserContext,
  { id = randomUUID(), revision, role, ...fields }: CreateSettlementBody,
): Promise<Settlement> => {
  const { database, userId } = context
  if (!(await isKnownTimeZone(database.system, fields.timeZone))) {
    throw createInputError({ field: 'timeZone', message: 'must be a known IANA time zone' })
  }

  const createdSettlement = await database.runSystemTransaction(async (transaction) => {
    const now = context.getNow()
    await lockAccount(transaction, userId)
    if (await claimRevision({ transaction, userId, now }, id, revision)) {
      await deleteSupersededSettlement(transaction, id, userId)
    }

    const settlement = { ...fields, id, ownerId: userId, createdAt: now }
    if (!(await insertSettlement(transaction, settlement))) return undefined

    await insertMembership(transaction, id, { userId, role, joinedAt: now })
    await insertStages(transaction, id, STAGE_RULES)

    const ref = { kind: 'Settlement', id } as const
    return writeSettlementInTransaction(context, transaction, ref, async (scope) => {
      await assertSettlementLimit(scope)
      await recordSettlementEvent(scope, { type: 'SettlementCreated' })
      return loadSettlement(scope)
    })
  })
  return createdSettlement ?? getSettlement(context, id)
}

type SettlementFields = Partial<Pick<SettlementRow, keyof UpdateSettlementBody>>

const assertNotInFuture = ({ now, settlement }: SettlementScope, settledDate: string): void => {
  if (settledDate > getZonedDate(now, settlement.timeZone)) {
    throw createInputError({ field: 'settledDate', message: 'must not be in the future' })
  }
}

export const updateSettlement = (
  context: UserContext,
  id: string,
  body: UpdateSettlementBody,
): Promise<Settlement> =>
  writeSettlement(context, { kind: 'Settlement', id }, async (scope) => {
    assertWritePermitted(scope, canUpdateSettlement(scope, body))
    const { changes, hasChanges } = resolveEdit<SettlementFields>(scope.settlement, body)
    if (!hasChanges) return loadSettlement(scope)

    const { settledDate, ...propertyChanges } = changes
    if (settledDate) {
      assertNotInFuture(scope, settledDate)
      await recordSettlementEvent(scope, {
        type: 'SettledDateCorrected',
        details: {
          dueChange: { unit: 'date', from: scope.settlement.settledDate, to: settledDate },
        },
        notify: { kind: 'Critical' },
      })
    }
    if (Object.keys(propertyChanges).length > 0) {
      await recordSettlementEvent(scope, { type: 'SettlementEdited' })
    }
    return loadSettlement(await changeSettlement(scope, changes))
  })

export const cancelSettlement = (
  context: UserContext,
  id: string,
  reason: string,
): Promise<Settlement> =>
  writeSettlement(context, { kind: 'Settlement', id }, async (scope) => {
    const isRepeated = isOwner(scope) && scope.settlement.status === 'Cancelled'
    if (isRepeated) return loadSettlement(scope)
    assertPermitted(getSettlementPermissions(scope).canCancel)

    await recordSettlementEvent(scope, {
      type: 'SettlementCancelled',
      details: { note: reason },
      notify: { kind: 'Critical' },
    })
    const changes = {
      status: 'Cancelled',
      cancellationReason: reason,
      closedAt: scope.now,
    } as const
    return loadSettlement(await changeSettlement(scope, changes))
  })

export const reactivateSettlement = (context: UserContext, id: string): Promise<Settlement> =>
  writeSettlement(context, { kind: 'Settlement', id }, async (scope) => {
    const isRepeated = isOwner(scope) && scope.settlement.status === 'Active'
    if (isRepeated) return loadSettlement(scope)
    assertPermitted(getSettlementPermissions(scope).canReactivate)

    await recordSettlementEvent(scope, {
      type: 'SettlementReactivated',
      notify: { kind: 'Critical' },
    })
    const changes = { status: 'Active', cancellationReason: null, closedAt: null } as const
    return loadSettlement(await changeSettlement(scope, changes))
  })
