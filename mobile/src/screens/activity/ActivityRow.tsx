import { memo, type ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/list/ListRow'
import { Text } from '@/components/Text'
import { useNow } from '@/context/ClockContext'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { openRecord } from '@/navigation/rootNavigation'
import type { ActivityEvent } from '@/types/api'
import { formatTime } from '@/utils/dateFormat'
import { listEventDetails } from '@/utils/describeEvent'
import { getEventSymbol } from '@/utils/eventSymbols'
import { createExcerpt } from '@/utils/excerpt'
import { getEventTab } from '@/utils/getEventTab'
import { joinLabels } from '@/utils/text'

interface ActivityRowProps {
  event: ActivityEvent
}

/** The feed is the audit trail, so it shows reasons and comments in full. */
export const ActivityRow = memo(function ActivityRow({ event }: ActivityRowProps): ReactElement {
  const { summary, title, type, kind, refId, settlementId, createdAt } = event
  const details = [title && createExcerpt(title), ...listEventDetails(event, useNow())]
  const isCompact = useIsCompactLayout()
  const time = formatTime(createdAt)
  const isDeletion = type === 'TaskDeleted' || type === 'DocumentDeleted'

  return (
    <ListRow
      title={summary}
      titleLineCount={4}
      subtitle={[...details, isCompact && time]}
      aria-label={joinLabels(summary, details, time)}
      leading={<IconTile {...getEventSymbol(event)} />}
      trailing={
        !isCompact && (
          <Text variant="caption" tone="neutral">
            {time}
          </Text>
        )
      }
      onPress={
        isDeletion
          ? undefined
          : () => openRecord({ settlementId, refKind: kind, refId, tab: getEventTab(type) })
      }
    />
  )
})
