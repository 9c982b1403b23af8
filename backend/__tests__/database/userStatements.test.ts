import type { Database } from '../../src/database/database.js'
import { createAccountWithSettlement } from '../support/populatedSettlement.js'
import { database } from '../support/testServer.js'

const IDENTITY_SQL = `SELECT current_user = 'keyday_app' AS is_app_role, get_current_user_id() AS user_id`
const NO_IDENTITY = { isAppRole: false, userId: null }

let connection: Database

beforeEach(() => {
  connection = database.createSeparatePool({ size: 1 })
})
afterEach(() => connection.close())

it('applies row-level security to a single statement', async () => {
  const user = await createAccountWithSettlement()
  await createAccountWithSettlement()

  const rows = await connection.asUser(user.id).queryRows('SELECT owner_id FROM settlements')

  expect(rows).toEqual([{ ownerId: user.id }])
})

it('leaves no role or user id on the connection', async () => {
  const user = await createAccountWithSettlement()

  await connection.asUser(user.id).execute('SELECT')

  expect(await connection.system.queryRow(IDENTITY_SQL)).toEqual(NO_IDENTITY)
})

it('leaves no role or user id on the connection after a failed statement', async () => {
  const user = await createAccountWithSettlement()

  await expect(connection.asUser(user.id).execute('SELECT FROM sessions')).rejects.toMatchObject({
    code: '42501',
  })

  expect(await connection.system.queryRow(IDENTITY_SQL)).toEqual(NO_IDENTITY)
})
