import type { ReactElement } from 'react'

import { Avatar } from '@/components/Avatar'
import { ChoiceTiles } from '@/components/form/ChoiceTiles'
import { FootNote } from '@/components/FootNote'
import { IconTile } from '@/components/IconTile'
import { Section } from '@/components/layout/Section'
import { useUser } from '@/context/SessionContext'
import { translate } from '@/lang/i18n'
import { roleIcons, ROLES } from '@/screens/members/roles'
import { describeVacantRole, findChosenRole } from '@/screens/tasks/vacantRoles'
import type { Member, Role } from '@/types/api'
import type { SelectionProps } from '@/types/ui'

interface AssigneeTilesProps extends SelectionProps<string> {
  members: readonly Member[]
  vacantRoles: readonly Role[]
}

/** Lists the user first, and the vacant roles last. */
export const AssigneeTiles = ({
  members,
  vacantRoles,
  ...selectionProps
}: AssigneeTilesProps): ReactElement => {
  const user = useUser()
  const isUser = ({ userId }: Member): boolean => userId === user.id
  const otherMembers = members.filter((member) => !isUser(member))
  const chosenRole = findChosenRole(selectionProps.value)
  // A chosen role stays listed if someone joins in it. The server then assigns that member.
  const listedRoles = ROLES.filter((role) => vacantRoles.includes(role) || role === chosenRole)

  const memberOptions = [...members.filter(isUser), ...otherMembers].map((member) => ({
    value: member.userId,
    label: isUser(member) ? translate('common.you') : member.shortName,
    leading: <Avatar name={member.displayName} role={member.role} />,
  }))
  const roleOptions = listedRoles.map((role) => ({
    value: role,
    label: translate(`common.roles.${role}`),
    leading: <IconTile icon={roleIcons[role]} tone="neutral" size={32} />,
  }))

  return (
    <Section title={translate('tasks.form.assignTo')}>
      <ChoiceTiles
        {...selectionProps}
        label={translate('tasks.form.assignTo')}
        options={[...memberOptions, ...roleOptions]}
      />
      {chosenRole && vacantRoles.includes(chosenRole) && (
        <FootNote icon="hourglass-top" text={describeVacantRole(chosenRole, 'note')} />
      )}
    </Section>
  )
}
