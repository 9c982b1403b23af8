import type { ReactElement, Ref } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'

import { Spinner } from '@/components/states/Spinner'
import { OfflineNote } from '@/components/sync/OfflineNote'
import { spacing } from '@/config/theme'
import { useNow } from '@/context/ClockContext'
import type { PagedQueryState } from '@/hooks/queryState'
import { useUnsentMessages } from '@/hooks/useEdits'
import { translate } from '@/lang/i18n'
import type { MessageEdit } from '@/offline/edits/types'
import { SentMessageRow } from '@/screens/propertyQueries/thread/SentMessageRow'
import { UnsentMessageRow } from '@/screens/propertyQueries/thread/UnsentMessageRow'
import type { Member, QueryMessage } from '@/types/api'
import { groupByDay } from '@/utils/daySections'

interface MessageListProps {
  ref: Ref<FlatList>
  queryId: string
  messagesQuery: PagedQueryState<QueryMessage>
  /** Whether the device has only the thread's last message. */
  isPartial: boolean
  members?: readonly Member[]
}

/** Inverted, so that it opens at the newest message and loads older ones upwards. */
export const MessageList = ({
  ref,
  queryId,
  messagesQuery,
  isPartial,
  members,
}: MessageListProps): ReactElement => {
  const now = useNow()
  const { data: sentMessages = [], loadMore, isLoadingMore } = messagesQuery
  const unsentMessages = useUnsentMessages(queryId, sentMessages)
  const days = groupByDay(sentMessages, ({ createdAt }) => createdAt, now)
  const dayTitlesByMessageId = new Map(days.map(({ data, title }) => [data.at(-1)?.id, title]))

  return (
    <FlatList<QueryMessage | MessageEdit>
      ref={ref}
      inverted
      data={[...unsentMessages, ...sentMessages]}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) =>
        'text' in item ? (
          <UnsentMessageRow edit={item} />
        ) : (
          <SentMessageRow
            message={item}
            members={members}
            dayTitle={dayTitlesByMessageId.get(item.id)}
          />
        )
      }
      ListFooterComponent={
        <>
          {isPartial && (
            <View style={styles.footer}>
              <OfflineNote text={translate('sync.partialData.earlierMessages')} />
            </View>
          )}
          {isLoadingMore && <Spinner style={styles.footer} />}
        </>
      }
      onEndReached={loadMore}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  // In an inverted list, `flex-end` is the top of the screen and `paddingTop` is at the bottom.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  footer: { paddingTop: spacing.md },
})
