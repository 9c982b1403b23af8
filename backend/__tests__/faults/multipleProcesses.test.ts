import { addDays } from 'date-fns'

import { pollUntil } from '../support/polling.js'
import { startServerProcess } from '../support/serverProcess.js'
import { connectSocket, waitForSocketEvent } from '../support/sockets.js'
import { createTeam } from '../support/team.js'

const startTwoServers = () => Promise.all([startServerProcess(), startServerProcess()])

it('sends the live message of a write to a socket on another process', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  const [writeServer, socketServer] = await startTwoServers()
  const socket = await connectSocket(buyer.accessToken, socketServer.url)
  const taskMessages: unknown[] = []
  socket.on('message', (message) => message.refKind === 'Task' && taskMessages.push(message))

  const { body: task } = await writeServer
    .createAgent(lawyer)
    .post('/tasks')
    .send({
      settlementId: settlement.id,
      title: 'Sign the contract',
      assigneeId: buyer.id,
      dueAt: addDays(new Date(), 7),
    })
    .expect(201)

  await pollUntil(() => taskMessages.length > 0)
  expect(taskMessages).toEqual([
    { type: 'RecordChanged', settlementId: settlement.id, refKind: 'Task', refId: task.id },
  ])
})

it('ends a session on every process', async () => {
  const { buyer } = await createTeam()
  const [writeServer, socketServer] = await startTwoServers()
  const socket = await connectSocket(buyer.accessToken, socketServer.url)
  const disconnection = waitForSocketEvent(socket, 'disconnect')

  await writeServer.createAgent(buyer).post('/auth/logout').expect(204)

  await socketServer.createAgent(buyer).get('/me').expect(401)
  expect(await disconnection).toBe('io server disconnect')
})
