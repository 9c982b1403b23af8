import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'

import { IconTile } from '@/components/IconTile'
import { RowGroup } from '@/components/list/RowGroup'
import { SwitchRow } from '@/components/list/SwitchRow'
import { translate } from '@/lang/i18n'
import { describeAudience, listPrivateRoles } from '@/screens/tasks/privateRoles'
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
  const [kind, assigneeId] = useWatch<PrivacyValues, ['kind', 'assigneeId']>({
    name: ['kind', 'assigneeId'],
  })
  const { value: isPrivate, onChange } = useController<PrivacyValues, 'isPrivate'>({
    name: 'isPrivate',
  }).field
  const audience = { kind, isPrivate, visibleRoles: listPrivateRoles(settlement, assigneeId, task) }

  if (task) return <TaskVisibilityNote task={audience} />

  return (
    <RowGroup>
      <SwitchRow
        leading={<IconTile icon={isPrivate ? 'lock' : 'group'} tone="neutral" />}
        title={translate('tasks.form.private')}
        subtitle={describeAudience(audience)}
        value={isPrivate}
        onChange={onChange}
      />
    </RowGroup>
  )
}
