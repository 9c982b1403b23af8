import type { SettlementTabProps } from '@/navigation/types'
import type { Settlement } from '@/types/api'

export type HomeNavigation = SettlementTabProps<'SettlementHome'>['navigation']

export interface HomeSectionProps {
  settlement: Settlement
}
