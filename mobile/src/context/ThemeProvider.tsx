import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { useMemo, type PropsWithChildren, type ReactElement } from 'react'
import { PaperProvider, useTheme as usePaperTheme } from 'react-native-paper'

import type { IconName } from '@/components/Icon'
import { buildPaperOverrides } from '@/config/libraryThemes'
import { fontFamilies } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'

const fonts = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.semiBold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
  ...MaterialIcons.font,
}

const paperSettings = {
  icon: ({ name, color, size }: { name: IconName; color?: string; size: number }) => (
    <MaterialIcons name={name} color={color} size={size} />
  ),
}

/** Renders `children` once the fonts have loaded, or with system fonts if loading fails. */
export const ThemeProvider = ({ children }: PropsWithChildren): ReactElement | null => {
  const theme = useTheme()
  const paperOverrides = useMemo(() => buildPaperOverrides(theme), [theme])
  // Merges with Paper's default theme. Importing `MD3LightTheme` would bundle all of Paper.
  const paperTheme = usePaperTheme(paperOverrides)
  const [areFontsLoaded, fontError] = useFonts(fonts)

  if (!areFontsLoaded && !fontError) return null

  return (
    <PaperProvider theme={paperTheme} settings={paperSettings}>
      <StatusBar style="light" />
      {children}
    </PaperProvider>
  )
}
