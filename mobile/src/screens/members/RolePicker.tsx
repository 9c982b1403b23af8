import type { ReactElement } from 'react'

import { ChoiceTiles } from '@/components/form/ChoiceTiles'
import { IconTile } from '@/components/IconTile'
import { Section } from '@/components/layout/Section'
import { roleTones } from '@/config/theme'
import { translate } from '@/lang/i18n'
import { roleIcons } from '@/screens/members/roles'
import type { Role } from '@/types/api'
import type { SelectionProps } from '@/types/ui'

interface RolePickerProps extends SelectionProps<Role> {
  label: string
  roles: readonly Role[]
}

export const RolePicker = ({ roles, ...tileProps }: RolePickerProps): ReactElement => {
  const options = roles.map((role) => ({
    value: role,
    label: translate(`common.roles.${role}`),
    leading: <IconTile icon={roleIcons[role]} tone={roleTones[role]} size={36} />,
  }))

  return (
    <Section title={tileProps.label}>
      <ChoiceTiles {...tileProps} options={options} />
    </Section>
  )
}
