import * as SplashScreen from 'expo-splash-screen'
import type { ReactElement } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { ErrorBoundary } from '@/components/ErrorBoundary'
import { ClockProvider } from '@/context/ClockContext'
import { GatewaysProvider } from '@/context/GatewaysContext'
import { SessionProvider } from '@/context/SessionContext'
import { ThemeProvider } from '@/context/ThemeProvider'
import type { Gateways } from '@/gateways/types'
import { AppNavigation } from '@/navigation/AppNavigation'
import { CrashNavigator } from '@/navigation/CrashNavigator'
import { RootNavigator } from '@/navigation/RootNavigator'
import type { SessionManager } from '@/offline/SessionManager'

// The navigator mounts, and hides the splash screen, once the fonts and saved data have loaded.
void SplashScreen.preventAutoHideAsync()

interface AppProps {
  gateways: Gateways
  sessionManager: SessionManager
}

/** Its `key` keeps the crash screen's navigation state out of the restarted navigator. */
const renderCrashNavigation = (onRestart: () => void): ReactElement => (
  <AppNavigation key="crash" onReady={SplashScreen.hide}>
    <CrashNavigator onRestart={onRestart} />
  </AppNavigation>
)

export const App = ({ gateways, sessionManager }: AppProps): ReactElement => (
  <ThemeProvider>
    <SafeAreaProvider>
      <GatewaysProvider gateways={gateways}>
        <ClockProvider>
          <SessionProvider manager={sessionManager}>
            <ErrorBoundary renderFallback={renderCrashNavigation}>
              <AppNavigation onReady={SplashScreen.hide}>
                <RootNavigator />
              </AppNavigation>
            </ErrorBoundary>
          </SessionProvider>
        </ClockProvider>
      </GatewaysProvider>
    </SafeAreaProvider>
  </ThemeProvider>
)
