import { CommonActions } from '@react-navigation/native'
import { render, screen, waitFor } from '@testing-library/react-native'

import { App } from '@/App'
import { navigationRef } from '@/navigation/rootNavigation'
import type { RootStackParamList } from '@/navigation/types'

import { actAndFlush } from './actAndFlush'
import { createTestDevice, type DeviceOptions } from './testDevice'

type Route = {
  [Name in keyof RootStackParamList]: [Name, RootStackParamList[Name]?]
}[keyof RootStackParamList]

export const navigateTo = (...[name, params]: Route) =>
  actAndFlush(() => navigationRef.dispatch(CommonActions.navigate(name, params)))

/** Returns the focused route. Inside a settlement, that is the tab. */
export const getCurrentRoute = () => navigationRef.getCurrentRoute()

/** Starts the whole app on a fake device and an in-memory server, and opens `route`. */
export const renderApp = async ({ route, ...options }: DeviceOptions & { route?: Route } = {}) => {
  const device = await createTestDevice(options)

  const launchApp = async () => {
    render(<App gateways={device.gateways} sessionManager={device.createSessionManager()} />)
    await waitFor(() => expect(navigationRef.isReady()).toBe(true))
    if (route) await navigateTo(...route)
  }
  const restartApp = async () => {
    screen.unmount()
    await launchApp()
  }

  await launchApp()
  return { ...device, restartApp }
}
