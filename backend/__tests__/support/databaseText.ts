import { database } from './testServer.js'

/** Every row of every table, as one string to search. */
export const readDatabaseText = async () => {
  const { text } = await database.system.queryRow<{ text: string }>(
    `SELECT string_agg(table_to_xml(tablename::regclass, false, true, '')::text, '') AS text
     FROM pg_tables WHERE schemaname = 'public'`,
  )
  return text
}
