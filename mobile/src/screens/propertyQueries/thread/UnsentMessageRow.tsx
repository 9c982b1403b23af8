import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { TextButton } from '@/components/buttons/TextButton'
import { FootNote } from '@/components/FootNote'
import { spacing } from '@/config/theme'
import { useSyncEngine } from '@/context/SessionContext'
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useStore } from '@/hooks/useStore'
import { translate } from '@/lang/i18n'
import type { MessageEdit } from '@/offline/edits/types'
import { MessageBubble } from '@/screens/propertyQueries/thread/MessageBubble'

interface UnsentMessageRowProps {
  edit: MessageEdit
}

export const UnsentMessageRow = ({ edit }: UnsentMessageRowProps): ReactElement => {
  const engine = useSyncEngine()
  const isOnline = useIsOnline()
  const confirmDiscard = useConfirmDiscard()
  const hasFailed = useStore(engine.queue.failureCount) > 0 && isOnline
  const captionKey = isOnline ? 'propertyQueries.thread.sending' : 'propertyQueries.thread.waiting'

  const discardMessage = async (): Promise<void> => {
    if (await confirmDiscard()) engine.discardEdit(edit)
  }

  return (
    <View style={styles.row}>
      <MessageBubble body={edit.text} caption={hasFailed ? undefined : translate(captionKey)} />
      {hasFailed && (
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
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
  },
})
