import type { ReactElement } from 'react'

import { StatusChip } from '@/components/StatusChip'
import { roleTones } from '@/config/theme'
import { translate } from '@/lang/i18n'
import type { Role } from '@/types/api'

interface RoleChipProps {
  role: Role
}

export const RoleChip = ({ role }: RoleChipProps): ReactElement => (
  <StatusChip label={translate(`common.roles.${role}`)} tone={roleTones[role]} />
)
