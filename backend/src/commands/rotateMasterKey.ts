import { keyRotationSettingsSchema, readSettings } from '../config/env.js'
import { createDatabase } from '../database/database.js'
import { assertDatabaseReady } from '../database/readiness.js'
import { rotateMasterKey } from '../services/keyRotation.js'
import { getNewestKeyVersion } from '../storage/keyWrapping.js'
import { createLogger } from '../utils/logger.js'
import { runOrExit } from '../utils/runOrExit.js'

const { DATABASE_URL, MASTER_KEYS } = readSettings(keyRotationSettingsSchema)
await runOrExit('Cannot use the database at DATABASE_URL', () =>
  assertDatabaseReady(DATABASE_URL, MASTER_KEYS),
)
const database = createDatabase(DATABASE_URL, { size: 1 }, createLogger())

const keyCount = await rotateMasterKey(database, MASTER_KEYS)
await database.close()

console.log(`File keys moved to master key ${getNewestKeyVersion(MASTER_KEYS)}: ${keyCount}`)
