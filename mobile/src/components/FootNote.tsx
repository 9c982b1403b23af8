import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { spacing, typography, type Tone } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import type { IconName } from '@/types/ui'

interface FootNoteProps {
  icon: IconName
  text: string
  tone?: Tone
  isCentered?: boolean
}

export const FootNote = ({
  icon,
  text,
  tone = 'neutral',
  isCentered = false,
}: FootNoteProps): ReactElement => {
  const { tones } = useTheme()
  const { fontScale } = useWindowDimensions()

  return (
    <View style={[styles.note, isCentered && styles.centered]}>
      <View style={[styles.icon, { height: typography.caption.lineHeight * fontScale }]}>
        <Icon name={icon} color={tones[tone].color} size={15} />
      </View>
      <Text variant="caption" tone={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.xs },
  centered: { justifyContent: 'center', paddingVertical: spacing.xs },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
})
