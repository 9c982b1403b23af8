import type { UserContext } from '../context.js'
import { findUserDeadline } from '../models/deadlines.js'
import { selectEvents } from '../models/events.js'
import { countUnreadNotifications, selectRecordNotifications } from '../models/notifications.js'
import { findSettlementCard } from '../models/settlementList.js'
import { selectSettlementVersions } from '../models/settlementVersions.js'
import { findTask } from '../models/tasks.js'
import { presentUserDeadline } from '../presenters/deadlines.js'
import { presentEvent, presentNotification } from '../presenters/events.js'
import { presentSettlementSummary } from '../presenters/settlements.js'
import { presentTask } from '../presenters/tasks.js'
import { createSinglePage, type Page } from '../schemas/pagination.js'
import {
  MAX_SNAPSHOT_ROW_COUNT,
  type RecordSnapshot,
  type SettlementVersion,
} from '../schemas/sync.js'
import { readSettlement } from '../services/settlementScope.js'
import { requireRecord } from '../utils/ApiError.js'

/** Returns null if `rows` has the extra row that shows that more exist. */
const presentWholeFeed = <Row, Item>(rows: Row[], toItem: (row: Row) => Item): Item[] | null =>
  rows.length > MAX_SNAPSHOT_ROW_COUNT ? null : rows.map(toItem)

export const getRecordSnapshot = (
  context: UserContext,
  settlementId: string,
  refId: string,
): Promise<RecordSnapshot> =>
  readSettlement(context, { kind: 'Settlement', id: settlementId }, async (scope) => {
    const { transaction, userId } = scope
    const feedQuery = { settlementId, refId, limit: MAX_SNAPSHOT_ROW_COUNT }
    const [card, task, deadline, events, notifications, unreadCount] = await Promise.all([
      findSettlementCard(transaction, userId, settlementId),
      findTask(transaction, refId),
      findUserDeadline(transaction, userId, settlementId, refId),
      selectEvents(transaction, feedQuery),
      selectRecordNotifications(transaction, userId, feedQuery),
      countUnreadNotifications(transaction, userId),
    ])

    return {
      card: presentSettlementSummary(requireRecord(card)),
      task: task?.settlementId === settlementId ? presentTask(scope, task) : null,
      deadline: deadline ? presentUserDeadline(deadline) : null,
      involvement: deadline?.involvement ?? null,
      events: presentWholeFeed(events, (event) => presentEvent(event, userId)),
      notifications: presentWholeFeed(notifications, (row) => presentNotification(row, userId)),
      unreadCount,
    }
  })

export const listSettlementVersions = async (
  { database, userId }: UserContext,
  settlementIds: string[],
): Promise<Page<SettlementVersion>> =>
  createSinglePage(await selectSettlementVersions(database.asUser(userId), settlementIds))
