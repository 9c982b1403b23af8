import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { radii, spacing, type Tone } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'

interface ValueBoxProps {
  tone: Tone
  label: string
  value: string
}

export const ValueBox = ({ tone, label, value }: ValueBoxProps): ReactElement => (
  <View style={[styles.box, { backgroundColor: useTheme().tones[tone].tint }]}>
    <Text variant="caption" tone="neutral">
      {label}
    </Text>
    <Text selectable>{value}</Text>
  </View>
)

const styles = StyleSheet.create({
  box: { padding: spacing.md, borderRadius: radii.control },
})
