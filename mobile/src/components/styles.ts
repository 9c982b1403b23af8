import type { ViewStyle } from 'react-native'

import { sizes, spacing, type Theme } from '@/config/theme'

/** The smallest allowed touch target, with its content centred. */
export const squareTouchTarget = {
  width: sizes.touchTarget,
  height: sizes.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
} as const satisfies ViewStyle

/** A one-line banner below the header. */
export const bannerRow = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.sm,
  paddingHorizontal: spacing.lg,
} as const satisfies ViewStyle

/** Returns the fill and border colour of cards and bars. */
export const getSurfaceStyle = ({ colors }: Theme): ViewStyle => ({
  backgroundColor: colors.surface,
  borderColor: colors.border,
})

/** Returns the shadow of an element that floats above the screen's content. */
export const getShadowStyle = ({ colors }: Theme): ViewStyle => ({
  boxShadow: `0 6px 18px ${colors.shadow}`,
})
