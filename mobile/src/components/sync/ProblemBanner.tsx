import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { bannerRow } from '@/components/styles'
import { Text } from '@/components/Text'
import { MAX_COMPACT_FONT_SCALE, type Tone } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'

interface ProblemBannerProps {
  tone: Tone
  message: string
  /** Text buttons. */
  children: ReactNode
}

export const ProblemBanner = ({ tone, message, children }: ProblemBannerProps): ReactElement => {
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
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  message: { flex: 1 },
})
