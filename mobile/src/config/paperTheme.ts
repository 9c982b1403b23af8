import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper'

import { fontFamilies, typography, type Theme } from '@/config/theme'

// Each weight is a separate font family, so `fontWeight` stays normal.
const baseFonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
})

const fonts = { ...baseFonts, headlineSmall: { ...baseFonts.headlineSmall, ...typography.title } }

export const buildPaperTheme = (
  { isDark, colors, tones }: Theme,
  isMotionReduced: boolean,
): MD3Theme => {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme

  return {
    ...baseTheme,
    fonts,
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: {
      ...baseTheme.colors,
      primary: tones.primary.color,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      backdrop: colors.scrim,
      // Level 3 is a dialog's background.
      elevation: { ...baseTheme.colors.elevation, level3: colors.surface },
    },
  }
}
