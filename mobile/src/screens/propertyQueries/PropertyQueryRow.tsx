import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Avatar } from '@/components/Avatar'
import { ListRow } from '@/components/list/ListRow'
import { Text } from '@/components/Text'
import { radii, spacing } from '@/config/theme'
import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import type { Member, PropertyQuery } from '@/types/api'
import { formatShortDate, formatTime } from '@/utils/dateFormat'
import { countDaysUntil } from '@/utils/dates'
import { joinLabels } from '@/utils/text'

interface PropertyQueryRowProps {
  propertyQuery: PropertyQuery
  members?: readonly Member[]
}

export const PropertyQueryRow = memo(
  ({ propertyQuery, members }: PropertyQueryRowProps): ReactElement => {
    const navigation = useNavigation<RootNavigation>()
    const { tones } = useTheme()
    const now = useNow()
    const user = useUser()
    const { id, settlementId, title, hasUnread, lastMessage } = propertyQuery
    const { author, body, createdAt } = lastMessage
    const authorRole = members?.find(({ userId }) => userId === author.id)?.role
    const time =
      countDaysUntil(createdAt, now) === 0 ? formatTime(createdAt) : formatShortDate(createdAt, now)
    const preview = translate('propertyQueries.list.lastMessage', {
      name: author.id === user.id ? translate('common.you') : author.shortName,
      body: body.replace(/\s+/g, ' '),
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
        leading={<Avatar name={author.displayName} role={authorRole} size={40} />}
        trailing={
          <View style={styles.status}>
            <Text
              variant={hasUnread ? 'captionStrong' : 'caption'}
              tone={hasUnread ? 'primary' : 'neutral'}
            >
              {time}
            </Text>
            {hasUnread && (
              <View style={[styles.unreadDot, { backgroundColor: tones.primary.color }]} />
            )}
          </View>
        }
        onPress={() => navigation.navigate('PropertyQueryThread', { settlementId, queryId: id })}
      >
        <Text variant="caption" tone={hasUnread ? undefined : 'neutral'} numberOfLines={2}>
          {preview}
        </Text>
      </ListRow>
    )
  },
)

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', gap: spacing.xs },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill },
})
