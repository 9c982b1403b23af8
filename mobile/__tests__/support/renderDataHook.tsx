import { NavigationContainer } from '@react-navigation/native'
import { act, render, screen, waitFor } from '@testing-library/react-native'
import { useEffect } from 'react'

import { SyncBanners } from '@/components/sync/SyncBanners'
import { ClockProvider } from '@/context/ClockContext'
import { GatewaysProvider } from '@/context/GatewaysContext'
import { OverlayProvider } from '@/context/OverlayProvider'
import { SessionProvider, useIsSignedIn, useSessionManager } from '@/context/SessionContext'
import { ThemeProvider } from '@/context/ThemeProvider'
import { RootStack } from '@/navigation/RootStack'
import type { EditActions } from '@/offline/edits/createEditActions'
import type { SessionManager, SignedInState } from '@/offline/SessionManager'
import type { User } from '@/types/api'

import { createSession } from '../../dev/server/sessions'
import { advanceClock } from './deviceState'
import { createTestDevice, type DeviceOptions } from './testDevice'

/** Runs `useResult`, while signed in, on the real data layer with its banners and toasts. */
export const renderDataHook = async <Result,>(useResult: () => Result, options?: DeviceOptions) => {
  const device = await createTestDevice(options)
  /** The value of `useResult` in every committed render. */
  const results: Result[] = []
  const managers: SessionManager[] = []

  const SignedInProbe = () => {
    const result = useResult()
    useEffect(() => void results.push(result))
    return <SyncBanners />
  }
  const SessionProbe = () => {
    const manager = useSessionManager()
    useEffect(() => void managers.push(manager), [manager])
    return useIsSignedIn() && <SignedInProbe />
  }

  const launchApp = async () => {
    const launchCount = managers.length
    render(
      <GatewaysProvider gateways={device.gateways}>
        <ThemeProvider>
          <ClockProvider>
            <SessionProvider manager={device.createSessionManager()}>
              <NavigationContainer>
                <OverlayProvider>
                  <RootStack.Navigator>
                    <RootStack.Screen name="Home" component={SessionProbe} />
                  </RootStack.Navigator>
                </OverlayProvider>
              </NavigationContainer>
            </SessionProvider>
          </ClockProvider>
        </ThemeProvider>
      </GatewaysProvider>,
    )
    await waitFor(() => expect(managers).toHaveLength(launchCount + 1))
  }
  const getManager = () => managers.at(-1)!
  const getEngine = () => (getManager().state.getState() as SignedInState).engine

  await launchApp()
  return {
    ...device,
    results,
    getManager,
    getEngine,
    getResult: () => results.at(-1)!,
    makeEdits: (edit: (actions: EditActions) => unknown) =>
      act(async () => void edit(getEngine().editActions)),
    signIn: (user: User) =>
      act(() => getManager().signIn(createSession(device.server.records, user.id))),
    restartApp: async () => {
      screen.unmount()
      await launchApp()
    },
    /** Waits until the queue is empty, and every mounted query is current, saved and rendered. */
    waitForSync: async () => {
      await waitFor(() => {
        const pendingQueries = getManager()
          .queryClient.getQueryCache()
          .findAll({
            type: 'active',
            predicate: ({ state }) =>
              state.fetchStatus !== 'idle' || (state.isInvalidated && !state.error),
          })
        expect(getEngine().queue.edits.getState()).toEqual([])
        expect(getEngine().scheduler.isIdle()).toBe(true)
        expect(pendingQueries.map(({ queryKey }) => queryKey)).toEqual([])
      })
      await getEngine().persister.flush()
      // TanStack Query notifies components from a zero-delay timer.
      await advanceClock(0)
    },
  }
}
