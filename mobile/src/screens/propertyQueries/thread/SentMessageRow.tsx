import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { useUser } from '@/context/SessionContext'
import { findMemberRole } from '@/screens/members/memberLookup'
import { MessageBubble } from '@/screens/propertyQueries/thread/MessageBubble'
import type { Member, QueryMessage } from '@/types/api'
import { formatTime } from '@/utils/dateFormat'

interface SentMessageRowProps {
  message: QueryMessage
  members?: readonly Member[]
  /** Set on the first message of a day. */
  dayTitle?: string
}

export const SentMessageRow = memo(function SentMessageRow({
  message,
  members = [],
  dayTitle,
}: SentMessageRowProps): ReactElement {
  const user = useUser()
  const { author, body, createdAt } = message

  return (
    <View style={styles.row}>
      {dayTitle ? (
        <Text role="heading" variant="caption" tone="neutral" style={styles.dayTitle}>
          {dayTitle}
        </Text>
      ) : null}
      <MessageBubble
        body={body}
        caption={formatTime(createdAt)}
        author={author.id === user.id ? undefined : author}
        authorRole={findMemberRole(members, author.id)}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingTop: spacing.md },
  dayTitle: { textAlign: 'center' },
})
