import { useState, type ReactElement } from 'react'

import { Avatar } from '@/components/Avatar'
import { TextButton } from '@/components/buttons/TextButton'
import { DetailRow } from '@/components/list/DetailRow'
import { OptionSheet } from '@/components/overlays/OptionSheet'
import { useUser } from '@/context/SessionContext'
import { useEditActions } from '@/hooks/useEdits'
import { translate } from '@/lang/i18n'
import { PersonAvatar } from '@/screens/tasks/PersonAvatar'
import type { Member, Task } from '@/types/api'

interface AssigneeRowProps {
  task: Task
  members: readonly Member[]
}

export const AssigneeRow = ({ task, members }: AssigneeRowProps): ReactElement => {
  const user = useUser()
  const { updateTask } = useEditActions()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { assignee, creator, permissions, done } = task

  return (
    <>
      <DetailRow
        leading={<PersonAvatar person={assignee} members={members} size={40} />}
        title={assignee.id === user.id ? translate('common.you') : assignee.displayName}
        subtitle={
          creator.id === user.id
            ? translate('tasks.detail.createdByYou')
            : translate('tasks.detail.createdBy', { name: creator.shortName })
        }
        control={
          permissions.canReassign &&
          !done &&
          members.length > 1 && (
            <TextButton
              label={translate('tasks.detail.reassign')}
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      />
      <OptionSheet
        isVisible={isSheetOpen}
        title={translate('tasks.detail.reassignTitle')}
        options={members.map(({ userId, displayName: name, role }) => ({
          value: userId,
          label: userId === user.id ? translate('tasks.detail.ownName', { name }) : name,
          subtitle: translate(`common.roles.${role}`),
          leading: <Avatar name={name} role={role} />,
        }))}
        value={assignee.id}
        onChange={(assigneeId) => updateTask(task, { assigneeId })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
}
