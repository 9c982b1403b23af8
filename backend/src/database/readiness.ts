import pg from 'pg'

import { unwrapFileKey, type MasterKeys, type WrappedKey } from '../storage/keyWrapping.js'
import { CONNECTION_OPTIONS } from './connectionOptions.js'
import { listPendingMigrations } from './migrate.js'

const assertMigrated = async (client: pg.Client): Promise<void> => {
  const [pendingName] = await listPendingMigrations(client)
  if (pendingName) throw new Error(`migration ${pendingName} is pending. Run "npm run migrate".`)
}

/** Unwraps one file key of each version, which detects a wrong master key as well as a missing one. */
const assertKeysAvailable = async (client: pg.Client, masterKeys: MasterKeys): Promise<void> => {
  const { rows } = await client.query<WrappedKey>(
    `SELECT DISTINCT ON (master_key_version)
       master_key_version AS "masterKeyVersion", wrapped_key AS "wrappedKey"
     FROM document_versions`,
  )
  for (const row of rows) {
    try {
      unwrapFileKey(masterKeys, row)
    } catch (cause) {
      throw new Error(
        `its files need key version ${row.masterKeyVersion}, which is missing or wrong in MASTER_KEYS`,
        { cause },
      )
    }
  }
}

/** A dump holds no roles, so a restore can lose keyday_app or its privileges. */
const assertAppRoleUsable = async (client: pg.Client): Promise<void> => {
  await client
    .query('SET ROLE keyday_app; SELECT FROM settlements LIMIT 0')
    .catch((cause: Error) => {
      throw new Error(`${cause.message}. See "Restore" in docs/deployment.md.`, { cause })
    })
}

/** Throws for a database on which the health check would pass while requests fail. */
export const assertDatabaseReady = async (
  connectionString: string,
  masterKeys: MasterKeys,
): Promise<void> => {
  const client = new pg.Client({ connectionString, ...CONNECTION_OPTIONS })
  await client.connect()
  try {
    await assertMigrated(client)
    await assertKeysAvailable(client, masterKeys)
    await assertAppRoleUsable(client)
  } finally {
    await client.end()
  }
}
