import { readSettings } from '../src/config/env.js'
import { migrateDatabase } from '../src/database/migrate.js'
import { runOrExit } from '../src/utils/runOrExit.js'
import { createDatabaseIfMissing } from './databaseAdmin.js'
import { devSettingsSchema } from './devSettings.js'

// `npm run dev` runs this file first, because `tsx watch` stays running after its program exits.

export const settings = readSettings(devSettingsSchema)
await runOrExit('Cannot start', () => createDatabaseIfMissing(settings.DATABASE_URL))
await migrateDatabase(settings.DATABASE_URL)
