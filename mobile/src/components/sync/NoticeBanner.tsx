import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/buttons/IconButton'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/config/theme'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import { joinLabels } from '@/utils/text'
import type { ToastContent } from '@/utils/toast'

interface NoticeBannerProps {
  notice: ToastContent
  onDismiss: () => void
}

const textProps = {
  variant: 'caption',
  numberOfLines: 3,
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
} as const

export const NoticeBanner = ({
  notice: { title, body, caption, tone, icon },
  onDismiss,
}: NoticeBannerProps): ReactElement => {
  const { color, tint } = useTheme().tones[tone]

  useAnnouncement(joinLabels(title, body, caption))

  return (
    <View style={[styles.banner, { backgroundColor: tint }]}>
      <View accessible role="alert" style={styles.message}>
        <Icon name={icon} color={color} size={18} />
        <View style={styles.text}>
          <Text {...textProps} variant="captionStrong" tone={tone}>
            {title}
          </Text>
          {body ? <Text {...textProps}>{body}</Text> : null}
          {caption ? <Text {...textProps}>{caption}</Text> : null}
        </View>
      </View>
      <IconButton
        icon="close"
        label={translate('sync.dismissNotice')}
        color={color}
        onPress={onDismiss}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  message: { flex: 1, flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
  text: { flex: 1 },
})
