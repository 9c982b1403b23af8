import { useDeferredValue, type ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Dialog } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button } from '@/components/buttons/Button'
import { Text } from '@/components/Text'
import { radii, spacing } from '@/config/theme'
import { useOverlayOpening } from '@/hooks/useOverlayOpening'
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

const MAX_WIDTH = 400

export const ConfirmDialog = ({
  title,
  body,
  confirmLabel,
  cancelLabel = translate('common.cancel'),
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps): ReactElement => {
  const { colors } = useTheme()
  const windowSize = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const width = Math.min(windowSize.width - 2 * spacing.xl, MAX_WIDTH)
  const maxHeight = windowSize.height - insets.top - insets.bottom - 2 * spacing.xl
  // False for the first render, because Paper fades a dialog in only when `visible` changes.
  const isVisible = useDeferredValue(true, false)

  useOverlayOpening()

  return (
    <Dialog
      visible={isVisible}
      onDismiss={() => onAnswer(false)}
      style={[styles.dialog, { width, maxHeight, borderColor: colors.border }]}
    >
      <View role="alertdialog" aria-modal aria-label={title} style={styles.content}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.message}>
          <Dialog.Title style={styles.title}>{title}</Dialog.Title>
          {body ? <Text tone="neutral">{body}</Text> : null}
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel} variant="outlined" onPress={() => onAnswer(false)} />
      </View>
    </Dialog>
  )
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderWidth: 1,
    borderRadius: radii.overlay,
  },
  content: { flexShrink: 1, gap: spacing.md, margin: spacing.xl },
  message: { gap: spacing.sm, paddingBottom: spacing.sm },
  title: { marginTop: 0, marginBottom: 0, marginHorizontal: 0 },
})
