import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet, useColorScheme, View } from 'react-native'
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper'

import { buildPaperTheme } from '@/config/paperTheme'
import { darkTheme, fontFamilies, lightTheme } from '@/config/theme'
import { ReducedMotionContext } from '@/hooks/useReducedMotion'
import { ThemeContext } from '@/hooks/useTheme'

const fonts = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.semiBold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
  ...MaterialIcons.font,
}

const useReduceMotionSetting = (): boolean => {
  const [isMotionReduced, setIsMotionReduced] = useState(false)

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => {
      if (isEnabled) setIsMotionReduced(true)
    })
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    )

    return () => subscription.remove()
  }, [])

  return isMotionReduced
}

/**
 * The only subscriber to the system's colour scheme and reduce-motion setting, so every component
 * changes in the same render. Renders `children` once the fonts have loaded or failed to load.
 */
export const ThemeProvider = ({ children }: PropsWithChildren): ReactElement => {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme
  const isMotionReduced = useReduceMotionSetting()
  const [areFontsLoaded, fontError] = useFonts(fonts)
  // `PaperProvider` would reset this theme's animation scale, and so ignore reduced motion.
  const paperTheme = useMemo(
    () => buildPaperTheme(theme, isMotionReduced),
    [theme, isMotionReduced],
  )

  // The background continues the splash screen's colour until the first screen covers it.
  return (
    <ThemeContext value={theme}>
      <ReducedMotionContext value={isMotionReduced}>
        <StatusBar style="light" />
        <View style={[styles.root, { backgroundColor: theme.colors.header }]}>
          <PaperThemeProvider theme={paperTheme}>
            {areFontsLoaded || fontError ? children : null}
          </PaperThemeProvider>
        </View>
      </ReducedMotionContext>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 },
})
