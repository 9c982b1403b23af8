import { DeviceAlertDispatcher } from '@/alerts/DeviceAlertDispatcher'
import type { PushGateway } from '@/gateways/types'
import type { SessionManager, SignedInState } from '@/offline/SessionManager'
import type { SyncEngine } from '@/offline/SyncEngine'

const dispatchersByEngine = new WeakMap<SyncEngine, DeviceAlertDispatcher>()

/** The open app and the background task share one dispatcher, so neither repeats the other's alert. */
export const getAlertDispatcher = (
  manager: SessionManager,
  { engine, user }: Pick<SignedInState, 'engine' | 'user'>,
  push: PushGateway,
): DeviceAlertDispatcher => {
  const isSignedIn = (): boolean => manager.getSession()?.user.id === user.id
  const dispatcher =
    dispatchersByEngine.get(engine) ?? new DeviceAlertDispatcher(push, engine.storage, isSignedIn)
  dispatchersByEngine.set(engine, dispatcher)

  return dispatcher
}
