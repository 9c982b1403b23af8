import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'

import { PrivacySwitch } from '@/screens/tasks/PrivacySwitch'
import { listPrivateRoles } from '@/screens/tasks/privateRoles'
import { TaskVisibilityNote } from '@/screens/tasks/TaskVisibilityNote'
import type { Settlement, Task } from '@/types/api'

interface PrivacyFieldProps {
  settlement: Settlement
  /** Omit it for a new task. Only a new one can be made private. */
  task?: Task
}

type PrivacyValues = Pick<Task, 'kind' | 'assigneeId' | 'isPrivate'>

/** Says who will see the task of the enclosing form. */
export const PrivacyField = ({ settlement, task }: PrivacyFieldProps): ReactElement => {
  const [kind, assigneeId, isPrivate] = useWatch<
    PrivacyValues,
    ['kind', 'assigneeId', 'isPrivate']
  >({
    name: ['kind', 'assigneeId', 'isPrivate'],
  })
  const visibleRoles = listPrivateRoles(settlement, assigneeId, task)

  return task ? (
    <TaskVisibilityNote task={{ kind, isPrivate, visibleRoles }} />
  ) : (
    <PrivacySwitch visibleRoles={visibleRoles} />
  )
}
