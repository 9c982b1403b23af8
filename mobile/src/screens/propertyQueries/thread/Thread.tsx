import { useRef, type ReactElement } from 'react'
import type { FlatList } from 'react-native'

import { FootNote } from '@/components/FootNote'
import { KeyboardScreen } from '@/components/layout/KeyboardScreen'
import { ScreenFooter } from '@/components/layout/ScreenFooter'
import { QueryScreen } from '@/components/sync/QueryScreen'
import { useDraft } from '@/hooks/useDraft'
import { useEditActions } from '@/hooks/useEdits'
import { useOfflineRows } from '@/hooks/useOfflineRows'
import { useQueryMessages } from '@/hooks/usePropertyQueries'
import { useSettlement } from '@/hooks/useSettlements'
import { translate } from '@/lang/i18n'
import { MessageComposer } from '@/screens/propertyQueries/thread/MessageComposer'
import { MessageList } from '@/screens/propertyQueries/thread/MessageList'
import { MessagesSkeleton } from '@/screens/propertyQueries/thread/MessagesSkeleton'
import { ThreadHeader } from '@/screens/propertyQueries/thread/ThreadHeader'
import type { PropertyQuery } from '@/types/api'

interface ThreadProps {
  propertyQuery: PropertyQuery
}

export const Thread = ({ propertyQuery }: ThreadProps): ReactElement => {
  const { id, settlementId, lastMessage, permissions } = propertyQuery
  const { data: settlement } = useSettlement(settlementId)
  const savedMessages = useQueryMessages(settlementId, id)
  const messagesQuery = useOfflineRows(savedMessages, savedMessages.data ?? [lastMessage])
  const { sendMessage } = useEditActions()
  const [draft, saveDraft] = useDraft(settlementId, id)
  const listRef = useRef<FlatList>(null)

  const sendDraft = (body: string): void => {
    sendMessage('createQueryMessage', propertyQuery, body)
    saveDraft('')
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }

  return (
    <KeyboardScreen>
      <ThreadHeader propertyQuery={propertyQuery} settlement={settlement} />
      <QueryScreen query={messagesQuery} skeleton={<MessagesSkeleton />}>
        {() => (
          <MessageList
            ref={listRef}
            queryId={id}
            messagesQuery={messagesQuery}
            isPartial={!savedMessages.data}
            members={settlement?.members}
          />
        )}
      </QueryScreen>
      <ScreenFooter>
        {(permissions.canReply || draft !== '') && (
          <MessageComposer
            label={translate('propertyQueries.thread.reply')}
            text={draft}
            canSend={permissions.canReply && messagesQuery.status === 'ready'}
            onChange={saveDraft}
            onSend={sendDraft}
          />
        )}
        {!permissions.canReply && (
          <FootNote icon="lock" text={translate('propertyQueries.thread.closed')} isCentered />
        )}
      </ScreenFooter>
    </KeyboardScreen>
  )
}
