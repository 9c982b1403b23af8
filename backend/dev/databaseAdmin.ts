import pg from 'pg'

import { CONNECTION_OPTIONS } from '../src/database/connectionOptions.js'

const getDatabaseName = (databaseUrl: string): string =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1))

/** The address of another database on the server of `databaseUrl`. */
export const getSiblingDatabaseUrl = (databaseUrl: string, databaseName: string): string =>
  Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href

/** Runs `sql` in the server's maintenance database, and returns the row count. */
const runAdminSql = async (databaseUrl: string, sql: string): Promise<number> => {
  const client = new pg.Client({
    connectionString: getSiblingDatabaseUrl(databaseUrl, 'postgres'),
    ...CONNECTION_OPTIONS,
  })
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Start it, and set ` +
        'DATABASE_URL in the environment or backend/.env to a login that may create databases and roles.',
    )
  })

  try {
    return (await client.query(sql)).rowCount ?? 0
  } finally {
    await client.end()
  }
}

export const createDatabaseIfMissing = async (databaseUrl: string): Promise<void> => {
  if (!URL.canParse(databaseUrl)) {
    throw new Error('DATABASE_URL must be a valid URL, with its password percent-encoded')
  }
  const name = getDatabaseName(databaseUrl)
  if (!name) throw new Error('DATABASE_URL must end in a database name, such as /keyday')

  const findSql = `SELECT FROM pg_database WHERE datname = ${pg.escapeLiteral(name)}`
  if ((await runAdminSql(databaseUrl, findSql)) > 0) return

  await runAdminSql(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  )
}

export const dropDatabase = async (databaseUrl: string): Promise<void> => {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl))
  await runAdminSql(databaseUrl, `DROP DATABASE IF EXISTS ${name}`)
}
