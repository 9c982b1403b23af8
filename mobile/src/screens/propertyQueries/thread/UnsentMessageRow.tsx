import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { TextButton } from '@/components/buttons/TextButton'
import { FootNote } from '@/components/FootNote'
import { spacing } from '@/config/theme'
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard'
import { useIsOnline } from '@/hooks/useIsOnline'
import { translate } from '@/lang/i18n'
import { MessageBubble } from '@/screens/propertyQueries/thread/MessageBubble'
import type {
  MessageOutbox,
  UnsentMessage,
} from '@/screens/propertyQueries/thread/useMessageOutbox'

interface UnsentMessageRowProps {
  message: UnsentMessage
  outbox: MessageOutbox
}

export const UnsentMessageRow = ({ message, outbox }: UnsentMessageRowProps): ReactElement => {
  const isOnline = useIsOnline()
  const confirmDiscard = useConfirmDiscard()

  const discardMessage = async (): Promise<void> => {
    if (await confirmDiscard()) outbox.discardMessage(message)
  }

  return (
    <View style={styles.row}>
      <MessageBubble
        body={message.body}
        caption={message.hasFailed ? undefined : translate('propertyQueries.thread.sending')}
      />
      {message.hasFailed && (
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
            disabled={!isOnline}
            onPress={() => outbox.retryMessage(message)}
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
