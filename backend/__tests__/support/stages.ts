import type { Settlement } from '../../src/schemas/settlements.js'
import { STAGE_KEYS, type StageKey } from '../../src/schemas/stages.js'
import type { Account } from './accounts.js'

export const getStage = (settlement: Settlement, key: StageKey) =>
  settlement.stages[STAGE_KEYS.indexOf(key)]!

export const patchStage = (member: Account, settlement: Settlement, key: StageKey, body: object) =>
  member.patch(`/stages/${getStage(settlement, key).id}`, body)

/** `buyer` must own the settlement. */
export const completeStages = async (
  buyer: Account,
  settlement: Settlement,
  stageCount: number,
) => {
  for (const key of STAGE_KEYS.slice(0, stageCount)) {
    await patchStage(buyer, settlement, key, { status: 'Complete' }).expect(200)
  }
}
