import type { ReactElement } from 'react'

import { Marker } from '@/components/progress/Marker'
import type { StageStatus } from '@/types/api'

interface StageMarkerProps {
  status: StageStatus
  order: number
  isCurrent?: boolean
}

export const StageMarker = ({
  status,
  order,
  isCurrent = false,
}: StageMarkerProps): ReactElement => {
  if (status === 'Complete') return <Marker tone="success" icon="check" isFilled />
  if (status === 'Blocked') {
    return <Marker tone="danger" icon="priority-high" isFilled hasHalo={isCurrent} />
  }

  const isActive = isCurrent || status === 'InProgress'

  return (
    <Marker
      tone={isActive ? 'primary' : 'neutral'}
      text={String(order)}
      isFilled={isActive}
      hasHalo={isCurrent}
    />
  )
}
