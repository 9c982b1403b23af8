import { saveStage, type StageRow } from '../models/stages.js'
import { getDefaultSettledDate } from '../rules/settlements.js'
import { areFundsReleased, calculateProgress } from '../rules/stages.js'
import type { EventType } from '../schemas/activity.js'
import type { StageFields } from '../schemas/stages.js'
import { createInputError } from '../utils/ApiError.js'
import {
  markRecordRead,
  recordEvent,
  recordSettlementEvent,
  type RecordEventInput,
} from './recordEvent.js'
import { changeSettlement } from './settlementChanges.js'
import type { SettlementScope } from './settlementScope.js'

const applyChanges = (scope: SettlementScope, stage: StageRow, changes: StageFields): StageRow => {
  const changedStage = { ...stage, ...changes }
  if (changes.status) {
    const isComplete = changes.status === 'Complete'
    changedStage.completedAt = isComplete ? scope.now : null
    changedStage.completedBy = isComplete ? scope.userId : null
    if (changes.status !== 'Blocked') changedStage.blockedReason = null
  }

  if ((changedStage.status === 'Blocked') !== Boolean(changedStage.blockedReason)) {
    throw createInputError({
      field: 'blockedReason',
      message: 'must be set when status is Blocked, and only then',
    })
  }
  return changedStage
}

const getStatusEventType = (before: StageRow, after: StageRow): EventType => {
  if (after.status === 'Complete') return 'StageCompleted'
  if (after.status === 'Blocked') return 'StageBlocked'
  if (after.status === 'Pending') return 'StageReset'
  return before.status === 'Complete' ? 'StageReopened' : 'StageStarted'
}

const listChangeEvents = (before: StageRow, after: StageRow): RecordEventInput[] => {
  const notify = { kind: 'StageChange' } as const
  const events: RecordEventInput[] = []

  if (before.note !== after.note) {
    events.push({ type: 'StageNoteEdited', details: { note: after.note } })
  }
  if (before.dueDate !== after.dueDate) {
    const dueChange = { unit: 'date', from: before.dueDate, to: after.dueDate } as const
    events.push({ type: 'StageMoved', details: { dueChange }, notify })
  }
  if (before.status !== after.status || before.blockedReason !== after.blockedReason) {
    const type = getStatusEventType(before, after)
    events.push({ type, details: { note: after.blockedReason }, notify })
  }
  return events
}

/** Derives the settlement's progress and status from `stages`. */
const updateProgress = async (scope: SettlementScope, stages: StageRow[]): Promise<void> => {
  const isSettled = areFundsReleased(stages)
  const status = isSettled ? 'Settled' : 'Active'
  const settledDate =
    scope.settlement.settledDate ?? getDefaultSettledDate(scope.settlement, scope.now)
  await changeSettlement(scope, {
    progress: calculateProgress(stages),
    status,
    closedAt: isSettled ? (scope.settlement.closedAt ?? scope.now) : null,
    settledDate: isSettled ? settledDate : null,
  })

  if (status !== scope.settlement.status) {
    await recordSettlementEvent(scope, {
      type: isSettled ? 'SettlementSettled' : 'SettlementReactivated',
      notify: { kind: 'Critical' },
    })
  }
}

/** Saves authorized `changes` to `stage`, one of `stages`, with their events and alerts. */
export const changeStage = async (
  scope: SettlementScope,
  stages: StageRow[],
  stage: StageRow,
  changes: StageFields,
): Promise<StageRow> => {
  const changedStage = await saveStage(
    scope.transaction,
    applyChanges(scope, stage, changes),
    scope.settlement.timeZone,
    scope.userId,
  )

  for (const event of listChangeEvents(stage, changedStage)) {
    const details = { ...event.details, stageKey: stage.key }
    await recordEvent(scope, { ...event, refKind: 'Stage', refId: stage.id, details })
  }
  if (changes.status === 'Complete') await markRecordRead(scope, stage.id)
  await updateProgress(scope, stages.with(stages.indexOf(stage), changedStage))
  return changedStage
}
