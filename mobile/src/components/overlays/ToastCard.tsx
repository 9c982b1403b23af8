import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { TextButton } from '@/components/buttons/TextButton'
import { Touchable } from '@/components/buttons/Touchable'
import { IconTile } from '@/components/IconTile'
import { getShadowStyle, getSurfaceStyle } from '@/components/styles'
import { Text } from '@/components/Text'
import { radii, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import { joinLabels } from '@/utils/text'
import { hideMatchingToast, type ToastContent } from '@/utils/toast'

interface ToastCardProps {
  toast: ToastContent
}

export const ToastCard = ({ toast }: ToastCardProps): ReactElement => {
  const { title, body, caption, tone, icon, action, onPress } = toast
  const theme = useTheme()
  // On a dark background, the shadow does not separate the toast from the cards below it.
  const borderStyle = theme.isDark && { borderColor: theme.colors.outline }

  // The toast is hidden first, because `callback` may show another.
  const buildPressHandler = (callback?: () => unknown) => (): void => {
    hideMatchingToast((candidate) => candidate === toast)
    callback?.()
  }

  return (
    <View
      role="alert"
      style={[styles.card, getSurfaceStyle(theme), getShadowStyle(theme), borderStyle]}
    >
      <Touchable
        aria-label={joinLabels(title, body, caption)}
        onPress={buildPressHandler(onPress)}
        style={styles.message}
      >
        <IconTile icon={icon} tone={tone} />
        <View style={styles.lines}>
          <Text variant="bodyStrong" numberOfLines={4}>
            {title}
          </Text>
          {body ? (
            <Text variant="caption" tone="neutral" numberOfLines={4}>
              {body}
            </Text>
          ) : null}
          {caption ? (
            <Text variant="caption" tone="neutral" numberOfLines={1}>
              {caption}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {action && (
        <TextButton
          label={action.label}
          onPress={buildPressHandler(action.onPress)}
          style={styles.action}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderWidth: 1, borderRadius: radii.card },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  lines: { flex: 1 },
  action: { maxWidth: '35%', marginRight: spacing.md },
})
