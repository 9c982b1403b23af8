import { registerRootComponent } from 'expo'
import type { ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { App } from '@/App'
import type { Gateways } from '@/gateways/types'

/** Starts the app on `gateways`. Every entry point ends with this call. */
export const registerApp = (gateways: Gateways): void => {
  const Root = (): ReactElement => (
    <GestureHandlerRootView>
      <App gateways={gateways} />
    </GestureHandlerRootView>
  )

  registerRootComponent(Root)
}
