import type { Server } from 'node:http'
import type { Socket } from 'node:net'

const CHECK_INTERVAL_MS = 100

/**
 * Returns a function that starts closing every connection without a request in progress. On its
 * own, `httpServer.close` waits indefinitely for a connection that never sends a request.
 */
export const prepareConnectionDraining = (httpServer: Server): (() => void) => {
  const sockets = new Set<Socket>()
  let openRequestCount = 0
  let isDraining = false

  httpServer.on('connection', (socket) => {
    sockets.add(socket)
    socket.on('close', () => sockets.delete(socket))
  })

  httpServer.prependListener('request', (_request, response) => {
    openRequestCount++
    response.on('close', () => openRequestCount--)
    // A busy keep-alive connection would otherwise go on accepting requests.
    if (isDraining) response.setHeader('Connection', 'close')
  })

  const closeUnusedConnections = (): void => {
    httpServer.closeIdleConnections()
    if (openRequestCount === 0) sockets.forEach((socket) => socket.destroy())
  }

  return () => {
    isDraining = true
    setInterval(closeUnusedConnections, CHECK_INTERVAL_MS).unref()
  }
}
