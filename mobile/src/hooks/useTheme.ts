import { createContext, useContext } from 'react'

import { lightTheme, type Theme } from '@/config/theme'

export const ThemeContext = createContext(lightTheme)

/** Returns the theme for the system's light or dark setting, from `ThemeProvider`. */
export const useTheme = (): Theme => useContext(ThemeContext)
