import { addMinutes } from 'date-fns'

import { removeExpiredData } from '../../src/jobs/removeExpiredData.js'
import { createAccount, createEmail, type Account } from '../support/accounts.js'
import { postLogin, requestResetToken } from '../support/auth.js'
import { START_TIME } from '../support/clock.js'
import { createInvite } from '../support/members.js'
import { createSettlement } from '../support/settlements.js'
import { createTask } from '../support/tasks.js'
import { database, dependencies } from '../support/testServer.js'

const MINUTES_PER_DAY = 24 * 60

/** Adds one row for `account` to each table whose rows expire. */
const createExpiringRows = async (account: Account) => {
  const settlement = await createSettlement(account)
  const task = await createTask(account, settlement)
  await account.patch(`/tasks/${task.id}`, { done: true }).set('Idempotency-Key', 'key').expect(200)
  await createInvite(account, settlement, 'Lawyer')
  await requestResetToken(account)
}

it.each([
  { table: 'reset_tokens', userColumn: 'user_id', minuteCount: 30 },
  { table: 'mail_outbox', userColumn: 'user_id', minuteCount: 7 * MINUTES_PER_DAY },
  { table: 'sessions', userColumn: 'user_id', minuteCount: 30 * MINUTES_PER_DAY },
  { table: 'invites', userColumn: 'created_by', minuteCount: (7 + 30) * MINUTES_PER_DAY },
  { table: 'idempotency_keys', userColumn: 'user_id', minuteCount: 180 * MINUTES_PER_DAY },
])('keeps a row of $table for $minuteCount minutes', async ({ table, userColumn, minuteCount }) => {
  const account = await createAccount()
  await createExpiringRows(account)
  const countRowsAfterCleanup = async (minuteOffset: number) => {
    await removeExpiredData(dependencies, addMinutes(START_TIME, minuteOffset))
    return database.system.execute(`SELECT FROM ${table} WHERE ${userColumn} = $1`, [account.id])
  }

  expect(await countRowsAfterCleanup(minuteCount * 0.99)).toBe(1)
  expect(await countRowsAfterCleanup(minuteCount * 1.01)).toBe(0)
})

it('removes the rate limit counters whose window has ended', async () => {
  await postLogin(createEmail()).expect(401)

  // The limiter reads the system clock.
  await removeExpiredData(dependencies, addMinutes(new Date(), 16))

  expect(await database.system.queryRows('SELECT key FROM rate_limits')).toEqual([])
})
