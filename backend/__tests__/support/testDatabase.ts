import { randomBytes } from 'node:crypto'

import { createDatabaseIfMissing, getSiblingDatabaseUrl } from '../../dev/databaseAdmin.js'
import { databaseSettingsSchema, readSettings } from '../../src/config/env.js'

/** Returns the URL of a new database without migrations. The caller drops it. */
export const createTestDatabase = async () => {
  const databaseUrl = getSiblingDatabaseUrl(
    readSettings(databaseSettingsSchema).DATABASE_URL,
    `keyday_test_${randomBytes(6).toString('hex')}`,
  )
  await createDatabaseIfMissing(databaseUrl)
  return databaseUrl
}
