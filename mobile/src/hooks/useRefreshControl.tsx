import { useState, type ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'

import { useTheme } from '@/hooks/useTheme'

/** Returns a pull-to-refresh control that spins until the result of `onRefresh` settles. */
export const useRefreshControl = (
  onRefresh?: () => unknown,
): ReactElement<RefreshControlProps> | undefined => {
  const { colors, tones } = useTheme()
  const [isRefreshing, setIsRefreshing] = useState(false)

  if (!onRefresh) return undefined

  const refreshContent = async (): Promise<void> => {
    setIsRefreshing(true)
    try {
      await onRefresh()
    } finally {
      setIsRefreshing(false)
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={tones.primary.color}
      colors={[tones.primary.color]}
      progressBackgroundColor={colors.surface}
    />
  )
}
