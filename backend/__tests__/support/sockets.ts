import { randomUUID } from 'node:crypto'

import { io, type Socket } from 'socket.io-client'

import { publishLiveMessage } from '../../src/models/events.js'
import type { LiveMessage } from '../../src/schemas/liveMessages.js'
import type { Account } from './accounts.js'
import { database, serverUrl } from './testServer.js'

const openSockets: Socket[] = []

export const waitForSocketEvent = (socket: Socket, eventName: string) =>
  new Promise((resolve) => socket.once(eventName, resolve))

/** Rejects with the server's refusal. */
export const connectSocket = (token: string, url = serverUrl) =>
  new Promise<Socket>((resolve, reject) => {
    const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false })
    openSockets.push(socket)
    socket.once('connect', () => resolve(socket))
    socket.once('connect_error', reject)
  })

/** The live messages that `member` receives because of `action`. */
export const collectLiveMessages = async (member: Account, action: () => PromiseLike<unknown>) => {
  const socket = await connectSocket(member.accessToken)
  const messages: LiveMessage[] = []
  // Messages arrive in commit order, so a sentinel published after `action` marks the end.
  const sentinel = { type: 'AccessEnded', settlementId: randomUUID() } as const
  const sentinelArrival = new Promise((resolve) => {
    socket.on('message', (message) =>
      message.settlementId === sentinel.settlementId ? resolve(message) : messages.push(message),
    )
  })

  await action()
  await publishLiveMessage(database.system, [member.id], sentinel)
  await sentinelArrival
  socket.close()
  return messages
}

afterEach(() => openSockets.splice(0).forEach((socket) => socket.close()))
