import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'

import { IconTile } from '@/components/IconTile'
import { RowGroup } from '@/components/list/RowGroup'
import { SwitchRow } from '@/components/list/SwitchRow'
import { translate } from '@/lang/i18n'
import { describeAudience } from '@/screens/tasks/privateRoles'
import type { Role } from '@/types/api'

interface PrivacySwitchProps {
  /** The roles that see the task if it is private. */
  visibleRoles: Role[]
}

/** Edits `isPrivate` of the enclosing form. */
export const PrivacySwitch = ({ visibleRoles }: PrivacySwitchProps): ReactElement => {
  const { value: isPrivate, onChange } = useController<{ isPrivate: boolean }>({
    name: 'isPrivate',
  }).field

  return (
    <RowGroup>
      <SwitchRow
        leading={<IconTile icon={isPrivate ? 'lock' : 'group'} tone="neutral" />}
        title={translate('tasks.form.private')}
        subtitle={describeAudience({ kind: 'General', isPrivate, visibleRoles })}
        value={isPrivate}
        onChange={onChange}
      />
    </RowGroup>
  )
}
