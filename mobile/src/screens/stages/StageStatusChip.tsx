import type { ReactElement } from 'react'

import { StatusChip } from '@/components/StatusChip'
import type { Tone } from '@/config/theme'
import { translate } from '@/lang/i18n'
import type { StageStatus } from '@/types/api'

interface StageStatusChipProps {
  status: StageStatus
}

const statusTones: Record<StageStatus, Tone> = {
  Pending: 'neutral',
  InProgress: 'primary',
  Complete: 'success',
  Blocked: 'danger',
}

export const StageStatusChip = ({ status }: StageStatusChipProps): ReactElement => (
  <StatusChip label={translate(`stages.statuses.${status}`)} tone={statusTones[status]} />
)
