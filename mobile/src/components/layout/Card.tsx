import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { Touchable } from '@/components/buttons/Touchable'
import { getSurfaceStyle } from '@/components/styles'
import { radii, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'

type CardProps = { children: ReactNode; style?: StyleProp<ViewStyle> } & (
  { onPress: () => void; 'aria-label': string } | { onPress?: undefined; 'aria-label'?: undefined }
)

export const Card = ({ children, style, ...pressProps }: CardProps): ReactElement => {
  const cardStyle = [styles.card, getSurfaceStyle(useTheme()), style]

  if (!pressProps.onPress) return <View style={cardStyle}>{children}</View>

  return (
    <Touchable {...pressProps} style={cardStyle}>
      {children}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderWidth: 1, borderRadius: radii.card },
})
