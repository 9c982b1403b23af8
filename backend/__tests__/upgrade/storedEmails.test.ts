import { migrateDatabase } from '../../src/database/migrate.js'
import { findUserByEmail } from '../../src/models/users.js'
import { removeInvisibleCharacters } from '../../src/utils/invisibleCharacters.js'
import { database, settings } from '../support/testServer.js'
import { restoreRelease } from './storedRelease.js'

const CODE_POINT_COUNT = 0x110000
const INVISIBLE_CHARACTERS = Array.from({ length: CODE_POINT_COUNT }, (_, code) =>
  String.fromCodePoint(code),
).filter((character) => removeInvisibleCharacters(character) === '')

const STORED_EMAILS = [
  '\u200bpasted@example.com',
  '\u200btaken@example.com',
  'taken@example.com',
  ...INVISIBLE_CHARACTERS.map((character, index) => `${character}code${index}@example.com`),
]

beforeAll(async () => {
  await restoreRelease()
  await database.system.execute(
    `INSERT INTO users (email, display_name, password_hash, created_at)
     SELECT email, email, '', now() FROM unnest($1::text[]) AS email`,
    [STORED_EMAILS],
  )
  await migrateDatabase(settings.DATABASE_URL)
})

it('counts every stored account as confirmed, except one whose clean address is taken', async () => {
  const users = await database.system.queryRows(
    'SELECT email FROM users WHERE NOT is_email_confirmed',
  )

  expect(users).toEqual([{ email: '\u200btaken@example.com' }])
})

it('removes every character that a sign-in request loses', async () => {
  const cleanCount = await database.system.execute("SELECT FROM users WHERE email ~ '^code[0-9]+@'")

  expect(cleanCount).toBe(INVISIBLE_CHARACTERS.length)
})

it('removes the invisible characters of a stored address', async () => {
  const user = await findUserByEmail(database.system, 'pasted@example.com')

  expect(user?.displayName).toBe('\u200bpasted@example.com')
})

it('leaves a clean address with the account that had it', async () => {
  const user = await findUserByEmail(database.system, 'taken@example.com')

  expect(user?.displayName).toBe('taken@example.com')
})
