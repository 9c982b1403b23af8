import type { ReactElement } from 'react'

import { Avatar } from '@/components/Avatar'
import { Icon } from '@/components/Icon'
import { Section } from '@/components/layout/Section'
import { ListRow } from '@/components/list/ListRow'
import { RowGroup } from '@/components/list/RowGroup'
import { SwitchRow } from '@/components/list/SwitchRow'
import { useCaptionSeparator } from '@/hooks/useCaptionSeparator'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import { describeRoleMembers } from '@/screens/documents/visibility/describeVisibility'
import { NoVerifierNotice } from '@/screens/documents/visibility/NoVerifierNotice'
import type { Visibility } from '@/screens/documents/visibility/useVisibility'
import { listRoleMembers } from '@/screens/members/memberLookup'
import { ROLES } from '@/screens/members/roles'
import type { Member, Role, Settlement } from '@/types/api'

interface VisibilityFieldProps {
  settlement: Settlement
  visibility: Visibility
  verifierRoles: readonly Role[]
  /** The member who asked for the document. Their role is listed first. */
  requester?: Member
  withheldFromIds?: readonly string[]
  disabled?: boolean
}

/** A row for each role. The Buyer, who sees every document, gets no row for themselves. */
export const VisibilityField = ({
  settlement: { members, role: userRole },
  visibility: { visibleRoles, canSwitchRole, switchRole },
  verifierRoles,
  requester,
  withheldFromIds,
  disabled,
}: VisibilityFieldProps): ReactElement => {
  const { tones } = useTheme()
  const separator = useCaptionSeparator()
  const context = { verifierRoles, visibleRoles, members, userRole, withheldFromIds }
  const roles = [...new Set(requester ? [requester.role, ...ROLES] : ROLES)].filter(
    (role) => role !== 'Buyer' || userRole !== 'Buyer',
  )

  const renderRole = (role: Role): ReactElement => {
    const title = translate(`common.roles.${role}`)
    const isVisible = visibleRoles.includes(role)
    const isRequesterRole = requester?.role === role
    const member = isRequesterRole ? requester : listRoleMembers(members, role)[0]
    const avatar = <Avatar name={member?.displayName ?? title} role={member?.role} />
    const subtitle = isRequesterRole
      ? translate('documents.visibility.requester', { name: requester.displayName })
      : describeRoleMembers(role, context)
    const lockReason = translate(
      `documents.visibility.${isVisible ? 'alwaysIncluded' : 'buyerOnly'}`,
    )

    return canSwitchRole(role) ? (
      <SwitchRow
        key={role}
        title={title}
        subtitle={subtitle}
        leading={avatar}
        value={isVisible}
        disabled={disabled}
        onChange={(isOn) => void switchRole(role, isOn)}
      />
    ) : (
      <ListRow
        key={role}
        title={title}
        subtitle={subtitle + separator + lockReason}
        leading={avatar}
        trailing={
          <Icon
            name={isVisible ? 'lock' : 'visibility-off'}
            color={tones.neutral.color}
            size={22}
          />
        }
      />
    )
  }

  return (
    <>
      <Section title={translate('documents.visibility.title')}>
        <RowGroup>{roles.map(renderRole)}</RowGroup>
      </Section>
      <NoVerifierNotice {...context} />
    </>
  )
}
