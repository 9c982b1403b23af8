import { randomUUID } from 'node:crypto'

import pg from 'pg'

import { getSiblingDatabaseUrl } from '../../dev/databaseAdmin.js'
import type { LiveMessage } from '../../src/schemas/liveMessages.js'
import { pollUntil } from '../support/polling.js'
import {
  startServerProcess,
  terminateChildConnections,
  type ServerProcess,
} from '../support/serverProcess.js'
import { getSettlement } from '../support/settlements.js'
import { connectSocket, waitForSocketEvent } from '../support/sockets.js'
import { createTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'
import { database, settings } from '../support/testServer.js'
import { runDuringWrite } from '../support/writeLock.js'

const WRITER_COUNT = 8
const TERMINATION_COUNT = 5
const WRITES_BETWEEN_TERMINATIONS = 10
const CONNECTION_REFUSED_CODE = '"55000"'

/** PostgreSQL accepts this statement only from another database. */
const setConnectionsAllowed = async (isAllowed: boolean) => {
  const databaseName = new URL(settings.DATABASE_URL).pathname.slice(1)
  const client = new pg.Client(getSiblingDatabaseUrl(settings.DATABASE_URL, 'postgres'))
  await client.connect()
  await client.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAllowed}`)
  await client.end()
}

/** The test's own open connections keep working. */
const beginOutage = async (server: ServerProcess) => {
  await setConnectionsAllowed(false)
  await pollUntil(async () => (await terminateChildConnections()) === 0)
  await server.waitForLog(CONNECTION_REFUSED_CODE)
}

const endOutage = () => setConnectionsAllowed(true)

afterEach(endOutage)

it('keeps every acknowledged write while connections are terminated, with 503 at worst', async () => {
  const { buyer, settlement } = await createTeam()
  const agent = (await startServerProcess()).createAgent(buyer)
  const acknowledgedIds: string[] = []
  const failureStatuses: number[] = []
  let isWriting = true

  const writeUntilStopped = async () => {
    while (isWriting) {
      const query = { id: randomUUID(), settlementId: settlement.id, title: 'Roof', body: 'Age?' }
      const { status } = await agent.post('/queries').send(query)
      if (status === 201) acknowledgedIds.push(query.id)
      else failureStatuses.push(status)
    }
  }
  const terminateRepeatedly = async () => {
    for (let index = 0; index < TERMINATION_COUNT; index++) {
      await terminateChildConnections()
      const expectedCount = acknowledgedIds.length + WRITES_BETWEEN_TERMINATIONS
      await pollUntil(() => acknowledgedIds.length >= expectedCount)
    }
    isWriting = false
  }
  await Promise.all([
    ...Array.from({ length: WRITER_COUNT }, writeUntilStopped),
    terminateRepeatedly(),
  ])

  const rows = await database.system.queryRows<{ id: string }>('SELECT id FROM property_queries')
  expect(rows.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledgedIds))
  expect(failureStatuses.filter((status) => status !== 503)).toEqual([])
})

it('answers 503 and stores nothing when the connection of a write is terminated', async () => {
  const { buyer, settlement } = await createTeam()
  const agent = (await startServerProcess()).createAgent(buyer)
  const request = agent.patch(`/settlements/${settlement.id}`).send({ price: 1 })

  const response = await runDuringWrite(settlement, request, terminateChildConnections)

  expect([response.status, response.body.code]).toEqual([503, 'SERVICE_UNAVAILABLE'])
  expect(await getSettlement(buyer, settlement)).toMatchObject({ price: null })
})

it('fails the health check only while the database refuses connections', async () => {
  const server = await startServerProcess()
  const getHealthStatus = async () => (await fetch(`${server.url}/health`)).status

  await beginOutage(server)
  expect(await getHealthStatus()).toBe(503)

  await endOutage()
  expect(await getHealthStatus()).toBe(200)
})

it('tells an open app to refetch after an outage, and resumes live updates', async () => {
  const { buyer, settlement } = await createTeam()
  const server = await startServerProcess()
  const messages: LiveMessage[] = []
  const socket = await connectSocket(buyer.accessToken, server.url)
  socket.on('message', (message) => messages.push(message))

  await beginOutage(server)
  await endOutage()
  await pollUntil(() => messages.some(({ type }) => type === 'MessagesMissed'))
  const task = await createTask(buyer, settlement)

  await pollUntil(() =>
    messages.some((message) => 'refKind' in message && message.refKind === 'Task'),
  )
  expect(messages).toContainEqual(expect.objectContaining({ refId: task.id }))
})

it('closes the socket of a session that ended during an outage', async () => {
  const { buyer } = await createTeam()
  const server = await startServerProcess()
  const socket = await connectSocket(buyer.accessToken, server.url)
  const disconnection = waitForSocketEvent(socket, 'disconnect')
  await beginOutage(server)

  await buyer.post('/auth/logout').expect(204)
  await endOutage()

  expect(await disconnection).toBe('io server disconnect')
})

it('exits on SIGTERM during an outage', async () => {
  const server = await startServerProcess()
  await beginOutage(server)

  server.child.kill('SIGTERM')

  expect(await server.exit).toMatchObject({ exitCode: 0 })
})
