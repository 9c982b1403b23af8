import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { LineIcon } from '@/components/LineIcon'
import { Text } from '@/components/Text'
import { spacing, type Tone } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import type { IconName } from '@/types/ui'

interface FootNoteProps {
  icon: IconName
  text: string
  tone?: Tone
  isCentered?: boolean
}

const ICON_SIZE = 15

export const FootNote = ({
  icon,
  text,
  tone = 'neutral',
  isCentered = false,
}: FootNoteProps): ReactElement => {
  const { tones } = useTheme()
  const iconSize = ICON_SIZE * useWindowDimensions().fontScale

  return (
    <View style={[styles.note, isCentered && styles.centered]}>
      <LineIcon name={icon} color={tones[tone].color} size={iconSize} textVariant="caption" />
      <Text variant="caption" tone={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  centered: { justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  text: { flexShrink: 1 },
})
