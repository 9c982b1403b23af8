import type { Theme as NavigationTheme } from '@react-navigation/native'
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { fontFamilies, radii, type Theme } from '@/config/theme'

type PaperTheme = typeof MD3LightTheme

export const buildPaperTheme = ({ isDark, colors, tones }: Theme): PaperTheme => {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme

  return {
    ...baseTheme,
    roundness: radii.control,
    fonts: {
      ...baseTheme.fonts,
      bodyLarge: {
        ...baseTheme.fonts.bodyLarge,
        fontFamily: fontFamilies.regular,
        letterSpacing: 0,
      },
    },
    colors: {
      ...baseTheme.colors,
      primary: tones.primary.color,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: tones.neutral.color,
      outline: colors.outline,
      error: tones.danger.color,
    },
  }
}

export const buildNavigationTheme = ({ isDark, colors, tones }: Theme): NavigationTheme => ({
  dark: isDark,
  colors: {
    primary: tones.primary.color,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.accent,
  },
  // Each weight is a separate font family, so `fontWeight` stays normal.
  fonts: {
    regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
    medium: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
    bold: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
    heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
  },
})
