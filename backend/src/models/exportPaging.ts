import type { Queryable } from '../database/queryable.js'

/** Small enough that wording and serializing a page delays other requests by a few milliseconds. */
export const EXPORT_PAGE_SIZE = 100

export interface ExportRow {
  id: string
  createdAt: Date
}

export interface ExportPageQuery {
  userId: string
  settlementIds: string[]
  /** The last row of the previous page. */
  lastRow?: ExportRow
}

export type ExportSelect<Row> = (client: Queryable, query: ExportPageQuery) => Promise<Row[]>

/**
 * Pages `sql`, oldest first. `sql` selects the records of user `$1` in the settlements `$2`, with
 * the columns `id` and `created_at`.
 */
export const createExportSelect =
  <Row extends ExportRow>(sql: string): ExportSelect<Row> =>
  (client, { userId, settlementIds, lastRow }) =>
    client.queryRows(
      `SELECT * FROM (${sql}) AS records WHERE (created_at, id) > ($3, $4)
       ORDER BY created_at, id LIMIT ${EXPORT_PAGE_SIZE}`,
      [userId, settlementIds, lastRow?.createdAt ?? '-infinity', lastRow?.id],
    )
