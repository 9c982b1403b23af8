import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { ProgressView, type ProgressProps } from '@/components/progress/ProgressView'
import { Text } from '@/components/Text'
import { radii, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'

interface ProgressBarProps extends ProgressProps {
  isCompact?: boolean
}

export const ProgressBar = ({
  percent,
  label,
  tone = 'primary',
  isCompact = false,
}: ProgressBarProps): ReactElement => {
  const { tones } = useTheme()

  return (
    <ProgressView percent={percent} label={label} style={[styles.row, isCompact && styles.compact]}>
      <View style={[styles.track, { backgroundColor: tones.neutral.tint }]}>
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].color }]} />
      </View>
      <Text variant={isCompact ? 'chip' : 'bodyStrong'}>
        {translate('common.percent', { percent })}
      </Text>
    </ProgressView>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compact: { gap: spacing.xs },
  track: { flex: 1, minWidth: spacing.xl, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: 8, borderRadius: radii.pill },
})
