import type { PropertyQueryRow } from '../models/propertyQueries.js'
import type { MessageRow } from '../models/queryMessages.js'
import type { Access } from '../rules/access.js'
import { getQueryPermissions } from '../rules/propertyQueries.js'
import type { PropertyQuery, QueryMessage } from '../schemas/propertyQueries.js'
import { presentPerson } from './people.js'

export const presentMessage = (
  message: Omit<MessageRow, 'sequenceId'>,
  namesakeIds: string[],
): QueryMessage => ({
  author: presentPerson(message.authorId, message.authorName, namesakeIds),
  ...message,
})

export const presentPropertyQuery = (access: Access, query: PropertyQueryRow): PropertyQuery => ({
  author: presentPerson(query.authorId, query.authorName, access.settlement.namesakeIds),
  lastMessage: presentMessage(
    {
      id: query.lastMessageId,
      queryId: query.id,
      authorId: query.lastMessageAuthorId,
      authorName: query.lastMessageAuthorName,
      body: query.lastMessageBody,
      createdAt: query.lastMessageAt,
    },
    access.settlement.namesakeIds,
  ),
  permissions: getQueryPermissions(access, query),
  ...query,
})
