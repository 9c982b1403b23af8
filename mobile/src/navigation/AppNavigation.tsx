import { NavigationContainer } from '@react-navigation/native'
import { useMemo, type PropsWithChildren, type ReactElement } from 'react'

import { buildNavigationTheme } from '@/config/navigationTheme'
import { OverlayProvider } from '@/context/OverlayProvider'
import { useTheme } from '@/hooks/useTheme'
import { navigationRef } from '@/navigation/rootNavigation'
import { blockRecentTap } from '@/utils/tapGuard'

interface AppNavigationProps extends PropsWithChildren {
  /** Called once the first screen has mounted. */
  onReady: () => void
}

export const AppNavigation = ({ onReady, children }: AppNavigationProps): ReactElement => {
  const theme = useTheme()
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme])

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={onReady}
      onStateChange={blockRecentTap}
    >
      <OverlayProvider>{children}</OverlayProvider>
    </NavigationContainer>
  )
}
