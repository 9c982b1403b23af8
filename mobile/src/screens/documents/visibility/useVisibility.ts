import { useController } from 'react-hook-form'

import { useConfirm } from '@/context/ConfirmContext'
import { translate } from '@/lang/i18n'
import { ROLES } from '@/screens/members/roles'
import type { Role } from '@/types/api'

/** The switches that the user has set. On a personal document the Agent needs `Confirmed`. */
export type RoleChoices = Partial<Record<Role, 'On' | 'Confirmed' | 'Off'>>

interface VisibilityOptions {
  userRole: Role
  uploaderRole: Role
  /** The roles that are on unless the user switches them off. */
  baseRoles: readonly Role[]
  isPersonal: boolean
}

export interface Visibility {
  visibleRoles: Role[]
  /** False for a role that is always included, and for one that only the Buyer can add. */
  canSwitchRole: (role: Role) => boolean
  switchRole: (role: Role, isOn: boolean) => Promise<void>
}

/**
 * Edits `roleChoices` of the enclosing form. The form holds only what the user switched, so a
 * choice survives any change of `baseRoles`.
 */
export const useVisibility = ({
  userRole,
  uploaderRole,
  baseRoles,
  isPersonal,
}: VisibilityOptions): Visibility => {
  const confirm = useConfirm()
  const { value: choices, onChange } = useController<{ roleChoices: RoleChoices }, 'roleChoices'>({
    name: 'roleChoices',
  }).field

  const isFixed = (role: Role): boolean => ['Buyer', uploaderRole, userRole].includes(role)
  const needsConfirmation = (role: Role): boolean =>
    isPersonal && role === 'Agent' && !baseRoles.includes(role)

  const isVisible = (role: Role): boolean => {
    const choice = choices[role]
    if (isFixed(role) || choice === 'Confirmed') return true
    return choice ? choice === 'On' && !needsConfirmation(role) : baseRoles.includes(role)
  }

  const switchRole = async (role: Role, isOn: boolean): Promise<void> => {
    if (!isOn || !needsConfirmation(role)) {
      return onChange({ ...choices, [role]: isOn ? 'On' : 'Off' })
    }
    const isConfirmed = await confirm({
      title: translate('documents.visibility.agentTitle'),
      body: translate('documents.visibility.agentBody'),
      confirmLabel: translate('documents.visibility.agentConfirm'),
    })
    if (isConfirmed) onChange({ ...choices, [role]: 'Confirmed' })
  }

  return {
    visibleRoles: ROLES.filter(isVisible),
    canSwitchRole: (role) => !isFixed(role) && (userRole === 'Buyer' || !needsConfirmation(role)),
    switchRole,
  }
}
