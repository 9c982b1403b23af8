import type { PropertyQuery, QueryMessage } from '@/types/api'

import { createId } from './ids'
import { SETTLEMENT_ID } from './settlements'
import { getTimeInHours } from './times'
import { buyer, toPerson } from './users'

/** `authorId` follows `author`. */
export const buildQueryMessage = ({
  author = toPerson(buyer),
  ...overrides
}: Partial<QueryMessage> & { queryId: string }): QueryMessage => ({
  id: createId(),
  authorId: author.id,
  author,
  body: 'The shed was in the photos. Does it stay?',
  createdAt: getTimeInHours(0),
  ...overrides,
})

/** `authorId` follows `author`. The thread lists `records.queryMessages`, not `lastMessage`. */
export const buildPropertyQuery = ({
  id = createId(),
  author = toPerson(buyer),
  ...overrides
}: Partial<PropertyQuery> = {}): PropertyQuery => ({
  id,
  settlementId: SETTLEMENT_ID,
  title: 'Is the garden shed included?',
  authorId: author.id,
  author,
  resolved: false,
  createdAt: getTimeInHours(0),
  lastMessage: buildQueryMessage({ queryId: id, author }),
  hasUnread: false,
  permissions: { canReply: true, canResolve: true },
  ...overrides,
})
