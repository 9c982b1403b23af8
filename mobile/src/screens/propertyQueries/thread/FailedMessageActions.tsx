import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { TextButton } from '@/components/buttons/TextButton'
import { FootNote } from '@/components/FootNote'
import { spacing } from '@/config/theme'
import { useSyncEngine } from '@/context/SessionContext'
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard'
import { translate } from '@/lang/i18n'
import type { MessageEdit } from '@/offline/edits/types'

interface FailedMessageActionsProps {
  edit: MessageEdit
}

export const FailedMessageActions = ({ edit }: FailedMessageActionsProps): ReactElement => {
  const engine = useSyncEngine()
  const confirmDiscard = useConfirmDiscard()

  const discardMessage = async (): Promise<void> => {
    if (await confirmDiscard()) engine.discardEdit(edit)
  }

  return (
    <View style={styles.actions}>
      <FootNote icon="error" tone="danger" text={translate('propertyQueries.thread.notSent')} />
      <TextButton
        tone="neutral"
        label={translate('common.discard.confirm')}
        aria-label={translate('propertyQueries.thread.discard')}
        onPress={discardMessage}
      />
      <TextButton
        label={translate('common.retry')}
        aria-label={translate('propertyQueries.thread.retry')}
        onPress={() => engine.retryEdits()}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
  },
})
