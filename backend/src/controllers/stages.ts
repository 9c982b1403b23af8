import type { UserContext } from '../context.js'
import { selectStages, type StageRow } from '../models/stages.js'
import { describePendingStage, presentStage } from '../presenters/stages.js'
import { assertWritePermitted, type Access } from '../rules/access.js'
import { resolveEdit } from '../rules/edits.js'
import { canChangeStage, findEarlierPendingStage, hasLaterCompleteStage } from '../rules/stages.js'
import type { Stage, StageFields, UpdateStageBody } from '../schemas/stages.js'
import { assertNoConflict } from '../services/editConflicts.js'
import { claimRequestKeys } from '../services/idempotency.js'
import { writeSettlement } from '../services/settlementScope.js'
import { changeStage } from '../services/stageChanges.js'
import { ApiError, requireRecord } from '../utils/ApiError.js'

const assertStageOrder = (access: Access, stages: StageRow[], stage: StageRow): void => {
  const pendingStage = findEarlierPendingStage(stages, stage)
  if (pendingStage) {
    const detail = describePendingStage(access, pendingStage)
    throw new ApiError('STAGE_ORDER_VIOLATION', { detail })
  }
}

export const updateStage = (
  context: UserContext,
  id: string,
  { expected, undoneKey, ...fields }: UpdateStageBody,
  idempotencyKey?: string,
): Promise<Stage> =>
  writeSettlement(context, { kind: 'Stage', id }, async (scope) => {
    const stages = await selectStages(scope.transaction, scope.settlement, scope.userId)
    const stage = requireRecord(stages.find((candidate) => candidate.id === id))
    const currentRecord = presentStage(scope, stage)

    const { changes, hasChanges, conflictingFields } = resolveEdit<StageFields>(
      stage,
      fields,
      expected,
    )
    const shouldApply = await claimRequestKeys(scope, id, { idempotencyKey, undoneKey, hasChanges })
    if (!shouldApply || !hasChanges) return currentRecord

    assertWritePermitted(scope, canChangeStage(scope, stage, changes))
    await assertNoConflict(scope, currentRecord, conflictingFields)
    if (changes.status === 'Complete') assertStageOrder(scope, stages, stage)
    if (changes.status === 'Pending' && hasLaterCompleteStage(stages, stage)) {
      throw new ApiError('LATER_STAGE_COMPLETE')
    }

    return presentStage(scope, await changeStage(scope, stages, stage, changes))
  })
