import { randomUUID } from 'node:crypto'

import type { UserContext } from '../context.js'
import {
  findPropertyQuery,
  insertPropertyQuery,
  savePropertyQueryResolved,
  selectPropertyQueries,
} from '../models/propertyQueries.js'
import { insertMessage } from '../models/queryMessages.js'
import { presentPropertyQuery } from '../presenters/propertyQueries.js'
import { assertWritePermitted } from '../rules/access.js'
import { getSettlementPermissions } from '../rules/settlements.js'
import { createPage, encodeTimeCursor, type Page } from '../schemas/pagination.js'
import type {
  CreatePropertyQueryBody,
  PropertyQuery,
  PropertyQueryListQuery,
} from '../schemas/propertyQueries.js'
import { claimRevision } from '../services/idempotency.js'
import { recordQueryEvent } from '../services/queryEvents.js'
import { assertQueryLimit } from '../services/recordLimits.js'
import { reviseQuery } from '../services/resubmissions.js'
import {
  readSettlement,
  writeSettlement,
  type SettlementScope,
} from '../services/settlementScope.js'
import { ApiError } from '../utils/ApiError.js'

const loadPropertyQuery = async (scope: SettlementScope, id: string): Promise<PropertyQuery> => {
  const query = await findPropertyQuery(scope.transaction, id)
  if (query?.settlementId !== scope.settlement.id) throw new ApiError('RECORD_UNAVAILABLE')
  return presentPropertyQuery(scope, query)
}

export const listPropertyQueries = (
  context: UserContext,
  listQuery: PropertyQueryListQuery,
): Promise<Page<PropertyQuery>> =>
  readSettlement(context, { kind: 'Settlement', id: listQuery.settlementId }, async (scope) =>
    createPage(
      await selectPropertyQueries(scope.transaction, listQuery),
      listQuery.limit,
      ({ lastMessageAt, id }) => encodeTimeCursor(lastMessageAt, id),
      (query) => presentPropertyQuery(scope, query),
    ),
  )

export const getPropertyQuery = (context: UserContext, id: string): Promise<PropertyQuery> =>
  readSettlement(context, { kind: 'Query', id }, (scope) => loadPropertyQuery(scope, id))

export const createPropertyQuery = (
  context: UserContext,
  { id = randomUUID(), revision, settlementId, title, body }: CreatePropertyQueryBody,
): Promise<PropertyQuery> =>
  writeSettlement(context, { kind: 'Settlement', id: settlementId }, async (scope) => {
    assertWritePermitted(scope, getSettlementPermissions(scope).canOpenQuery)
    const authorship = { authorId: scope.userId, createdAt: scope.now }
    const isRevised = await claimRevision(scope, id, revision)

    if (await insertPropertyQuery(scope.transaction, { id, settlementId, title, ...authorship })) {
      await assertQueryLimit(scope)
      await insertMessage(scope.transaction, { id: randomUUID(), queryId: id, body, ...authorship })
      await recordQueryEvent(scope, { id, title }, 'QueryOpened')
    } else if (isRevised) {
      await reviseQuery(scope, { id, title, body })
    }
    return loadPropertyQuery(scope, id)
  })

export const setPropertyQueryResolved = (
  context: UserContext,
  id: string,
  resolved: boolean,
): Promise<PropertyQuery> =>
  writeSettlement(context, { kind: 'Query', id }, async (scope) => {
    const query = await loadPropertyQuery(scope, id)
    assertWritePermitted(scope, query.permissions.canResolve)

    if (query.resolved !== resolved) {
      await savePropertyQueryResolved(scope.transaction, id, resolved)
      await recordQueryEvent(scope, query, resolved ? 'QueryResolved' : 'QueryReopened')
    }
    return { ...query, resolved }
  })
