import type { Tone } from '@/config/theme'
import type { Settlement, SettlementStatus } from '@/types/api'

export const settlementTones: Record<SettlementStatus, Tone> = {
  Active: 'primary',
  Settled: 'success',
  Cancelled: 'neutral',
}

/** Returns the time at which the funds were released, or the target date until then. */
export const getSettlementDate = ({ stages, targetDate }: Settlement): string =>
  stages.find(({ key }) => key === 'FundsReleased')?.completedAt ?? targetDate
