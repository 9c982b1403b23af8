import { useState, type ReactElement } from 'react'

import { Avatar } from '@/components/Avatar'
import { IconButton } from '@/components/buttons/IconButton'
import { TextButton } from '@/components/buttons/TextButton'
import { OptionSheet } from '@/components/overlays/OptionSheet'
import { useUser } from '@/context/SessionContext'
import { useEditActions } from '@/hooks/useEdits'
import { translate } from '@/lang/i18n'
import type { Member, Role, Task } from '@/types/api'

interface ReassignButtonProps {
  task: Task
  members: readonly Member[]
  isIconOnly: boolean
}

const describeRole = ({ isPrivate, visibleRoles }: Task, role: Role): string => {
  const label = translate(`common.roles.${role}`)
  const gainsAccess = isPrivate && !visibleRoles.includes(role)
  return gainsAccess ? translate('tasks.detail.gainsAccess', { role: label }) : label
}

export const ReassignButton = ({
  task,
  members,
  isIconOnly,
}: ReassignButtonProps): ReactElement => {
  const user = useUser()
  const { updateTask } = useEditActions()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const action = { label: translate('tasks.detail.reassign'), onPress: () => setIsSheetOpen(true) }

  return (
    <>
      {isIconOnly ? (
        <IconButton {...action} icon="swap-horiz" tone="neutral" />
      ) : (
        <TextButton {...action} />
      )}
      <OptionSheet
        isVisible={isSheetOpen}
        title={translate('tasks.detail.reassignTitle')}
        options={members.map(({ userId, displayName: name, role }) => ({
          value: userId,
          label: userId === user.id ? translate('tasks.detail.ownName', { name }) : name,
          subtitle: describeRole(task, role),
          leading: <Avatar name={name} role={role} />,
        }))}
        value={task.assigneeId}
        onChange={(assigneeId) => updateTask(task, { assigneeId })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
}
