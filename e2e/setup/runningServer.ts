import { once } from 'node:events'
import type { AddressInfo, Server } from 'node:net'

export const LOOPBACK_ADDRESS = '127.0.0.1'

export interface RunningServer {
  url: string
  stop: () => Promise<void>
}

/** Resolves with the loopback port that the operating system assigned. */
export const listenOnFreePort = async (server: Server): Promise<number> => {
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening')
  return (server.address() as AddressInfo).port
}
