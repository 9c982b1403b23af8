import type { UserContext } from '../context.js'
import { countPendingItems, selectPendingItems } from '../models/pendingItems.js'
import { presentPerson } from '../presenters/people.js'
import { createPage, encodeTimeCursor } from '../schemas/pagination.js'
import type { PendingItemListQuery, PendingItemPage } from '../schemas/pendingItems.js'

export const listPendingItems = async (
  { database, userId }: UserContext,
  query: PendingItemListQuery,
): Promise<PendingItemPage> => {
  const [rows, totalCount] = await database.runUserTransaction(userId, (transaction) =>
    Promise.all([
      selectPendingItems(transaction, userId, query),
      countPendingItems(transaction, userId, query.kind),
    ]),
  )
  const page = createPage(
    rows,
    query.limit,
    ({ waitingSince, id }) => encodeTimeCursor(waitingSince, id),
    (row) => ({ author: presentPerson(row.authorId, row.authorName, row.namesakeIds), ...row }),
  )
  return { totalCount, ...page }
}
