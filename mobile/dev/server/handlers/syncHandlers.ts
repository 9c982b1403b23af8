import type { Handlers } from '../types'
import { listDeadlines } from './deadlineHandlers'
import { countUnreadNotifications } from './feedHandlers'
import { getOwnSettlement, listOwnSettlements, toSinglePage } from './lookups'
import { toSummary } from './settlementHandlers'

export const syncHandlers = {
  getRecordSnapshot: ({ params: { id, refId } }, context) => {
    const { tasks, activity, notifications } = context.records
    const [ownDeadline, otherDeadline] = (['Responsible', 'Waiting'] as const).map((involvement) =>
      listDeadlines(context, involvement).find((deadline) => deadline.id === refId),
    )

    return {
      card: toSummary(context, getOwnSettlement(context, id)),
      task: tasks.find((task) => task.id === refId) ?? null,
      deadline: ownDeadline ?? otherDeadline ?? null,
      involvement: (ownDeadline && 'Responsible') ?? (otherDeadline && 'Waiting') ?? null,
      events: activity.filter((event) => event.refId === refId),
      notifications: notifications.filter((notification) => notification.refId === refId),
      unreadCount: countUnreadNotifications(context.records),
    }
  },
  /** A version is the JSON of the settlement and its tasks, documents and queries. */
  listSettlementVersions: ({ query }, context) => {
    const { tasks, documents, propertyQueries } = context.records
    const rows = [...tasks, ...documents, ...propertyQueries]

    return toSinglePage(
      listOwnSettlements(context)
        .filter(({ id }) => query.ids.split(',').includes(id))
        .map((settlement) => ({
          id: settlement.id,
          version: JSON.stringify([
            settlement,
            rows.filter((row) => row.settlementId === settlement.id),
          ]),
        })),
    )
  },
} satisfies Partial<Handlers>
