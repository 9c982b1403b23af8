import { once } from 'node:events'
import { connect } from 'node:net'

import { MAX_FILE_BYTES } from '../../src/config/limits.js'
import { listDocuments, uploadDocument } from '../support/documents.js'
import { startPartialUpload } from '../support/partialUpload.js'
import { startServerProcess, type ServerProcess } from '../support/serverProcess.js'
import { connectSocket, waitForSocketEvent } from '../support/sockets.js'
import { createTeam } from '../support/team.js'
import { runDuringWrite } from '../support/writeLock.js'

const CLEAN_EXIT = { exitCode: 0, stderr: '' }

const beginShutdown = async (server: ServerProcess) => {
  server.child.kill('SIGTERM')
  await server.waitForLog('Shutting down')
}

it('finishes a write in flight at SIGTERM, then exits', async () => {
  const { buyer, settlement } = await createTeam()
  const server = await startServerProcess()
  const request = server
    .createAgent(buyer)
    .patch(`/settlements/${settlement.id}`)
    .send({ price: 1 })

  const response = await runDuringWrite(settlement, request, () => beginShutdown(server))

  expect(response.body.price).toBe(1)
  expect(await server.exit).toMatchObject(CLEAN_EXIT)
})

it('finishes an upload in flight at SIGTERM, then exits', async () => {
  const { buyer, settlement } = await createTeam()
  const server = await startServerProcess()
  const upload = await startPartialUpload(buyer, settlement, { url: server.url })

  await beginShutdown(server)

  expect((await upload.sendRemainder()).status).toBe(201)
  expect(await server.exit).toMatchObject(CLEAN_EXIT)
  expect(await listDocuments(buyer, settlement)).toMatchObject([
    { sizeBytes: upload.content.length },
  ])
})

it('exits despite a stalled upload', async () => {
  const { buyer, settlement } = await createTeam()
  const server = await startServerProcess()
  await startPartialUpload(buyer, settlement, { url: server.url })

  await beginShutdown(server)

  expect(await server.exit).toMatchObject(CLEAN_EXIT)
})

it('finishes a download in flight at SIGTERM, then exits', async () => {
  const { buyer, settlement } = await createTeam()
  const content = Buffer.alloc(MAX_FILE_BYTES, '%PDF-1.4')
  const document = await uploadDocument(buyer, settlement, {}, { name: 'large.pdf', content })
  const server = await startServerProcess()
  const response = await fetch(`${server.url}/documents/${document.id}/file`, {
    headers: { Authorization: `Bearer ${buyer.accessToken}` },
  })

  await beginShutdown(server)

  expect(content.equals(Buffer.from(await response.arrayBuffer()))).toBe(true)
  expect(await server.exit).toMatchObject(CLEAN_EXIT)
})

it('ignores a second SIGTERM, which npm forwards when a process group is signalled', async () => {
  const { buyer, settlement } = await createTeam()
  const server = await startServerProcess()
  const upload = await startPartialUpload(buyer, settlement, { url: server.url })
  await beginShutdown(server)

  server.child.kill('SIGTERM')

  expect((await upload.sendRemainder()).status).toBe(201)
  expect(await server.exit).toMatchObject(CLEAN_EXIT)
})

it('exits despite an open connection that has sent no request', async () => {
  const server = await startServerProcess()
  await once(connect(server.port, '127.0.0.1'), 'connect')
  // Connections are accepted in order, so this response proves that the first one was.
  await fetch(`${server.url}/health`)

  await beginShutdown(server)

  expect(await server.exit).toMatchObject(CLEAN_EXIT)
})

it('closes a socket with a reason after which the app reconnects', async () => {
  const { buyer } = await createTeam()
  const server = await startServerProcess()
  const socket = await connectSocket(buyer.accessToken, server.url)
  const disconnection = waitForSocketEvent(socket, 'disconnect')

  await beginShutdown(server)

  expect(await disconnection).toBe('transport close')
  expect(await server.exit).toMatchObject(CLEAN_EXIT)
})
