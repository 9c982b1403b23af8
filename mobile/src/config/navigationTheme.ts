import type { Theme as NavigationTheme } from '@react-navigation/native'

import { fontFamilies, type Theme } from '@/config/theme'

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
