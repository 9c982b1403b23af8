import { databaseSettingsSchema, readSettings } from '../config/env.js'
import { migrateDatabase } from '../database/migrate.js'

const { DATABASE_URL } = readSettings(databaseSettingsSchema)
const migrationNames = await migrateDatabase(DATABASE_URL)

console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`)
