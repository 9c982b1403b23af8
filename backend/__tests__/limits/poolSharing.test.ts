import pg from 'pg'

import { startJobs } from '../../src/jobs/index.js'
import { createAccount } from '../support/accounts.js'
import { getTimeInHours } from '../support/clock.js'
import { pollUntil } from '../support/polling.js'
import { createSettlement } from '../support/settlements.js'
import { createTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'
import { database, dependencies, settings } from '../support/testServer.js'
import { countWaitingConnections } from '../support/writeLock.js'

/** A connection outside the server's pool, as another process has. */
let client: pg.Client

const lockRow = async (table: 'settlements' | 'users', { id }: { id: string }) => {
  await client.query('BEGIN')
  await client.query(`SELECT FROM ${table} WHERE id = $1 FOR UPDATE`, [id])
}

/** Runs a transaction that stays idle after `sql`, as in a frozen process, until it is resumed. */
const startIdleTransaction = async (sql: string) => {
  let resume: (() => void) | undefined
  const result = database.runSystemTransaction(async (transaction) => {
    await transaction.execute(sql)
    await new Promise<void>((resolve) => (resume = resolve))
  })
  await pollUntil(() => resume !== undefined)
  return () => {
    resume!()
    return result
  }
}

beforeEach(async () => {
  client = new pg.Client(settings.DATABASE_URL)
  await client.connect()
})

afterEach(() => client.end())

it('waits on one connection for all the writes to a locked settlement', async () => {
  const { buyer, members, settlement } = await createTeam()
  const otherUser = await createAccount()
  const task = await createTask(buyer, settlement)
  const query = { settlementId: settlement.id, title: 'Roof', body: 'Age?' }
  await lockRow('settlements', settlement)
  const writes = Promise.all([
    buyer.patch(`/tasks/${task.id}`, { done: true }).expect(200),
    ...Object.values(members).map((member) => member.post('/queries', query).expect(201)),
  ])
  await pollUntil(async () => (await countWaitingConnections()) > 0)

  await createSettlement(otherUser)

  expect(await countWaitingConnections()).toBe(1)
  await client.query('COMMIT')
  await writes
})

it('answers a read while writes wait for as many settlements as the pool has connections', async () => {
  const writers = await Promise.all(
    Array.from({ length: settings.DATABASE_POOL_SIZE }, async () => {
      const owner = await createAccount()
      return { owner, id: (await createSettlement(owner)).id }
    }),
  )
  const reader = await createAccount()
  await client.query('BEGIN; SELECT FROM settlements FOR UPDATE')
  const writes = Promise.all(
    writers.map(({ owner, id }) => owner.patch(`/settlements/${id}`, { price: 1 }).expect(200)),
  )
  await pollUntil(async () => (await countWaitingConnections()) >= 3)

  await reader.get('/settlements').expect(200)

  expect(await countWaitingConnections()).toBe(3)
  await client.query('COMMIT')
  await writes
})

it('gives one user half of a pool of four', async () => {
  const [user, otherUser] = [await createAccount(), await createAccount()]
  await lockRow('users', user)
  const writes = Promise.all(Array.from({ length: 8 }, () => createSettlement(user)))
  await pollUntil(async () => (await countWaitingConnections()) >= 2)

  await createSettlement(otherUser)

  expect(await countWaitingConnections()).toBe(2)
  await client.query('COMMIT')
  await writes
})

it('sends alerts while requests hold every connection', async () => {
  const buyer = await createAccount()
  const task = await createTask(buyer, await createSettlement(buyer), { dueAt: getTimeInHours(1) })
  const resumeFunctions = await Promise.all(
    Array.from({ length: settings.DATABASE_POOL_SIZE }, () => startIdleTransaction('SELECT')),
  )
  const alertSql = "SELECT FROM notifications WHERE ref_id = $1 AND kind = 'Deadline'"

  const stopJobs = startJobs(dependencies)
  await pollUntil(async () => (await client.query(alertSql, [task.id])).rowCount === 1)

  // A transaction that had timed out, and so freed its connection, would reject.
  await expect(Promise.all(resumeFunctions.map((resume) => resume()))).resolves.toBeDefined()
  await stopJobs()
})

it('answers 503 while a frozen process holds the lock, then ends its transaction', async () => {
  const buyer = await createAccount()
  const { id } = await createSettlement(buyer)
  const patchPrice = () => buyer.patch(`/settlements/${id}`, { price: 1 })
  const resume = await startIdleTransaction(`UPDATE settlements SET price = 2 WHERE id = '${id}'`)

  await patchPrice().expect(503)
  await pollUntil(async () => (await patchPrice()).status === 200)

  await expect(resume()).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' })
})

it('limits the duration of a statement', async () => {
  expect(await database.system.queryRow('SHOW statement_timeout')).toEqual({
    statementTimeout: '15s',
  })
})
