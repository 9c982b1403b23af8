import * as SplashScreen from 'expo-splash-screen'
import type { ReactElement } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { ClockProvider } from '@/context/ClockContext'
import { GatewaysProvider } from '@/context/GatewaysContext'
import { SessionProvider } from '@/context/SessionContext'
import { ThemeProvider } from '@/context/ThemeProvider'
import type { Gateways } from '@/gateways/types'
import { AppNavigation } from '@/navigation/AppNavigation'

// The navigator mounts, and hides the splash screen, once the fonts and saved data have loaded.
void SplashScreen.preventAutoHideAsync()

interface AppProps {
  gateways: Gateways
}

export const App = ({ gateways }: AppProps): ReactElement => (
  <ThemeProvider>
    <SafeAreaProvider>
      <GatewaysProvider gateways={gateways}>
        <ClockProvider>
          <SessionProvider>
            <AppNavigation onReady={SplashScreen.hide} />
          </SessionProvider>
        </ClockProvider>
      </GatewaysProvider>
    </SafeAreaProvider>
  </ThemeProvider>
)
