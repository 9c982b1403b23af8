import { migrateDatabase } from '../../src/database/migrate.js'
import { findUserByEmail } from '../../src/models/users.js'
import { database, settings } from '../support/testServer.js'
import { restoreRelease } from './storedRelease.js'

const STORED_EMAILS = ['\u200bpasted@example.com', '\u200btaken@example.com', 'taken@example.com']

beforeAll(async () => {
  await restoreRelease()
  await database.system.execute(
    `INSERT INTO users (email, display_name, password_hash, created_at)
     SELECT email, email, '', now() FROM unnest($1::text[]) AS email`,
    [STORED_EMAILS],
  )
  await migrateDatabase(settings.DATABASE_URL)
})

it('counts every stored account as confirmed', async () => {
  expect(await database.system.execute('SELECT FROM users WHERE NOT is_email_confirmed')).toBe(0)
})

it('removes the invisible characters of a stored address', async () => {
  const user = await findUserByEmail(database.system, 'pasted@example.com')

  expect(user?.displayName).toBe('\u200bpasted@example.com')
})

it('leaves a clean address with the account that had it', async () => {
  const user = await findUserByEmail(database.system, 'taken@example.com')

  expect(user?.displayName).toBe('taken@example.com')
})
