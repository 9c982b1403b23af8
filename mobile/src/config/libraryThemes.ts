import type { Theme as NavigationTheme } from '@react-navigation/native'
import type { MD3Theme, useTheme as usePaperTheme } from 'react-native-paper'

import { fontFamilies, radii, type Theme } from '@/config/theme'

type PaperOverrides = Parameters<typeof usePaperTheme<MD3Theme>>[0]

/** Covers every value that Paper's `TextInput` reads. */
export const buildPaperOverrides = ({ isDark, colors, tones }: Theme): PaperOverrides => ({
  dark: isDark,
  roundness: radii.control,
  fonts: { bodyLarge: { fontFamily: fontFamilies.regular, letterSpacing: 0 } },
  colors: {
    primary: tones.primary.color,
    background: colors.background,
    surfaceVariant: tones.neutral.tint,
    surfaceDisabled: colors.border,
    onSurface: colors.text,
    onSurfaceVariant: tones.neutral.color,
    onSurfaceDisabled: colors.outline,
    outline: colors.outline,
    error: tones.danger.color,
  },
})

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
