import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'

import { Avatar } from '@/components/Avatar'
import { Icon } from '@/components/Icon'
import { Section } from '@/components/layout/Section'
import { ListRow } from '@/components/list/ListRow'
import { RowGroup } from '@/components/list/RowGroup'
import { SwitchRow } from '@/components/list/SwitchRow'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import { describeRoleMembers } from '@/screens/documents/visibility/describeVisibility'
import { NoVerifierNotice } from '@/screens/documents/visibility/NoVerifierNotice'
import { listRoleMembers } from '@/screens/members/memberLookup'
import { ROLES } from '@/screens/members/roles'
import type { Member, Role } from '@/types/api'

interface VisibilityFieldProps {
  members: readonly Member[]
  /** The uploader's roles. The server always includes these and the Buyer. */
  ownRoles: readonly Role[]
  verifierRoles: readonly Role[]
  disabled?: boolean
}

/** Edits `visibleRoles` of the enclosing form. */
export const VisibilityField = ({
  members,
  ownRoles,
  verifierRoles,
  disabled,
}: VisibilityFieldProps): ReactElement => {
  const { tones } = useTheme()
  const { value: visibleRoles, onChange } = useController<{ visibleRoles: Role[] }, 'visibleRoles'>(
    {
      name: 'visibleRoles',
    },
  ).field

  const renderRole = (role: Role): ReactElement => {
    const title = translate(`common.roles.${role}`)
    const roleMembers = listRoleMembers(members, role)
    const isVisible = visibleRoles.includes(role)
    const subtitle = describeRoleMembers(roleMembers, isVisible && verifierRoles.includes(role))
    const avatar = (
      <Avatar name={roleMembers[0]?.displayName ?? title} role={roleMembers[0]?.role} />
    )

    return role === 'Buyer' || ownRoles.includes(role) ? (
      <ListRow
        key={role}
        title={title}
        subtitle={`${subtitle} · ${translate('documents.visibility.alwaysIncluded')}`}
        leading={avatar}
        trailing={<Icon name="lock" color={tones.neutral.color} size={22} />}
      />
    ) : (
      <SwitchRow
        key={role}
        title={title}
        subtitle={subtitle}
        leading={avatar}
        value={isVisible}
        disabled={disabled}
        onChange={(isOn) =>
          onChange(
            ROLES.filter((candidate) =>
              candidate === role ? isOn : visibleRoles.includes(candidate),
            ),
          )
        }
      />
    )
  }

  return (
    <>
      <Section title={translate('documents.visibility.title')}>
        <RowGroup>{ROLES.map(renderRole)}</RowGroup>
      </Section>
      <NoVerifierNotice
        verifierRoles={verifierRoles}
        visibleRoles={visibleRoles}
        members={members}
      />
    </>
  )
}
