import {
  MAX_COMMENTS_PER_AUTHOR,
  MAX_MESSAGES_PER_AUTHOR,
  MAX_OPEN_INVITE_COUNT,
  MAX_OPEN_TASK_COUNT,
  MAX_QUERIES_PER_AUTHOR,
  MAX_SETTLEMENTS_PER_USER,
} from '../config/limits.js'
import { selectOpenInvites } from '../models/invites.js'
import {
  countActiveMemberships,
  countAuthorComments,
  countAuthorMessages,
  countAuthorQueries,
} from '../models/recordCounts.js'
import { countOpenTasks } from '../models/tasks.js'
import type { ErrorCode } from '../schemas/errors.js'
import { ApiError } from '../utils/ApiError.js'
import type { SettlementScope } from './settlementScope.js'

// Each check follows its insert, which a refusal rolls back. A repeated request inserts nothing,
// so it succeeds at the limit too.

const assertWithinLimit = (recordCount: number, limit: number, code: ErrorCode): void => {
  if (recordCount > limit)
    throw new ApiError(code, { values: { limit: limit.toLocaleString('en') } })
}

/** The caller must hold the account's lock. */
export const assertSettlementLimit = async (scope: SettlementScope): Promise<void> => {
  const settlementCount = await countActiveMemberships(scope.transaction, scope.userId)
  assertWithinLimit(settlementCount, MAX_SETTLEMENTS_PER_USER, 'SETTLEMENT_LIMIT_REACHED')
}

export const assertInviteLimit = async (scope: SettlementScope): Promise<void> => {
  const invites = await selectOpenInvites(scope.transaction, scope.settlement.id, scope.now)
  assertWithinLimit(invites.length, MAX_OPEN_INVITE_COUNT, 'INVITE_LIMIT_REACHED')
}

/** Counts the caller's queries alone, so that no member can use up another's. */
export const assertQueryLimit = async (scope: SettlementScope): Promise<void> => {
  const queryCount = await countAuthorQueries(scope.transaction, scope.settlement.id, scope.userId)
  assertWithinLimit(queryCount, MAX_QUERIES_PER_AUTHOR, 'QUERY_LIMIT_REACHED')
}

export const assertMessageLimit = async (
  scope: SettlementScope,
  queryId: string,
): Promise<void> => {
  const messageCount = await countAuthorMessages(scope.transaction, queryId, scope.userId)
  assertWithinLimit(messageCount, MAX_MESSAGES_PER_AUTHOR, 'MESSAGE_LIMIT_REACHED')
}

export const assertCommentLimit = async (scope: SettlementScope, taskId: string): Promise<void> => {
  const commentCount = await countAuthorComments(scope.transaction, taskId, scope.userId)
  assertWithinLimit(commentCount, MAX_COMMENTS_PER_AUTHOR, 'COMMENT_LIMIT_REACHED')
}

/**
 * Unlike the other checks, it precedes the write that opens `newTaskCount` tasks. It counts the
 * tasks that the user can see, so that the refusal reveals no private one.
 */
export const assertTaskCapacity = async (
  scope: SettlementScope,
  newTaskCount = 1,
): Promise<void> => {
  const taskCount = await countOpenTasks(scope.transaction, scope.settlement.id)
  assertWithinLimit(taskCount + newTaskCount, MAX_OPEN_TASK_COUNT, 'TASK_LIMIT_REACHED')
}
