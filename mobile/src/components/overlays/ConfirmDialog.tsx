import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { Overlay } from '@/components/overlays/Overlay'
import { getSurfaceStyle } from '@/components/styles'
import { Text } from '@/components/Text'
import { radii, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'

export interface ConfirmOptions {
  title: string
  body?: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void
}

export const ConfirmDialog = ({
  title,
  body,
  confirmLabel,
  cancelLabel = translate('common.cancel'),
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps): ReactElement => {
  const theme = useTheme()

  return (
    <Overlay onDismiss={() => onAnswer(false)} style={styles.overlay}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={[styles.dialog, getSurfaceStyle(theme)]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.message}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {body ? <Text tone="neutral">{body}</Text> : null}
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel} variant="outlined" onPress={() => onAnswer(false)} />
      </View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    flexShrink: 1,
    gap: spacing.md,
    width: '100%',
    maxWidth: 400,
    padding: spacing.xl,
    borderWidth: 1,
    borderRadius: radii.overlay,
  },
  message: { gap: spacing.sm, paddingBottom: spacing.sm },
})
