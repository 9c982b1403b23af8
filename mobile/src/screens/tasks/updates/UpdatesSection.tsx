import { useState, type ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

import { TextButton } from '@/components/buttons/TextButton'
import { Section } from '@/components/layout/Section'
import { RowGroup } from '@/components/list/RowGroup'
import { OfflineNote } from '@/components/sync/OfflineNote'
import { SectionFallback } from '@/components/sync/SectionFallback'
import { useActivity } from '@/hooks/useActivity'
import { usePendingEdits, useUnsentMessages } from '@/hooks/useEdits'
import { useTaskComments } from '@/hooks/useTaskUpdates'
import { translate } from '@/lang/i18n'
import { upsertRows } from '@/offline/cache/rows'
import { CommentRow } from '@/screens/tasks/updates/CommentRow'
import { mergeUpdates } from '@/screens/tasks/updates/mergeUpdates'
import { TaskEventRow } from '@/screens/tasks/updates/TaskEventRow'
import type { Member, Task } from '@/types/api'

interface UpdatesSectionProps extends Pick<ViewProps, 'onLayout'> {
  task: Task
  members: readonly Member[]
}

const COLLAPSED_ROW_COUNT = 6

/** A task's comments and history, oldest first. Renders nothing for a task without either. */
export const UpdatesSection = ({
  task: { id, settlementId, lastComment },
  members,
  onLayout,
}: UpdatesSectionProps): ReactElement | null => {
  const [isExpanded, setIsExpanded] = useState(false)
  const isOnServer = !usePendingEdits(settlementId).some(
    ({ kind, recordId }) => kind === 'createTask' && recordId === id,
  )
  const events = useActivity(settlementId, { refId: id })
  const comments = useTaskComments(settlementId, id, isOnServer)
  const queries = isOnServer ? [events, comments] : []
  const unloadedQuery = queries.find(({ status }) => status !== 'ready')

  // The task carries its last comment, so that one shows even if the list was never loaded.
  const sentComments = upsertRows(comments.data ?? [], lastComment ? [lastComment] : [])
  const unsentComments = useUnsentMessages(id, sentComments).reverse()
  const updates = mergeUpdates(
    { rows: events.data ?? [], hasMore: events.hasMore },
    { rows: sentComments, hasMore: comments.hasMore },
  )
  const shownUpdates = isExpanded ? updates : updates.slice(-COLLAPSED_ROW_COUNT)
  const rows = [...shownUpdates, ...unsentComments]
  const hasCollapsedRows = shownUpdates.length < updates.length

  const showEarlierUpdates = (): void => {
    setIsExpanded(true)
    if (!hasCollapsedRows) queries.forEach(({ loadMore }) => loadMore())
  }

  if (rows.length === 0 && !unloadedQuery) return null

  return (
    <View onLayout={onLayout}>
      <Section title={translate('taskUpdates.title')}>
        {unloadedQuery?.status === 'offline' && rows.length > 0 ? (
          <OfflineNote text={translate('taskUpdates.partial')} />
        ) : (
          unloadedQuery && <SectionFallback query={unloadedQuery} />
        )}
        {rows.length > 0 && (
          <RowGroup>
            {(hasCollapsedRows || queries.some(({ hasMore }) => hasMore)) && (
              <TextButton
                label={translate('taskUpdates.showEarlier')}
                disabled={queries.some(({ isLoadingMore }) => isLoadingMore)}
                onPress={showEarlierUpdates}
              />
            )}
            {rows.map((row) =>
              'summary' in row ? (
                <TaskEventRow key={row.id} event={row} />
              ) : (
                <CommentRow key={row.id} comment={row} members={members} />
              ),
            )}
          </RowGroup>
        )}
      </Section>
    </View>
  )
}
