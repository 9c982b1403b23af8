import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { ListRow } from '@/components/list/ListRow'
import { Text } from '@/components/Text'
import { UnreadDot } from '@/components/UnreadDot'
import { spacing } from '@/config/theme'
import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import { PersonAvatar } from '@/screens/tasks/PersonAvatar'
import type { Member, PropertyQuery } from '@/types/api'
import { formatShortDate, formatTime } from '@/utils/dateFormat'
import { countDaysUntil } from '@/utils/dates'
import { createExcerpt } from '@/utils/excerpt'
import { joinLabels } from '@/utils/text'

interface PropertyQueryRowProps {
  propertyQuery: PropertyQuery
  members?: readonly Member[]
}

export const PropertyQueryRow = memo(function PropertyQueryRow({
  propertyQuery,
  members = [],
}: PropertyQueryRowProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const now = useNow()
  const user = useUser()
  const { id, settlementId, title, hasUnread, lastMessage } = propertyQuery
  const { author, body, createdAt } = lastMessage
  const time =
    countDaysUntil(createdAt, now) === 0 ? formatTime(createdAt) : formatShortDate(createdAt, now)
  const preview = translate('propertyQueries.list.lastMessage', {
    name: author.id === user.id ? translate('common.you') : author.shortName,
    body: createExcerpt(body),
  })

  return (
    <ListRow
      title={title}
      aria-label={joinLabels(
        title,
        hasUnread && translate('propertyQueries.list.unread'),
        time,
        preview,
      )}
      leading={<PersonAvatar person={author} members={members} size={40} />}
      trailing={
        <View style={styles.status}>
          <Text
            variant={hasUnread ? 'captionStrong' : 'caption'}
            tone={hasUnread ? 'primary' : 'neutral'}
          >
            {time}
          </Text>
          {hasUnread && <UnreadDot />}
        </View>
      }
      onPress={() => navigation.navigate('PropertyQueryThread', { settlementId, queryId: id })}
    >
      <Text variant="caption" tone={hasUnread ? undefined : 'neutral'} numberOfLines={2}>
        {preview}
      </Text>
    </ListRow>
  )
})

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', gap: spacing.xs },
})
