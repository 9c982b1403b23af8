import type { Edit, StageSummary } from '@/offline/edits/types'
import { applyEditsToDeadlines } from '@/offline/predictions/deadlinePredictions'
import type { Deadline, Settlement, SettlementStatus, SettlementSummary, Stage } from '@/types/api'

/** Predicts the figures that the server derives from `stages`. */
export const summarizeStages = (
  stages: Stage[],
  previousStatus: SettlementStatus,
): StageSummary => {
  const completeCount = stages.filter(({ status }) => status === 'Complete').length
  const current = stages.find(({ status }) => status !== 'Complete')
  const derivedStatus = stages.at(-1)?.status === 'Complete' ? 'Settled' : 'Active'

  return {
    progress: Math.floor((completeCount * 100) / stages.length),
    status: previousStatus === 'Cancelled' ? previousStatus : derivedStatus,
    currentStage: current
      ? { order: current.order, label: current.label, status: current.status }
      : null,
  }
}

export const applyEditsToSettlement = (settlement: Settlement, edits: Edit[]): Settlement =>
  edits.reduce((result, edit) => {
    if (edit.kind !== 'updateStage' || edit.settlementId !== settlement.id) return result

    const stages = result.stages.map((stage) =>
      stage.id === edit.recordId ? { ...stage, ...edit.patch } : stage,
    )
    const { progress, status } = summarizeStages(stages, result.status)
    return { ...result, stages, progress, status }
  }, settlement)

const findNextDeadline = (
  { id, nextDeadline }: SettlementSummary,
  edits: Edit[],
  userDeadlines: Deadline[],
): Deadline | null => {
  const candidates = userDeadlines.filter(({ settlementId }) => settlementId === id)
  if (nextDeadline) candidates.push(nextDeadline)

  return applyEditsToDeadlines(candidates, edits, 'Responsible')[0] ?? null
}

/** `userDeadlines` supplies a card's next deadline when an edit closes or moves its current one. */
export const applyEditsToCards = (
  cards: SettlementSummary[],
  edits: Edit[],
  userDeadlines: Deadline[],
): SettlementSummary[] =>
  cards.map((card) => {
    const cardEdits = edits.filter(({ settlementId }) => settlementId === card.id)
    if (cardEdits.length === 0) return card

    const lastStageEdit = cardEdits.filter((edit) => edit.kind === 'updateStage').at(-1)
    const nextDeadline = findNextDeadline(card, cardEdits, userDeadlines)
    return { ...card, ...lastStageEdit?.summary, nextDeadline }
  })
