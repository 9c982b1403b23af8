import type { PropertyQueryRow } from '../models/propertyQueries.js'
import { selectMessageAuthorIds } from '../models/queryMessages.js'
import { getMemberIds } from '../rules/access.js'
import { recordEvent } from './recordEvent.js'
import type { SettlementScope } from './settlementScope.js'

/** Opening a query notifies every member. Later events notify the Buyer and those who wrote in it. */
export const recordQueryEvent = async (
  scope: SettlementScope,
  { id, title }: Pick<PropertyQueryRow, 'id' | 'title'>,
  type: 'QueryOpened' | 'QueryReplied' | 'QueryResolved' | 'QueryReopened',
): Promise<void> => {
  const recipientIds =
    type === 'QueryOpened'
      ? getMemberIds(scope)
      : [
          ...getMemberIds(scope, ['Buyer']),
          ...(await selectMessageAuthorIds(scope.transaction, id)),
        ]

  await recordEvent(scope, {
    refKind: 'Query',
    refId: id,
    type,
    details: { title },
    notify: { kind: 'Query', recipientIds },
  })
}
