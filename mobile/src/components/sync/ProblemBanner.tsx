import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { TextButton } from '@/components/buttons/TextButton'
import { Icon } from '@/components/Icon'
import { bannerRow } from '@/components/styles'
import { Text } from '@/components/Text'
import { MAX_COMPACT_FONT_SCALE, spacing, type Tone } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'

interface ProblemBannerProps {
  tone: Tone
  message: string
  actions: readonly ComponentProps<typeof TextButton>[]
}

export const ProblemBanner = ({ tone, message, actions }: ProblemBannerProps): ReactElement => {
  const { color, tint } = useTheme().tones[tone]

  return (
    <View aria-live="polite" style={[bannerRow, { backgroundColor: tint }]}>
      <Icon name="sync-problem" color={color} size={18} />
      <Text
        variant="captionStrong"
        tone={tone}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {actions.map((action) => (
        <TextButton
          key={action.label}
          {...action}
          style={styles.action}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { marginLeft: spacing.xs },
})
