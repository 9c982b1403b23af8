import { QueryClientProvider } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'
import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react'

import { useStore } from '@/hooks/useStore'
import type { SessionManager, SignedInState } from '@/offline/SessionManager'
import type { SyncEngine } from '@/offline/SyncEngine'
import type { User } from '@/types/api'

const SessionManagerContext = createContext<SessionManager | null>(null)
const SignedInContext = createContext<SignedInState | null>(null)

interface SessionProviderProps extends PropsWithChildren {
  manager: SessionManager
}

/** Renders `children` once the saved session, cache and edit queue have been restored. */
export const SessionProvider = ({
  manager,
  children,
}: SessionProviderProps): ReactElement | null => {
  const state = useStore(manager.state)

  // Outlives the session, because an open sheet unmounts one render later than its screen.
  const [lastSignedInState, setLastSignedInState] = useState<SignedInState | null>(null)
  if (state.status === 'signedIn' && state !== lastSignedInState) setLastSignedInState(state)

  // A layout effect precedes the children's first requests, which must wait for the socket.
  useLayoutEffect(() => {
    void manager.start()
    return () => manager.stop()
  }, [manager])

  if (state.status === 'restoring') return null

  return (
    <SessionManagerContext value={manager}>
      <SignedInContext value={lastSignedInState}>
        <QueryClientProvider client={manager.queryClient}>{children}</QueryClientProvider>
      </SignedInContext>
    </SessionManagerContext>
  )
}

export const useSessionManager = (): SessionManager => {
  const manager = useContext(SessionManagerContext)
  if (!manager) throw new Error('useSessionManager requires a SessionProvider ancestor')
  return manager
}

const useSignedInState = (): SignedInState => {
  const state = useContext(SignedInContext)
  if (!state) throw new Error('useUser and useSyncEngine require a signed-in session')
  return state
}

export const useIsSignedIn = (): boolean =>
  useStore(useSessionManager().state).status === 'signedIn'

export const useHttp = (): AxiosInstance => useSessionManager().http

export const useUser = (): User => useSignedInState().user

export const useSyncEngine = (): SyncEngine => useSignedInState().engine
