import { saveSettlement, type SettlementRow } from '../models/settlements.js'
import { selectStages } from '../models/stages.js'
import { presentSettlement } from '../presenters/settlements.js'
import type { Settlement } from '../schemas/settlements.js'
import type { SettlementScope } from './settlementScope.js'

/** Saves `changes` and returns the scope with the changed settlement. */
export const changeSettlement = async (
  scope: SettlementScope,
  changes: Partial<SettlementRow>,
): Promise<SettlementScope> => {
  const settlement = { ...scope.settlement, ...changes }
  await saveSettlement(scope.transaction, settlement)
  return { ...scope, settlement }
}

export const loadSettlement = async (scope: SettlementScope): Promise<Settlement> =>
  presentSettlement(scope, await selectStages(scope.transaction, scope.settlement, scope.userId))
