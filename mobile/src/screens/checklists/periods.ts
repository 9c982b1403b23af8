import type { DateAnchor, DueRule } from '@/types/api'
import { listKeys } from '@/utils/listKeys'

/** A period is an anchor and the sign of an offset. */
const periodRules = {
  BeforeContract: { anchor: 'ContractDate', sign: -1 },
  AfterContract: { anchor: 'ContractDate', sign: 1 },
  BeforeSettlement: { anchor: 'SettlementDate', sign: -1 },
  AfterSettlement: { anchor: 'SettlementDate', sign: 1 },
} satisfies Record<string, { anchor: DateAnchor; sign: number }>

export type Period = keyof typeof periodRules

/** In display order. */
export const PERIODS = listKeys(periodRules)

export const getPeriod = ({ anchor, offset }: DueRule): Period => {
  if (anchor === 'ContractDate') return offset < 0 ? 'BeforeContract' : 'AfterContract'
  return offset < 0 ? 'BeforeSettlement' : 'AfterSettlement'
}

export const toAnchorAndOffset = (period: Period, dayCount: number): Omit<DueRule, 'unit'> => {
  const { anchor, sign } = periodRules[period]
  return { anchor, offset: sign * dayCount }
}
