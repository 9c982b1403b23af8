import type { PropertyQueryRow } from '../models/propertyQueries.js'
import type { PropertyQuery } from '../schemas/propertyQueries.js'
import { isOwner, isWritable, type Access } from './access.js'

/** The Buyer and the asker resolve a query. The owner does once neither is a member. */
const isResolver = (access: Access, { authorId }: PropertyQueryRow): boolean => {
  const resolvers = access.members.filter(
    ({ role, userId }) => role === 'Buyer' || userId === authorId,
  )
  if (resolvers.length === 0) return isOwner(access)
  return resolvers.some(({ userId }) => userId === access.userId)
}

/** A resolved query still takes replies, so that one typed meanwhile is not lost. */
export const getQueryPermissions = (
  access: Access,
  query: PropertyQueryRow,
): PropertyQuery['permissions'] => ({
  canReply: isWritable(access),
  canResolve: isWritable(access) && isResolver(access, query),
})
