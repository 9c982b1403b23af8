import { registerRootComponent } from 'expo'
import type { ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { runBackgroundSync } from '@/alerts/runBackgroundSync'
import { App } from '@/App'
import type { BackgroundTaskGateway, Gateways } from '@/gateways/types'
import { closeSettlementRoutes } from '@/navigation/rootNavigation'
import { SessionManager } from '@/offline/SessionManager'
import { setClockSettingsReader } from '@/utils/clockSettings'
import { logRejection } from '@/utils/logger'

/** Starts the app on `gateways`. Every entry point ends with this call. */
export const registerApp = (gateways: Gateways, backgroundTask: BackgroundTaskGateway): void => {
  setClockSettingsReader(() => gateways.device.getClockSettings())
  const sessionManager = new SessionManager(gateways, closeSettlementRoutes)
  backgroundTask
    .registerTask(() => runBackgroundSync(sessionManager, gateways.push))
    .catch(logRejection('Registering the background task failed'))

  const Root = (): ReactElement => (
    <GestureHandlerRootView>
      <App gateways={gateways} sessionManager={sessionManager} />
    </GestureHandlerRootView>
  )

  registerRootComponent(Root)
}
