import { NavigationContainerRefContext } from '@react-navigation/native'
import { useContext, useEffect } from 'react'

import { useStore } from '@/hooks/useStore'
import { hideMatchingToast, visibleToasts } from '@/utils/toast'

/**
 * Hides the toast when the user opens another screen or tab, whose first control it would cover.
 * The result of the user's own action outlasts a screen that closes, as a saved form does.
 */
export const useToastDismissal = (): void => {
  const navigation = useContext(NavigationContainerRefContext)
  const latestToast = useStore(visibleToasts).at(-1)

  useEffect(() => {
    if (!latestToast || !navigation?.isReady()) return undefined

    const listStackKeys = (): string[] =>
      navigation.getRootState()?.routes.map(({ key }) => key) ?? []
    let routeKey = navigation.getCurrentRoute()?.key
    let stackKeys = listStackKeys()

    return navigation.addListener('state', () => {
      const newRouteKey = navigation.getCurrentRoute()?.key
      const newStackKeys = listStackKeys()
      const hasScreenClosed = stackKeys.some((key) => !newStackKeys.includes(key))
      if (newRouteKey !== routeKey) {
        hideMatchingToast(({ isIncoming }) => isIncoming || !hasScreenClosed)
      }

      routeKey = newRouteKey
      stackKeys = newStackKeys
    })
  }, [navigation, latestToast])
}
