import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { DetailRow } from '@/components/list/DetailRow'
import { spacing } from '@/config/theme'
import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { translate } from '@/lang/i18n'
import type { Syncable } from '@/offline/edits/types'
import { PersonAvatar } from '@/screens/tasks/PersonAvatar'
import { ReassignButton } from '@/screens/tasks/ReassignButton'
import { describeSeenState } from '@/screens/tasks/updates/describeUpdates'
import { RemindButton } from '@/screens/tasks/updates/RemindButton'
import { describeVacantRole } from '@/screens/tasks/vacantRoles'
import type { Member, Task } from '@/types/api'

interface AssigneeRowProps {
  task: Syncable<Task>
  members: readonly Member[]
}

export const AssigneeRow = ({ task, members }: AssigneeRowProps): ReactElement => {
  const now = useNow()
  const user = useUser()
  const isCompact = useIsCompactLayout()
  const { assignee, creator, permissions, done, isWaitingToSync } = task
  // A queued edit can change whom a reminder reaches, and whether they have seen the task.
  const showsRemind = permissions.canRemind && !done && !isWaitingToSync
  // Where only one control fits, the edit form still reassigns.
  const showsReassign =
    permissions.canReassign && !done && members.length > 1 && !(showsRemind && isCompact)
  const vacancyText = task.vacantRole && !done && describeVacantRole(task.vacantRole)
  const creatorText =
    creator.id === user.id
      ? !showsRemind && translate('tasks.detail.createdByYou')
      : translate('tasks.detail.createdBy', { name: creator.shortName })

  return (
    <DetailRow
      leading={<PersonAvatar person={assignee} members={members} size={40} />}
      title={assignee.id === user.id ? translate('common.you') : assignee.displayName}
      subtitle={[vacancyText, showsRemind && describeSeenState(task, now), creatorText]}
      control={
        <View style={styles.controls}>
          {showsReassign && (
            <ReassignButton task={task} members={members} isIconOnly={showsRemind} />
          )}
          {showsRemind && <RemindButton task={task} />}
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})
