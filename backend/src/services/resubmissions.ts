import { randomUUID } from 'node:crypto'

import { differenceInHours } from 'date-fns'

import { RESUBMISSION_HOURS } from '../config/durations.js'
import type { Transaction } from '../database/database.js'
import { findPropertyQuery } from '../models/propertyQueries.js'
import { insertMessage } from '../models/queryMessages.js'
import {
  hasMemberActivity,
  saveMessageBody,
  saveQueryTitle,
  selectOpeningMessage,
} from '../models/resubmissions.js'
import { deleteSettlement, lockSettlement } from '../models/settlements.js'
import { assertPermitted } from '../rules/access.js'
import { ApiError } from '../utils/ApiError.js'
import { recordQueryEvent } from './queryEvents.js'
import { recordEvent } from './recordEvent.js'
import { assertMessageLimit } from './recordLimits.js'
import type { SettlementScope } from './settlementScope.js'

/** Deletes the settlement that an earlier revision of the user's form created, unless it is in use. */
export const deleteSupersededSettlement = async (
  transaction: Transaction,
  id: string,
  userId: string,
): Promise<void> => {
  const settlement = await lockSettlement(transaction, { kind: 'Settlement', id })
  if (settlement?.ownerId !== userId) return

  if (await hasMemberActivity(transaction, id)) throw new ApiError('ALREADY_SAVED')
  await deleteSettlement(transaction, id)
}

/** A `body` that has a reply or is `RESUBMISSION_HOURS` old stays, and the new one follows it. */
export const reviseQuery = async (
  scope: SettlementScope,
  { id: queryId, title, body }: { id: string; title: string; body: string },
): Promise<void> => {
  const { transaction, userId: authorId, now: createdAt } = scope
  const query = await findPropertyQuery(transaction, queryId)
  if (query?.settlementId !== scope.settlement.id) throw new ApiError('RECORD_UNAVAILABLE')
  assertPermitted(query.authorId === authorId)

  const message = await selectOpeningMessage(transaction, queryId)
  if (title === query.title && body === message.body) return

  await saveQueryTitle(transaction, queryId, title)
  await recordEvent(scope, {
    refKind: 'Query',
    refId: queryId,
    type: 'QueryEdited',
    details: { title },
  })
  if (body === message.body) return

  const isRecent = differenceInHours(scope.now, query.createdAt) < RESUBMISSION_HOURS
  if (isRecent && message.id === query.lastMessageId) {
    await saveMessageBody(transaction, { queryId, id: message.id, body })
  } else {
    await insertMessage(transaction, { id: randomUUID(), queryId, authorId, body, createdAt })
    await assertMessageLimit(scope, queryId)
    await recordQueryEvent(scope, { id: queryId, title }, 'QueryReplied')
  }
}
