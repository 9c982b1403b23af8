import { databaseSettingsSchema, readSettings } from '../config/env.js'
import { migrateDatabase } from '../database/migrate.js'
import { runOrExit } from '../utils/runOrExit.js'

const { DATABASE_URL } = readSettings(databaseSettingsSchema)
const migrationNames = await runOrExit('Cannot migrate the database at DATABASE_URL', () =>
  migrateDatabase(DATABASE_URL),
)

console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`)
