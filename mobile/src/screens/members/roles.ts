import { translate } from '@/lang/i18n'
import type { Role } from '@/types/api'
import type { IconName } from '@/types/ui'
import { listKeys } from '@/utils/listKeys'

export const roleIcons: Record<Role, IconName> = {
  Buyer: 'vpn-key',
  Adviser: 'account-balance',
  Lawyer: 'balance',
  Agent: 'real-estate-agent',
}

/** In display order. */
export const ROLES = listKeys(roleIcons)

/** Returns the name of `role` for use inside a sentence. */
export const getRoleNoun = (role: Role): string => translate(`members.roleNouns.${role}`)

export const listRoleLabels = (roles: readonly Role[]): string[] =>
  roles.map((role) => translate(`common.roles.${role}`))
