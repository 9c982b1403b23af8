import type { ReactElement } from 'react'

import { FootNote } from '@/components/FootNote'
import { translate } from '@/lang/i18n'
import { listRoleLabels } from '@/screens/members/roles'
import type { Task } from '@/types/api'
import { joinList } from '@/utils/text'

interface TaskVisibilityNoteProps {
  /** Omit it for a task that is being created. */
  task?: Pick<Task, 'kind' | 'visibleRoles'>
}

export const TaskVisibilityNote = ({ task }: TaskVisibilityNoteProps): ReactElement | null => {
  if (task?.kind !== 'DocumentRequest') {
    return <FootNote icon="group" text={translate('tasks.visibleToAll')} isCentered />
  }
  // A queued request has no roles until the server has assigned them.
  if (task.visibleRoles.length === 0) return null

  const roles = joinList(listRoleLabels(task.visibleRoles))
  return <FootNote icon="lock" text={translate('tasks.visibleToRoles', { roles })} isCentered />
}
