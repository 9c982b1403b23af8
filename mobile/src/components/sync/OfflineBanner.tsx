import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { bannerRow } from '@/components/styles'
import { Text } from '@/components/Text'
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'

interface OfflineBannerProps {
  /** The number of queued edits. */
  pendingCount: number
}

const textProps = {
  variant: 'captionStrong',
  tone: 'warning',
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
} as const

export const OfflineBanner = ({ pendingCount }: OfflineBannerProps): ReactElement => {
  const { color, tint } = useTheme().tones.warning

  return (
    <View accessible role="status" style={[styles.banner, { backgroundColor: tint }]}>
      <Icon name="cloud-off" color={color} size={18} />
      <Text {...textProps} style={styles.message}>
        {translate('common.offlineBanner.message')}
      </Text>
      {pendingCount > 0 && (
        <Text {...textProps}>{translate('common.offlineBanner.pending', { pendingCount })}</Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { ...bannerRow, paddingVertical: spacing.sm },
  message: { flex: 1 },
})
