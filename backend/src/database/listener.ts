import { setTimeout } from 'node:timers/promises'

import pg from 'pg'
import type { Logger } from 'winston'

import { describeError } from '../utils/logger.js'
import { CONNECTION_OPTIONS } from './connectionOptions.js'

export interface ListenerOptions {
  /** The payload handler of each NOTIFY channel. */
  channels: Record<string, (payload: string) => void>
  /** Notifications sent while the connection was down are lost. A rejection reconnects again. */
  onReconnect: () => Promise<void>
}

export interface Listener {
  stop: () => Promise<void>
}

const RECONNECT_DELAY_MS = 500

/** Holds one connection in LISTEN, and replaces it whenever it ends. */
export const startListener = async (
  connectionString: string,
  logger: Logger,
  { channels, onReconnect }: ListenerOptions,
): Promise<Listener> => {
  let isStopped = false
  let client: pg.Client
  let disconnection: Promise<void>

  const logError = (error: unknown): void => {
    logger.warn('LISTEN connection lost', { error: describeError(error) })
  }

  const connect = async (): Promise<void> => {
    client = new pg.Client({
      connectionString,
      ...CONNECTION_OPTIONS,
    })
    client.on('error', logError)
    client.on('notification', ({ channel, payload = '' }) => channels[channel]?.(payload))
    disconnection = new Promise((resolve) => client.once('end', resolve))

    await client.connect()
    for (const channel of Object.keys(channels)) {
      await client.query(`LISTEN ${pg.escapeIdentifier(channel)}`)
    }
  }

  const reconnectUntilStopped = async (): Promise<void> => {
    await disconnection
    while (!isStopped) {
      try {
        await connect()
        await onReconnect()
        await disconnection
      } catch (error) {
        logError(error)
        await client.end()
        await setTimeout(RECONNECT_DELAY_MS)
      }
    }
  }

  await connect()
  void reconnectUntilStopped()

  return {
    stop: async () => {
      isStopped = true
      await client.end()
    },
  }
}
