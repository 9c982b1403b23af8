import { registerRootComponent } from 'expo'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { App } from '@/App'
import type { Gateways } from '@/gateways/types'
import { useTheme } from '@/hooks/useTheme'

/** Starts the app on `gateways`. Every entry point ends with this call. */
export const registerApp = (gateways: Gateways): void => {
  const Root = (): ReactElement => {
    // Continues the splash screen's colour until the fonts and the session have loaded.
    const backgroundColor = useTheme().colors.header

    return (
      <GestureHandlerRootView style={[styles.root, { backgroundColor }]}>
        <App gateways={gateways} />
      </GestureHandlerRootView>
    )
  }

  registerRootComponent(Root)
}

const styles = StyleSheet.create({
  root: { flex: 1 },
})
