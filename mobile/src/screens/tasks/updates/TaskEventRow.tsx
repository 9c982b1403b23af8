import type { ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { Text } from '@/components/Text'
import { useNow } from '@/context/ClockContext'
import { formatUpdateTime } from '@/screens/tasks/updates/describeUpdates'
import { UPDATE_SYMBOL_SIZE, UpdateRow } from '@/screens/tasks/updates/UpdateRow'
import type { ActivityEvent } from '@/types/api'
import { listEventDetails } from '@/utils/describeEvent'
import { getEventSymbol } from '@/utils/eventSymbols'

interface TaskEventRowProps {
  event: ActivityEvent
}

/** Smaller than a comment, so that what people wrote stands out. */
export const TaskEventRow = ({ event }: TaskEventRowProps): ReactElement => {
  const now = useNow()

  return (
    <UpdateRow
      leading={<IconTile {...getEventSymbol(event)} size={UPDATE_SYMBOL_SIZE} />}
      heading={<Text variant="captionStrong">{event.summary}</Text>}
      caption={formatUpdateTime(event.createdAt, now)}
    >
      {listEventDetails(event, now).map((detail) => (
        <Text key={detail} variant="caption" tone="neutral">
          {detail}
        </Text>
      ))}
    </UpdateRow>
  )
}
