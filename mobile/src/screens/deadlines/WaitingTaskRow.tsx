import type { ReactElement } from 'react'

import { Avatar } from '@/components/Avatar'
import { FootNote } from '@/components/FootNote'
import { ListRow } from '@/components/list/ListRow'
import { Text } from '@/components/Text'
import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { translate } from '@/lang/i18n'
import { openRecord } from '@/navigation/rootNavigation'
import type { Syncable } from '@/offline/edits/types'
import { AddressLine } from '@/screens/deadlines/AddressLine'
import { formatQuote } from '@/screens/deadlines/formatQuote'
import { RemindButton } from '@/screens/tasks/updates/RemindButton'
import { useSyncText } from '@/screens/tasks/useSyncText'
import type { Deadline, FollowUp, Person } from '@/types/api'
import { splitAddress } from '@/utils/address'
import { formatTime } from '@/utils/dateFormat'
import { formatElapsedTime, formatTimeLeft } from '@/utils/relativeTime'
import { joinLabels } from '@/utils/text'
import { getUrgency, urgencyTones } from '@/utils/urgency'

interface WaitingTaskRowProps {
  deadline: Syncable<Deadline>
  assignee: Person
}

/** One or two lines, of which the first names `assignee`. */
const describeFollowUp = (
  followUp: FollowUp | undefined,
  assignee: Person,
  userId: string,
): string[] => {
  const name = assignee.shortName
  if (!followUp) return [translate('deadlines.waitingOn', { name })]

  const { extensionRequest, seenAt, lastComment } = followUp
  if (extensionRequest) return [translate('taskUpdates.extension.heading', { name })]

  const seenText = translate(seenAt ? 'deadlines.seen' : 'deadlines.notSeen', { name })
  if (!lastComment) return [seenText]

  const quote = formatQuote(lastComment.author, lastComment.body, userId)
  return seenAt && lastComment.authorId === assignee.id ? [quote] : [seenText, quote]
}

export const WaitingTaskRow = ({ deadline, assignee }: WaitingTaskRowProps): ReactElement => {
  const now = useNow()
  const isCompactLayout = useIsCompactLayout()
  const syncText = useSyncText(deadline)
  const { id, settlementId, title, dueAt, followUp } = deadline

  const urgency = getUrgency(deadline, now)
  const isOverdue = urgency === 'overdue'
  const address = splitAddress(deadline.settlementAddress).firstLine
  const dueText = isOverdue ? formatTimeLeft(dueAt, now) : formatTime(dueAt)
  const lines = describeFollowUp(followUp, assignee, useUser().id)
  const hasRequest = Boolean(followUp?.extensionRequest)
  // Before the due time, a request for more time needs an answer and not a reminder.
  const offersRemind = !deadline.isWaitingToSync && (isOverdue || !hasRequest)
  const lastReminder = followUp?.lastReminder ?? null

  return (
    <ListRow
      title={title}
      aria-label={joinLabels(title, address, dueText, lines, syncText)}
      leading={
        !isCompactLayout && <Avatar name={assignee.displayName} role={followUp?.assigneeRole} />
      }
      trailingControl={
        offersRemind && <RemindButton task={{ id, title, assignee, lastReminder }} />
      }
      hasChevron={!offersRemind}
      onPress={() => openRecord({ settlementId, refKind: 'Task', refId: id })}
    >
      <AddressLine
        address={address}
        detail={isOverdue ? formatElapsedTime(dueAt, now) : dueText}
        tone={urgencyTones[urgency]}
      />
      {lines.map((line) => (
        <Text
          key={line}
          variant={hasRequest ? 'captionStrong' : 'caption'}
          tone={hasRequest ? 'warning' : 'neutral'}
          numberOfLines={2}
        >
          {line}
        </Text>
      ))}
      {syncText && <FootNote icon="sync" text={syncText} />}
    </ListRow>
  )
}
