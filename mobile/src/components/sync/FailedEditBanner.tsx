import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { TextButton } from '@/components/buttons/TextButton'
import { Icon } from '@/components/Icon'
import { bannerRow } from '@/components/styles'
import { Text } from '@/components/Text'
import { MAX_COMPACT_FONT_SCALE } from '@/config/theme'
import { useConfirm } from '@/context/ConfirmContext'
import { useSyncEngine } from '@/context/SessionContext'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import type { Edit } from '@/offline/edits/types'

interface FailedEditBannerProps {
  edit: Edit
  canDiscard: boolean
}

export const FailedEditBanner = ({ edit, canDiscard }: FailedEditBannerProps): ReactElement => {
  const { color, tint } = useTheme().tones.danger
  const engine = useSyncEngine()
  const confirm = useConfirm()
  const { title } = edit

  const confirmDiscard = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: translate('sync.failedEdit.discardTitle'),
      body: translate('sync.failedEdit.discardBody', { title }),
      confirmLabel: translate('sync.failedEdit.discardConfirm'),
      isDestructive: true,
    })
    if (isConfirmed) await engine.discardEdit(edit)
  }

  return (
    <View aria-live="polite" style={[bannerRow, { backgroundColor: tint }]}>
      <Icon name="sync-problem" color={color} size={18} />
      <Text
        variant="captionStrong"
        tone="danger"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {translate('sync.failedEdit.message', { title })}
      </Text>
      {canDiscard && (
        <TextButton
          label={translate('sync.failedEdit.discard')}
          tone="danger"
          onPress={confirmDiscard}
        />
      )}
      <TextButton
        label={translate('common.retry')}
        aria-label={translate('sync.failedEdit.retryLabel')}
        onPress={() => engine.retryEdits()}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  message: { flex: 1 },
})
