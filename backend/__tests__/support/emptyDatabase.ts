import { randomBytes } from 'node:crypto'

import {
  createDatabaseIfMissing,
  dropDatabase,
  getSiblingDatabaseUrl,
} from '../../dev/databaseAdmin.js'
import { databaseSettingsSchema, readSettings } from '../../src/config/env.js'

const databaseUrls: string[] = []

/** Returns the URL of a new database without migrations. */
export const createEmptyDatabase = async () => {
  const databaseUrl = getSiblingDatabaseUrl(
    readSettings(databaseSettingsSchema).DATABASE_URL,
    `keyday_test_${randomBytes(6).toString('hex')}`,
  )
  await createDatabaseIfMissing(databaseUrl)
  databaseUrls.push(databaseUrl)
  return databaseUrl
}

afterAll(() => Promise.all(databaseUrls.map(dropDatabase)))
