import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { TextButton } from '@/components/buttons/TextButton'
import { Text } from '@/components/Text'
import { sizes, spacing, typography, type Tone } from '@/config/theme'
import type { Action } from '@/types/ui'

export interface SectionHeaderProps {
  title: string
  tone?: Tone
  action?: Action
}

export const SectionHeader = ({
  title,
  tone = 'neutral',
  action,
}: SectionHeaderProps): ReactElement => {
  const titleHeight = typography.label.lineHeight * useWindowDimensions().fontScale
  // The action's touch target extends into the surrounding gaps, so every header is equally high.
  const marginVertical = Math.min(0, (titleHeight - sizes.touchTarget) / 2)

  return (
    <View style={[styles.header, action && { marginVertical }]}>
      <Text role="heading" variant="label" tone={tone} style={styles.title}>
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: 2 },
  title: { flex: 1 },
})
