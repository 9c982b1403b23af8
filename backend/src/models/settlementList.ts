import type { Queryable } from '../database/queryable.js'
import type { Role } from '../schemas/common.js'
import type { SettlementListQuery } from '../schemas/settlements.js'
import { toSearchTerms } from '../utils/addressSearch.js'
import { getLowerBound, getUpperBound } from './cursors.js'
import { DEADLINE_COLUMNS, type DeadlineRow } from './deadlines.js'
import { COUNTED_NOTIFICATIONS } from './notifications.js'
import { SETTLEMENT_COLUMNS, type SettlementRow } from './settlements.js'
import type { StageRow } from './stages.js'

interface CardColumns {
  sortTime: Date
  searchText: string
  role: Role
  currentStage: Pick<StageRow, 'order' | 'key' | 'status'> | null
  unreadCount: number
}

export type SettlementListRow = SettlementRow & CardColumns & (DeadlineRow | { deadlineId: null })

/** `$1` is the user's id. */
const SELECT_CARDS = `SELECT ${SETTLEMENT_COLUMNS}, ${DEADLINE_COLUMNS}, sort_time, search_text,
    (SELECT role FROM current_memberships WHERE settlement_id = settlements.id),
    (
      SELECT json_build_object('order', stage_order, 'key', key, 'status', status) FROM stages
      WHERE settlement_id = settlements.id AND status <> 'Complete' ORDER BY stage_order LIMIT 1
    ) AS current_stage,
    (
      SELECT count(*)::int FROM ${COUNTED_NOTIFICATIONS} AND settlement_id = settlements.id
    ) AS unread_count
  FROM settlement_list_entries AS entries
  JOIN settlements ON settlements.id = entries.settlement_id
  LEFT JOIN get_deadline(next_deadline_id, next_deadline_kind) AS deadlines ON true`

const ACTIVE_PAGE = `NOT is_closed AND (sort_time, entries.settlement_id) > ($4, $5)
  ORDER BY sort_time, entries.settlement_id`
const CLOSED_PAGE = `is_closed AND (sort_time, entries.settlement_id) < ($4, $5)
  ORDER BY sort_time DESC, entries.settlement_id DESC`

export const selectSettlementList = (
  client: Queryable,
  userId: string,
  { status, search, cursor, limit }: SettlementListQuery,
): Promise<SettlementListRow[]> =>
  client.queryRows(
    `${SELECT_CARDS}
     WHERE user_id = $1 AND search_text LIKE ALL ($2)
       AND ${status === 'Active' ? ACTIVE_PAGE : CLOSED_PAGE}
     LIMIT $3`,
    [
      userId,
      toSearchTerms(search).map((term) => `%${term}%`),
      limit + 1,
      ...(status === 'Active' ? getLowerBound(cursor) : getUpperBound(cursor)),
    ],
  )

/** Recomputes the settlement's sort key and next deadline in each member's list. */
export const rebuildSettlementListEntries = async (
  client: Queryable,
  settlementId: string,
): Promise<void> => {
  await client.execute('SELECT rebuild_settlement_list_entries($1)', [settlementId])
}

export const findSettlementCard = (
  client: Queryable,
  userId: string,
  settlementId: string,
): Promise<SettlementListRow | undefined> =>
  client.queryOptionalRow(`${SELECT_CARDS} WHERE user_id = $1 AND entries.settlement_id = $2`, [
    userId,
    settlementId,
  ])
