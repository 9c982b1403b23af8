import { NavigationContainer } from '@react-navigation/native'
import * as SplashScreen from 'expo-splash-screen'
import type { ReactElement } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { ClockProvider } from '@/context/ClockContext'
import { GatewaysProvider } from '@/context/GatewaysContext'
import { OverlayProvider } from '@/context/OverlayProvider'
import { SessionProvider } from '@/context/SessionContext'
import { ThemeProvider } from '@/context/ThemeProvider'
import type { Gateways } from '@/gateways/types'
import { useNavigationTheme } from '@/hooks/useNavigationTheme'
import { navigationRef } from '@/navigation/rootNavigation'
import { RootNavigator } from '@/navigation/RootNavigator'

// The navigator mounts, and hides the splash screen, once the fonts and saved data have loaded.
void SplashScreen.preventAutoHideAsync()

interface AppProps {
  gateways: Gateways
}

export const App = ({ gateways }: AppProps): ReactElement => {
  const navigationTheme = useNavigationTheme()

  return (
    <SafeAreaProvider>
      <GatewaysProvider gateways={gateways}>
        <ThemeProvider>
          <ClockProvider>
            <SessionProvider>
              <NavigationContainer
                ref={navigationRef}
                theme={navigationTheme}
                onReady={SplashScreen.hide}
              >
                <OverlayProvider>
                  <RootNavigator />
                </OverlayProvider>
              </NavigationContainer>
            </SessionProvider>
          </ClockProvider>
        </ThemeProvider>
      </GatewaysProvider>
    </SafeAreaProvider>
  )
}
