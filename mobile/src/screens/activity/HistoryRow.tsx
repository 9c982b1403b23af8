import type { ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/list/ListRow'
import { useNow } from '@/context/ClockContext'
import { PersonAvatar } from '@/screens/tasks/PersonAvatar'
import type { ActivityEvent, Member } from '@/types/api'
import { formatDayAndTime } from '@/utils/dateFormat'
import { listEventDetails } from '@/utils/describeEvent'
import { getEventSymbol } from '@/utils/eventSymbols'

interface HistoryRowProps {
  event: ActivityEvent
  members: readonly Member[]
}

const SYMBOL_SIZE = 32

export const HistoryRow = ({ event, members }: HistoryRowProps): ReactElement => {
  const now = useNow()

  return (
    <ListRow
      title={event.summary}
      subtitle={[...listEventDetails(event, now), formatDayAndTime(event.createdAt, now)]}
      leading={
        event.actor ? (
          <PersonAvatar person={event.actor} members={members} size={SYMBOL_SIZE} />
        ) : (
          <IconTile {...getEventSymbol(event)} size={SYMBOL_SIZE} />
        )
      }
    />
  )
}
