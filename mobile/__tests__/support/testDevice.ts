import { closeSettlementRoutes } from '@/navigation/rootNavigation'
import { SessionManager } from '@/offline/SessionManager'
import { SessionStore } from '@/offline/SessionStore'
import type { User } from '@/types/api'

import { createFakeGateways, type FakeGateways } from '../../dev/createFakeGateways'
import { buyer } from '../../dev/server/builders'
import { InMemoryServer } from '../../dev/server/InMemoryServer'
import type { Records } from '../../dev/server/records'
import { createSession } from '../../dev/server/sessions'
import { actAndFlush } from './actAndFlush'

export interface DeviceOptions extends Partial<Records> {
  /** The user whose session is saved on the device. Defaults to the Buyer; `null` is signed out. */
  user?: User | null
  /** Pass these to script the device before the app starts. */
  gateways?: FakeGateways
  /** Pass this, in place of records, to script the server before the app starts. */
  server?: InMemoryServer
}

/** Connects a fake device to an in-memory server. */
export const createTestDevice = async ({
  user = buyer,
  gateways: fakeGateways = createFakeGateways(),
  server: givenServer,
  ...records
}: DeviceOptions = {}) => {
  const server = givenServer ?? new InMemoryServer(records)
  const gateways = { ...fakeGateways, server: server.gateway }
  if (user)
    await new SessionStore(gateways.secureStorage).save(createSession(server.records, user.id))

  const setOnline = (isOnline: boolean) =>
    actAndFlush(() => {
      server.setReachable(isOnline)
      gateways.connectivity.setOnline(isOnline)
    })

  /** Each call stands for a new process on the device. */
  const createSessionManager = () => new SessionManager(gateways, closeSettlementRoutes)

  return { server, gateways, setOnline, createSessionManager }
}
