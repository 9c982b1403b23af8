import type { Theme as NavigationTheme } from '@react-navigation/native'
import { useMemo } from 'react'

import { buildNavigationTheme } from '@/config/libraryThemes'
import { useTheme } from '@/hooks/useTheme'

export const useNavigationTheme = (): NavigationTheme => {
  const theme = useTheme()

  return useMemo(() => buildNavigationTheme(theme), [theme])
}
