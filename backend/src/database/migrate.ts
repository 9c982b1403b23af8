import { fileURLToPath } from 'node:url'

import { runner } from 'node-pg-migrate'

/** Applies the pending migrations in one transaction, and returns their names. */
export const migrateDatabase = async (databaseUrl: string): Promise<string[]> => {
  const migrations = await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  })
  return migrations.map(({ name }) => name)
}
