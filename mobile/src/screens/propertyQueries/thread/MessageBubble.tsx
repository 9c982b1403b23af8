import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Avatar } from '@/components/Avatar'
import { getSurfaceStyle } from '@/components/styles'
import { Text } from '@/components/Text'
import { radii, roleTones, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import type { Person, Role } from '@/types/api'
import { joinLabels } from '@/utils/text'

interface MessageBubbleProps {
  body: string
  /** The time, or the delivery state of an unsent message. */
  caption?: string
  /** Omit it for the user's own message. */
  author?: Person
  /** Absent once the author has left the settlement. */
  authorRole?: Role
}

export const MessageBubble = ({
  body,
  caption,
  author,
  authorRole,
}: MessageBubbleProps): ReactElement => {
  const theme = useTheme()
  const authorName = author?.shortName ?? translate('common.you')
  const roleLabel = author && authorRole && translate(`common.roles.${authorRole}`)
  const ownTextStyle = !author && { color: theme.colors.onPrimary }
  const bubbleStyle = author
    ? [styles.bordered, getSurfaceStyle(theme)]
    : { backgroundColor: theme.tones.primary.color }

  return (
    <View style={[styles.row, author ? styles.incomingRow : styles.ownRow]}>
      {author && <Avatar name={author.displayName} role={authorRole} />}
      <View
        accessible
        aria-label={joinLabels(authorName, roleLabel, body, caption)}
        style={[styles.bubble, bubbleStyle]}
      >
        {author && (
          <Text variant="chip" tone={authorRole ? roleTones[authorRole] : 'neutral'}>
            {authorName}
            {roleLabel && ` · ${roleLabel}`}
          </Text>
        )}
        <Text selectable style={ownTextStyle}>
          {body}
        </Text>
        {caption ? (
          <Text variant="caption" tone="neutral" style={ownTextStyle}>
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  incomingRow: { paddingRight: spacing.xxl },
  ownRow: { justifyContent: 'flex-end', paddingLeft: spacing.xxl * 2 },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  bordered: { borderWidth: 1 },
})
