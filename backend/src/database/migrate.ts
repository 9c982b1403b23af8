import { readdir } from 'node:fs/promises'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

import { runner } from 'node-pg-migrate'
import type pg from 'pg'

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url))
const MIGRATIONS_TABLE = 'migrations'
const UNDEFINED_TABLE_CODE = '42P01'

/** Applies the pending migrations in one transaction, and returns their names. */
export const migrateDatabase = async (databaseUrl: string): Promise<string[]> => {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: MIGRATIONS_TABLE,
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  })
  return migrations.map(({ name }) => name)
}

/** Unlike a dry run, it takes no lock and creates no table. */
export const listPendingMigrations = async (client: pg.Client): Promise<string[]> => {
  const { rows } = await client
    .query<{ name: string }>(`SELECT name FROM ${MIGRATIONS_TABLE}`)
    .catch((error: pg.DatabaseError) => {
      if (error.code !== UNDEFINED_TABLE_CODE) throw error
      return { rows: [] }
    })

  return (await readdir(MIGRATIONS_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => path.parse(fileName).name)
    .filter((name) => !rows.some((row) => row.name === name))
}
