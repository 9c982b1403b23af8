import { memo, type ReactElement } from 'react'

import { FootNote } from '@/components/FootNote'
import { ListRow } from '@/components/list/ListRow'
import { Marker } from '@/components/progress/Marker'
import { Text } from '@/components/Text'
import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { translate } from '@/lang/i18n'
import { openRecord } from '@/navigation/rootNavigation'
import type { Syncable } from '@/offline/edits/types'
import { AddressLine } from '@/screens/deadlines/AddressLine'
import { formatDeadlineTime } from '@/screens/deadlines/deadlineSections'
import { WaitingTaskRow } from '@/screens/deadlines/WaitingTaskRow'
import { TaskCheckbox } from '@/screens/tasks/TaskCheckbox'
import { useSyncText } from '@/screens/tasks/useSyncText'
import { describeVacantRole } from '@/screens/tasks/vacantRoles'
import type { Deadline } from '@/types/api'
import { splitAddress } from '@/utils/address'
import { formatTimeLeft } from '@/utils/relativeTime'
import { joinLabels } from '@/utils/text'
import { getUrgency, urgencyTones } from '@/utils/urgency'

interface DeadlineRowProps {
  deadline: Syncable<Deadline>
}

export const DeadlineRow = memo(function DeadlineRow({ deadline }: DeadlineRowProps): ReactElement {
  const now = useNow()
  const user = useUser()
  const syncText = useSyncText(deadline)
  const { id, kind, settlementId, title, dueAt, stageOrder, taskKind, assignee } = deadline

  if (assignee && assignee.id !== user.id) {
    return <WaitingTaskRow deadline={deadline} assignee={assignee} />
  }

  const urgency = getUrgency(deadline, now)
  const address = splitAddress(deadline.settlementAddress).firstLine
  const time = urgency === 'overdue' ? undefined : formatDeadlineTime(deadline)
  const overdueText = urgency === 'overdue' && formatTimeLeft(dueAt, now)
  const vacancyText = deadline.vacantRole && describeVacantRole(deadline.vacantRole)
  const stageText = kind === 'Stage' && translate('deadlines.stage')

  return (
    <ListRow
      title={title}
      aria-label={joinLabels(title, address, stageText, time, overdueText, vacancyText, syncText)}
      leadingControl={
        kind === 'Task' && (
          <TaskCheckbox task={deadline} isDocumentRequest={taskKind === 'DocumentRequest'} />
        )
      }
      leading={
        kind !== 'Task' && (
          <Marker
            tone="primary"
            icon={kind === 'Settlement' ? 'vpn-key' : undefined}
            text={stageOrder?.toString()}
            isFilled
            hasHalo
          />
        )
      }
      hasChevron
      onPress={() => openRecord({ settlementId, refKind: kind, refId: id })}
    >
      <AddressLine
        address={stageText ? `${address} · ${stageText}` : address}
        detail={time}
        tone={urgencyTones[urgency]}
      />
      {overdueText && (
        <Text variant="captionStrong" tone={urgencyTones.overdue}>
          {overdueText}
        </Text>
      )}
      {vacancyText && <FootNote icon="hourglass-top" text={vacancyText} />}
      {syncText && <FootNote icon="sync" text={syncText} />}
    </ListRow>
  )
})
