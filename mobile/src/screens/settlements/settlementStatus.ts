import type { Tone } from '@/config/theme'
import type { Settlement, SettlementStatus } from '@/types/api'

export const settlementTones: Record<SettlementStatus, Tone> = {
  Active: 'primary',
  Settled: 'success',
  Cancelled: 'neutral',
}

/** Returns the day on which the purchase settled, or the target date until then. */
export const getSettlementDate = ({
  settledDate,
  targetDate,
}: Pick<Settlement, 'settledDate' | 'targetDate'>): string => settledDate ?? targetDate
