import type { Server as HttpServer } from 'node:http'

import { Server } from 'socket.io'

import { authenticateToken } from '../auth/authenticateToken.js'
import { MAX_SOCKETS_PER_SESSION } from '../config/limits.js'
import type { Dependencies } from '../context.js'
import { selectEndedSessionIds, type Identity } from '../models/sessions.js'
import type { LiveMessage } from '../schemas/liveMessages.js'
import { ApiError } from '../utils/ApiError.js'

export interface LiveUpdates {
  /** Closes the sockets, then the HTTP server once its requests have finished. */
  closeServer: () => Promise<void>
}

type NoEvents = Record<string, never>
type LiveServer = Server<NoEvents, { message: (message: LiveMessage) => void }, NoEvents, Identity>

/** Clients send nothing but the handshake. */
const MAX_CLIENT_MESSAGE_BYTES = 4096
/** A connection without an accepted handshake is closed after it. The default is 45 seconds. */
const HANDSHAKE_TIMEOUT_MS = 15_000

/**
 * Relays PostgreSQL's NOTIFY to this process's sockets. Each socket is in two rooms, named by its
 * user id and its session id.
 */
export const startLiveUpdates = async (
  dependencies: Dependencies,
  httpServer: HttpServer,
): Promise<LiveUpdates> => {
  const { database } = dependencies
  const io: LiveServer = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
  })

  const disconnectSession = (sessionId: string): void => io.in(sessionId).disconnectSockets(true)

  const disconnectEndedSessions = async (sessionIds: string[]): Promise<void> => {
    const endedSessionIds = await selectEndedSessionIds(database.system, sessionIds)
    endedSessionIds.forEach(disconnectSession)
  }

  const relayMessage = (payload: string): void => {
    const { userIds, message } = JSON.parse(payload) as { userIds: string[]; message: LiveMessage }
    // An empty room list addresses every socket.
    if (userIds.length > 0) io.to(userIds).emit('message', message)
  }

  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth
      socket.data = await authenticateToken(dependencies, typeof token === 'string' ? token : '')
      const socketCount = io.sockets.adapter.rooms.get(socket.data.sessionId)?.size ?? 0
      if (socketCount >= MAX_SOCKETS_PER_SESSION) throw new ApiError('SOCKET_LIMIT_REACHED')
      next()
    } catch (error) {
      next(new Error(error instanceof ApiError ? error.code : 'INTERNAL_ERROR'))
    }
  })

  io.on('connection', async (socket) => {
    await socket.join([socket.data.userId, socket.data.sessionId])
    // The session may have ended between the handshake and the join.
    await disconnectEndedSessions([socket.data.sessionId]).catch(() => socket.conn.close())
  })

  const listener = await database.listen({
    channels: { live_messages: relayMessage, ended_sessions: disconnectSession },
    onReconnect: async () => {
      const sockets = await io.fetchSockets()
      await disconnectEndedSessions(sockets.map(({ data }) => data.sessionId))
      io.emit('message', { type: 'MessagesMissed' })
    },
  })

  return {
    closeServer: async () => {
      await Promise.all([io.close(), listener.stop()])
    },
  }
}
