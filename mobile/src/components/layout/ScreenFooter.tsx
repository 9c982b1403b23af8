import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { getSurfaceStyle } from '@/components/styles'
import { spacing } from '@/config/theme'
import { useBottomInset } from '@/hooks/useBottomInset'
import { useTheme } from '@/hooks/useTheme'

export const ScreenFooter = ({ children }: PropsWithChildren): ReactElement => {
  const theme = useTheme()
  const paddingBottom = useBottomInset() + spacing.md

  return <View style={[styles.footer, getSurfaceStyle(theme), { paddingBottom }]}>{children}</View>
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
})
