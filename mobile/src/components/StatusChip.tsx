import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { radii, spacing, type Tone } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import type { IconName } from '@/types/ui'

interface StatusChipProps {
  label: string
  tone: Tone
  icon?: IconName
}

export const StatusChip = ({ label, tone, icon }: StatusChipProps): ReactElement => {
  const { color, tint } = useTheme().tones[tone]

  return (
    <View style={styles.container}>
      <View style={[styles.chip, { backgroundColor: tint }]}>
        {icon && <Icon name={icon} color={color} size={14} />}
        <Text variant="chip" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  // Keeps the chip as narrow as its label inside a column.
  container: { flexDirection: 'row', flexShrink: 1 },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
})
