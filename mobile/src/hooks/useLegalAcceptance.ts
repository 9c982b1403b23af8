import { LEGAL_VERSION } from '@/config/legal'
import { useSessionManager, useSyncEngine, useUser } from '@/context/SessionContext'
import {
  useServerMutation,
  type MutationCallbacks,
  type ServerMutation,
} from '@/hooks/useServerMutation'
import { queryKeys } from '@/offline/cache/queryKeys'
import { acceptLegalTexts } from '@/services/accountService'

/** Whether the bundled legal texts are newer than those that the user accepted. */
export const useHasLegalUpdate = (): boolean => {
  const { acceptedLegalVersion } = useUser()
  return acceptedLegalVersion !== null && acceptedLegalVersion < LEGAL_VERSION
}

export const useAcceptLegalTexts = (callbacks?: MutationCallbacks<void>): ServerMutation<void> => {
  const manager = useSessionManager()
  const engine = useSyncEngine()

  return useServerMutation(async () => {
    await manager.saveUser(await acceptLegalTexts(manager.http, LEGAL_VERSION))
    engine.scheduler.schedule([queryKeys.consents()])
  }, callbacks)
}
