import { useRef, useState, type ReactElement } from 'react'
import type { FlatList } from 'react-native'

import { FootNote } from '@/components/FootNote'
import { KeyboardScreen } from '@/components/layout/KeyboardScreen'
import { ScreenFooter } from '@/components/layout/ScreenFooter'
import { QueryScreen } from '@/components/sync/QueryScreen'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useQueryMessages } from '@/hooks/usePropertyQueries'
import { useSettlement } from '@/hooks/useSettlements'
import { translate } from '@/lang/i18n'
import { MessageComposer } from '@/screens/propertyQueries/thread/MessageComposer'
import { MessageList } from '@/screens/propertyQueries/thread/MessageList'
import { MessagesSkeleton } from '@/screens/propertyQueries/thread/MessagesSkeleton'
import { ThreadHeader } from '@/screens/propertyQueries/thread/ThreadHeader'
import { useMessageOutbox } from '@/screens/propertyQueries/thread/useMessageOutbox'
import type { PropertyQuery } from '@/types/api'

interface ThreadProps {
  propertyQuery: PropertyQuery
}

export const Thread = ({ propertyQuery }: ThreadProps): ReactElement => {
  const { id, settlementId, permissions } = propertyQuery
  const { data: settlement } = useSettlement(settlementId)
  const messagesQuery = useQueryMessages(settlementId, id)
  const outbox = useMessageOutbox(propertyQuery, messagesQuery.data)
  const [draft, setDraft] = useState('')
  const listRef = useRef<FlatList>(null)
  useDiscardGuard(draft.trim() !== '' || outbox.unsentMessages.length > 0)

  const sendDraft = (body: string): void => {
    outbox.sendMessage(body)
    setDraft('')
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }

  return (
    <KeyboardScreen>
      <ThreadHeader propertyQuery={propertyQuery} settlement={settlement} />
      <QueryScreen query={messagesQuery} skeleton={<MessagesSkeleton />}>
        {() => (
          <MessageList
            ref={listRef}
            messagesQuery={messagesQuery}
            outbox={outbox}
            members={settlement?.members}
          />
        )}
      </QueryScreen>
      <ScreenFooter>
        {permissions.canReply ? (
          <MessageComposer
            text={draft}
            canSend={messagesQuery.status === 'ready'}
            onChange={setDraft}
            onSend={sendDraft}
          />
        ) : (
          <FootNote icon="lock" text={translate('propertyQueries.thread.closed')} isCentered />
        )}
      </ScreenFooter>
    </KeyboardScreen>
  )
}
