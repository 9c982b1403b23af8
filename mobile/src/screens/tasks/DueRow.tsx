import { useState, type ReactElement } from 'react'

import { TextButton } from '@/components/buttons/TextButton'
import { IconTile } from '@/components/IconTile'
import { DetailRow } from '@/components/list/DetailRow'
import { useNow } from '@/context/ClockContext'
import { translate } from '@/lang/i18n'
import { MoveTaskSheet } from '@/screens/tasks/MoveTaskSheet'
import type { Task } from '@/types/api'
import { formatDateAndTime } from '@/utils/dateFormat'

interface DueRowProps {
  task: Task
}

export const DueRow = ({ task }: DueRowProps): ReactElement => {
  const now = useNow()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <>
      <DetailRow
        leading={<IconTile icon="event" tone="neutral" />}
        title={formatDateAndTime(task.dueAt, now)}
        subtitle={translate('tasks.detail.due')}
        control={
          task.permissions.canEdit &&
          !task.done && (
            <TextButton
              label={translate('tasks.detail.change')}
              aria-label={translate('tasks.detail.changeDue')}
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      />
      {isSheetOpen && <MoveTaskSheet task={task} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
