import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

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
}: SectionHeaderProps): ReactElement => (
  <View style={[styles.header, action && styles.headerWithAction]}>
    <Text role="heading" variant="label" tone={tone} style={styles.title}>
      {title}
    </Text>
    {action && <TextButton {...action} />}
  </View>
)

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: 2 },
  // The action's touch target extends into the surrounding gaps, so every header is equally high.
  headerWithAction: { marginVertical: (typography.label.lineHeight - sizes.touchTarget) / 2 },
  title: { flex: 1 },
})
