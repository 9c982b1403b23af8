import type { PropertyQueryRow } from '../models/propertyQueries.js'
import type { PropertyQuery } from '../schemas/propertyQueries.js'
import { isWritable, type Access } from './access.js'

/** A resolved query still takes replies, so that one typed meanwhile is not lost. */
export const getQueryPermissions = (
  access: Access,
  query: PropertyQueryRow,
): PropertyQuery['permissions'] => ({
  canReply: isWritable(access),
  canResolve: isWritable(access) && (access.role === 'Buyer' || query.authorId === access.userId),
})
