import type { ReactElement } from 'react'

import { Text } from '@/components/Text'
import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { translate } from '@/lang/i18n'
import type { MessageEdit } from '@/offline/edits/types'
import { FailedMessageActions } from '@/screens/propertyQueries/thread/FailedMessageActions'
import { useDeliveryState } from '@/screens/propertyQueries/thread/useDeliveryState'
import { PersonAvatar } from '@/screens/tasks/PersonAvatar'
import { formatUpdateTime } from '@/screens/tasks/updates/describeUpdates'
import { UPDATE_SYMBOL_SIZE, UpdateRow } from '@/screens/tasks/updates/UpdateRow'
import type { Member, TaskComment } from '@/types/api'

interface CommentRowProps {
  /** A comment that is still in the edit queue is a `MessageEdit`. */
  comment: TaskComment | MessageEdit
  members: readonly Member[]
}

export const CommentRow = ({ comment, members }: CommentRowProps): ReactElement => {
  const now = useNow()
  const user = useUser()
  const delivery = useDeliveryState()
  const isSent = 'author' in comment
  const author =
    isSent && comment.authorId !== user.id
      ? comment.author
      : { ...user, shortName: translate('common.you') }

  return (
    <UpdateRow
      leading={<PersonAvatar person={author} members={members} size={UPDATE_SYMBOL_SIZE} />}
      heading={<Text variant="bodyStrong">{author.shortName}</Text>}
      caption={isSent ? formatUpdateTime(comment.createdAt, now) : delivery.caption}
    >
      <Text selectable>{isSent ? comment.body : comment.text}</Text>
      {!isSent && delivery.hasFailed && <FailedMessageActions edit={comment} />}
    </UpdateRow>
  )
}
