import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { TextButton } from '@/components/buttons/TextButton'
import { DateFlags } from '@/components/DateFlags'
import { IconTile } from '@/components/IconTile'
import { DetailRow } from '@/components/list/DetailRow'
import { spacing } from '@/config/theme'
import { useNow } from '@/context/ClockContext'
import { useDateFlags, useIsNextWorkingDay } from '@/hooks/useDateFlags'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { useSettlement } from '@/hooks/useSettlements'
import { translate } from '@/lang/i18n'
import { MoveTaskSheet } from '@/screens/tasks/MoveTaskSheet'
import type { Task } from '@/types/api'
import { formatDateAndTime } from '@/utils/dateFormat'

interface DueRowProps {
  task: Task
  onRequestExtension: () => void
}

const TILE_SIZE = 40

export const DueRow = ({ task, onRequestExtension }: DueRowProps): ReactElement => {
  const now = useNow()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const settlement = useSettlement(task.settlementId).data
  const isOpen = !task.done && task.permissions.canComplete
  const flags = useDateFlags(isOpen ? task.dueAt : null, settlement)
  const isNextWorkingDay = useIsNextWorkingDay(task.dueAt, settlement)

  const { canMove, canRequestExtension } = task.permissions
  const action = canMove
    ? {
        label: translate('tasks.detail.change'),
        'aria-label': translate('tasks.detail.changeDue'),
        onPress: () => setIsSheetOpen(true),
      }
    : { label: translate('taskUpdates.extension.action'), onPress: onRequestExtension }
  const hasAction = isOpen && (canMove || (canRequestExtension && !task.extensionRequest))
  // "Need more time" does not fit beside the date in a compact layout.
  const isActionBelow = useIsCompactLayout() && !canMove

  return (
    <>
      <DetailRow
        leading={<IconTile icon="event" tone="neutral" size={TILE_SIZE} />}
        title={formatDateAndTime(task.dueAt, now)}
        subtitle={translate(isOpen && isNextWorkingDay ? 'workingDays.next' : 'tasks.detail.due')}
        control={hasAction && !isActionBelow && <TextButton {...action} />}
        note={<DateFlags flags={flags} />}
      />
      {hasAction && isActionBelow && <TextButton {...action} style={styles.actionBelow} />}
      {isSheetOpen && <MoveTaskSheet task={task} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  // It starts below the date, and its touch target extends into the surrounding gaps.
  actionBelow: {
    alignSelf: 'flex-start',
    marginLeft: TILE_SIZE + spacing.md,
    marginVertical: -spacing.md,
  },
})
