import { randomBytes } from 'node:crypto'
import { readFile } from 'node:fs/promises'

import { dropDatabase, getSiblingDatabaseUrl } from '../../dev/databaseAdmin.js'
import { migrateDatabase } from '../../src/database/migrate.js'
import { database, settings } from '../support/testServer.js'

/** Replaces `keyday` as the name of the role and of its database. */
const name = `keyday_test_${randomBytes(6).toString('hex')}`
const databaseUrl = getSiblingDatabaseUrl(settings.DATABASE_URL, name)

/** The statements of the manual's Install section. The test server has created keyday_app. */
const readInstallStatements = async () => {
  const manual = await readFile(new URL('../../../docs/deployment.md', import.meta.url), 'utf8')
  return /## Install.*?```sql\n(.*?)\n```/s
    .exec(manual)![1]!
    .split('\n')
    .filter((statement) => !statement.startsWith('CREATE ROLE keyday_app'))
    .map((statement) => statement.replace(/\bkeyday\b/g, name))
}

afterEach(async () => {
  await dropDatabase(databaseUrl)
  await database.system.execute(`DROP ROLE IF EXISTS ${name}`)
})

it('migrates a database that the tests’ administrator created as the manual says', async () => {
  for (const statement of await readInstallStatements()) await database.system.execute(statement)
  const login = { username: name, password: 'choose-a-password' }

  const migrationNames = await migrateDatabase(Object.assign(new URL(databaseUrl), login).href)

  expect(migrationNames).toContain('0001_accounts')
})
