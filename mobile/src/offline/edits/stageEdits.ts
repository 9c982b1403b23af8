import { pickChangedFields, pickExpectedValues } from '@/offline/edits/changedFields'
import type { UpdateStageEdit } from '@/offline/edits/types'
import { summarizeStages } from '@/offline/predictions/settlementPredictions'
import { toStageDeadline } from '@/offline/predictions/toDeadline'
import type { Settlement, Stage, UpdateStageBody } from '@/types/api'
import { combineDateAndTime } from '@/utils/dates'

export type StageChanges = Omit<UpdateStageBody, 'expected' | 'undoneKey'>

interface StageEditContext {
  editId: string
  now: Date
  userId: string
  /** With earlier queued edits applied. */
  settlement: Settlement
}

const STAGE_DUE_TIME = '17:00'

const getChanges = (stage: Stage, fields: StageChanges): StageChanges => {
  const blockedReason = fields.blockedReason?.trim()
  const changes = pickChangedFields(stage, { ...fields, blockedReason, note: fields.note?.trim() })

  // The server takes the Blocked status and its reason only together.
  const isBlocking = changes.status === 'Blocked' || changes.blockedReason !== undefined
  return isBlocking ? { ...changes, status: 'Blocked', blockedReason } : changes
}

export const buildStagePatch = (
  { now, userId }: Pick<StageEditContext, 'now' | 'userId'>,
  changes: StageChanges,
): Partial<Stage> => {
  const patch: Partial<Stage> = { ...changes }
  if (changes.status) {
    const isComplete = changes.status === 'Complete'
    patch.blockedReason = changes.blockedReason ?? null
    patch.completedAt = isComplete ? now.toISOString() : null
    patch.completedBy = isComplete ? userId : null
  }
  if (changes.dueDate !== undefined) {
    patch.lastWorkingDayAlertAt = null
    // The device's time zone stands in for the settlement's until the server responds.
    patch.dueAt =
      changes.dueDate && combineDateAndTime(changes.dueDate, STAGE_DUE_TIME).toISOString()
  }
  return patch
}

/** Returns `null` when `fields` changes nothing in `baseStage`. */
export const buildUpdateStageEdit = (
  context: StageEditContext,
  baseStage: Stage,
  fields: StageChanges,
): UpdateStageEdit | null => {
  const changes = getChanges(baseStage, fields)
  if (Object.keys(changes).length === 0) return null

  const { settlement } = context
  const patch = buildStagePatch(context, changes)
  const editedStage = {
    ...baseStage,
    ...settlement.stages.find(({ id }) => id === baseStage.id),
    ...patch,
  }
  const stages = settlement.stages.map((stage) => (stage.id === baseStage.id ? editedStage : stage))

  return {
    id: context.editId,
    kind: 'updateStage',
    settlementId: settlement.id,
    settlementAddress: settlement.address,
    recordId: baseStage.id,
    createdAt: context.now.toISOString(),
    title: baseStage.label,
    body: { ...changes, expected: pickExpectedValues(baseStage, changes) },
    patch,
    summary: summarizeStages(stages, settlement.status),
    deadline: toStageDeadline(editedStage, settlement.address),
    involvement: editedStage.involvement,
  }
}
