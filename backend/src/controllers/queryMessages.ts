import { randomUUID } from 'node:crypto'

import type { UserContext } from '../context.js'
import { findPropertyQuery } from '../models/propertyQueries.js'
import { findMessage, insertMessage, selectMessages } from '../models/queryMessages.js'
import { presentMessage } from '../presenters/propertyQueries.js'
import { assertWritePermitted } from '../rules/access.js'
import { getQueryPermissions } from '../rules/propertyQueries.js'
import { createPage, type Page, type SequencePageQuery } from '../schemas/pagination.js'
import type { CreateQueryMessageBody, QueryMessage } from '../schemas/propertyQueries.js'
import { recordQueryEvent } from '../services/queryEvents.js'
import { assertMessageLimit } from '../services/recordLimits.js'
import { readSettlement, writeSettlement } from '../services/settlementScope.js'
import { requireRecord } from '../utils/ApiError.js'

export const listQueryMessages = (
  context: UserContext,
  queryId: string,
  pageQuery: SequencePageQuery,
): Promise<Page<QueryMessage>> =>
  readSettlement(context, { kind: 'Query', id: queryId }, async ({ transaction, settlement }) =>
    createPage(
      await selectMessages(transaction, queryId, pageQuery),
      pageQuery.limit,
      ({ sequenceId }) => sequenceId,
      (message) => presentMessage(message, settlement.namesakeIds),
    ),
  )

export const createQueryMessage = (
  context: UserContext,
  queryId: string,
  { id = randomUUID(), body }: CreateQueryMessageBody,
): Promise<QueryMessage> =>
  writeSettlement(context, { kind: 'Query', id: queryId }, async (scope) => {
    const { transaction, userId: authorId, now: createdAt } = scope
    const existingMessage = await findMessage(transaction, queryId, id)
    if (existingMessage) return presentMessage(existingMessage, scope.settlement.namesakeIds)

    const query = requireRecord(await findPropertyQuery(transaction, queryId))
    assertWritePermitted(scope, getQueryPermissions(scope, query).canReply)

    const message = await insertMessage(transaction, { id, queryId, authorId, body, createdAt })
    await assertMessageLimit(scope, queryId)
    await recordQueryEvent(scope, query, 'QueryReplied')
    return presentMessage(message, scope.settlement.namesakeIds)
  })
