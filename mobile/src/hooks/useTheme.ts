import { useColorScheme } from 'react-native'

import { darkTheme, lightTheme, type Theme } from '@/config/theme'

/** Returns the theme for the system's light or dark setting. */
export const useTheme = (): Theme => (useColorScheme() === 'dark' ? darkTheme : lightTheme)
