import type { ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { DetailRow } from '@/components/list/DetailRow'
import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { translate } from '@/lang/i18n'
import type { Deadline } from '@/types/api'
import { formatDate, formatDateAndTime } from '@/utils/dateFormat'
import { formatDueStatus } from '@/utils/relativeTime'

interface ListedDeadlineDetailsProps {
  deadline: Deadline
}

export const ListedDeadlineDetails = ({ deadline }: ListedDeadlineDetailsProps): ReactElement => {
  const now = useNow()
  const user = useUser()
  const { dueAt, dueDate, assignee } = deadline

  return (
    <>
      <DetailRow
        leading={<IconTile icon="event" tone="neutral" />}
        title={dueDate ? formatDate(dueDate, now) : formatDateAndTime(dueAt, now)}
        subtitle={formatDueStatus(deadline, now)}
      />
      {assignee && (
        <DetailRow
          leading={<IconTile icon="person" tone="neutral" />}
          title={assignee.id === user.id ? translate('common.you') : assignee.displayName}
          subtitle={translate('sync.partialData.assignee')}
        />
      )}
    </>
  )
}
