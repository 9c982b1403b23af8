import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { getShadowStyle, getSurfaceStyle } from '@/components/styles'
import { radii, spacing } from '@/config/theme'
import { useBottomInset } from '@/hooks/useBottomInset'
import { useTheme } from '@/hooks/useTheme'
import type { Action, IconName } from '@/types/ui'

interface FloatingButtonProps extends Action {
  icon: IconName
}

export const FloatingButton = (buttonProps: FloatingButtonProps): ReactElement => {
  const theme = useTheme()
  const bottom = useBottomInset() + spacing.lg

  // The opaque container hides the list behind a translucent pressed or disabled button.
  return (
    <View style={[styles.container, getSurfaceStyle(theme), getShadowStyle(theme), { bottom }]}>
      <Button {...buttonProps} style={styles.button} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: spacing.lg, maxWidth: '90%', borderRadius: radii.card },
  button: { paddingHorizontal: spacing.lg, borderRadius: radii.card },
})
