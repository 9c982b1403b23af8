import { AxiosError, getAdapter, isAxiosError, type AxiosAdapter } from 'axios'
import { io, type Socket } from 'socket.io-client'

import type { LiveConnection, LiveConnectionOptions, ServerGateway } from '@/gateways/types'

const HANDSHAKE_RETRY_DELAY_MS = 5000

const connectLive = (apiUrl: string, options: LiveConnectionOptions): LiveConnection => {
  let isClosed = false
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  const socket: Socket = io(apiUrl, {
    transports: ['websocket'],
    auth: (sendHandshake) => {
      const { engine } = socket.io
      options.getAccessToken().then((token) => {
        // A transport opened in the meantime sends its own handshake.
        if (socket.io.engine === engine) sendHandshake({ token })
      }, scheduleHandshakeRetry)
    },
  })

  const reconnect = (): void => {
    clearTimeout(retryTimer)
    // `disconnect` cancels a backoff in progress, which `connect` alone would wait for.
    if (!isClosed && !socket.connected) socket.disconnect().connect()
  }

  // socket.io retries a failed transport, but never a handshake that was refused or not sent.
  const scheduleHandshakeRetry = (): void => {
    if (isClosed || socket.connected) return
    clearTimeout(retryTimer)
    retryTimer = setTimeout(reconnect, HANDSHAKE_RETRY_DELAY_MS)
    options.onDisconnect()
  }

  socket.on('connect', options.onConnect)
  socket.on('message', options.onMessage)
  socket.on('connect_error', (error) => {
    if (error.message === 'UNAUTHENTICATED') options.onUnauthorized()
    else if (socket.active) options.onDisconnect()
    else scheduleHandshakeRetry()
  })
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') options.onUnauthorized()
    else options.onDisconnect()
  })

  const close = (): void => {
    isClosed = true
    clearTimeout(retryTimer)
    socket.removeAllListeners().disconnect()
  }

  return { reconnect, close }
}

/**
 * Uses XMLHttpRequest, the only client for which React Native reports upload progress. Android
 * reports its timeout as a network error, so the elapsed time tells the two apart.
 */
const sendRequest: AxiosAdapter = async (config) => {
  const timeoutAt = Date.now() + (config.timeout || Infinity)
  try {
    return await getAdapter('xhr')(config)
  } catch (error) {
    if (isAxiosError(error) && error.code === AxiosError.ERR_NETWORK && Date.now() >= timeoutAt) {
      error.code = AxiosError.ETIMEDOUT
    }
    throw error
  }
}

export const createServerGateway = (apiUrl: string): ServerGateway => ({
  apiUrl,
  httpAdapter: sendRequest,
  connectLive: (options) => connectLive(apiUrl, options),
})
