import type { Queryable } from '../../src/database/queryable.js'
import { database } from './testServer.js'

export interface Relation {
  name: string
  isView: boolean
  hasRowSecurity: boolean
  isSecurityInvoker: boolean
  /** The privileges that keyday_app holds on the relation or on any of its columns. */
  privileges: string[]
  insertableColumns: string[]
  /** The columns that keyday_app may update. */
  updatableColumns: string[]
}

/** Every table and view, read from the catalog so that a new one is covered without an edit. */
export const relations = await database.system.queryRows<Relation>(
  `SELECT relname AS name, relkind IN ('v', 'm') AS is_view, relrowsecurity AS has_row_security,
     coalesce(reloptions && '{security_invoker=true, security_invoker=on}', false)
       AS is_security_invoker,
     ARRAY(
       SELECT privilege FROM unnest('{SELECT, INSERT, UPDATE}'::text[]) AS privilege
       WHERE has_any_column_privilege('keyday_app', pg_class.oid, privilege)
       UNION ALL
       SELECT privilege FROM unnest('{DELETE, TRUNCATE}'::text[]) AS privilege
       WHERE has_table_privilege('keyday_app', pg_class.oid, privilege)
     ) AS privileges,
     insertable_columns,
     ARRAY(
       SELECT name FROM unnest(insertable_columns) AS name
       WHERE has_column_privilege('keyday_app', pg_class.oid, name, 'UPDATE')
     ) AS updatable_columns
   FROM pg_class, LATERAL (
     SELECT array_agg(attname::text) AS insertable_columns FROM pg_attribute
     WHERE attrelid = pg_class.oid AND attnum > 0 AND NOT attisdropped
       AND attgenerated = '' AND attidentity = ''
   ) AS columns
   WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm')
   ORDER BY relname`,
)

export const tables = relations.filter(({ isView }) => !isView)

/** The rows of each relation as sorted JSON text, selected with no WHERE clause. */
const selectAllRows = async (client: Queryable, selectedRelations: Relation[]) => {
  const rowsByRelation: Record<string, string[]> = {}
  for (const { name } of selectedRelations) {
    const rows = await client.queryRows<{ json: string }>(
      `SELECT to_jsonb(relation)::text AS json FROM ${name} AS relation ORDER BY 1`,
    )
    rowsByRelation[name] = rows.map(({ json }) => json)
  }
  return rowsByRelation
}

/** All that row-level security lets `user` read. */
export const selectVisibleRows = (user: { id: string }) =>
  database.runUserTransaction(user.id, (transaction) =>
    selectAllRows(
      transaction,
      relations.filter(({ privileges }) => privileges.includes('SELECT')),
    ),
  )

/** Leaves out rate_limits, which counts refused requests. */
export const selectStoredRows = () =>
  selectAllRows(
    database.system,
    tables.filter(({ name }) => name !== 'rate_limits'),
  )

/** Every row of every table, as one string to search. */
export const readDatabaseText = async () =>
  Object.values(await selectAllRows(database.system, tables)).join()
