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
  buyerName: string | null
  houseNumber: string | null
  hasBlockedStage: boolean
  role: Role
  currentStage: Pick<StageRow, 'order' | 'key' | 'status'> | null
  unreadCount: number
}

export type SettlementListRow = SettlementRow & CardColumns & (DeadlineRow | { deadlineId: null })

const SEARCH_TEXT = `search_text || ' ' || buyer_search_text`

/** `$1` is the user's id. `entriesSql` selects rows of `settlement_list_entries`. */
const getCardsSql = (entriesSql: string): string =>
  `SELECT ${SETTLEMENT_COLUMNS}, ${DEADLINE_COLUMNS}, sort_time, buyer_name, house_number,
    ${SEARCH_TEXT} AS search_text,
    EXISTS (
      SELECT FROM stages WHERE settlement_id = settlements.id AND status = 'Blocked' OFFSET 0
    ) AS has_blocked_stage,
    (SELECT role FROM current_memberships WHERE settlement_id = settlements.id),
    (
      SELECT json_build_object('order', stage_order, 'key', key, 'status', status) FROM stages
      WHERE settlement_id = settlements.id AND status <> 'Complete' ORDER BY stage_order LIMIT 1
    ) AS current_stage,
    (
      SELECT count(*)::int FROM ${COUNTED_NOTIFICATIONS} AND settlement_id = settlements.id
    ) AS unread_count
  FROM ${entriesSql} AS entries
  JOIN settlements ON settlements.id = entries.settlement_id
  LEFT JOIN get_deadline(next_deadline_id, next_deadline_kind) AS deadlines ON true
  LEFT JOIN LATERAL (
    SELECT due_at, last_working_day_alert_at FROM deadline_alerts
    WHERE (deadline_id, deadline_kind, recipient_id) = (next_deadline_id, next_deadline_kind, $1)
    LIMIT 1
  ) AS alerts ON true`

const SELECT_CARDS = getCardsSql('settlement_list_entries')

/** `$2` and `$3` are the cursor's time and id. */
const LISTS = {
  Active: {
    filter: 'NOT is_closed',
    afterCursor: '(sort_time, entries.settlement_id) > ($2, $3)',
    order: 'sort_time, entries.settlement_id',
    getBound: getLowerBound,
  },
  Closed: {
    filter: 'is_closed',
    afterCursor: '(sort_time, entries.settlement_id) < ($2, $3)',
    order: 'sort_time DESC, entries.settlement_id DESC',
    getBound: getUpperBound,
  },
}

/** 0 for a settlement whose house number is one of the search terms `$5`, and otherwise 1. */
const SEARCH_RANK = 'CASE WHEN house_number = ANY ($5) THEN 0 ELSE 1 END'

/** Only the matches of one page get the columns of a card. `$6` holds the terms as patterns. */
const getSearchSql = (status: SettlementListQuery['status']): string => {
  const { filter, afterCursor, order } = LISTS[status]
  return `${getCardsSql(`(
      SELECT entries.*, ${SEARCH_RANK} AS rank
      FROM settlement_list_entries AS entries JOIN settlements ON id = settlement_id
      WHERE user_id = $1 AND ${filter} AND ${SEARCH_TEXT} LIKE ALL ($6)
        AND (${SEARCH_RANK}, ${afterCursor})
          > (coalesce((SELECT ${SEARCH_RANK} FROM settlements WHERE id = $3), 0), false)
      ORDER BY rank, ${order} LIMIT $4
    )`)}
    ORDER BY rank, ${order}`
}

export const selectSettlementList = (
  client: Queryable,
  userId: string,
  { status, search, cursor, limit }: SettlementListQuery,
): Promise<SettlementListRow[]> => {
  const { filter, afterCursor, order, getBound } = LISTS[status]
  const values = [userId, ...getBound(cursor), limit + 1]
  const terms = toSearchTerms(search)

  return terms.length > 0
    ? client.queryRows(getSearchSql(status), [...values, terms, terms.map((term) => `%${term}%`)])
    : client.queryRows(
        `${SELECT_CARDS} WHERE user_id = $1 AND ${filter} AND ${afterCursor}
         ORDER BY ${order} LIMIT $4`,
        values,
      )
}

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
