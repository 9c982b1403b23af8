import type { Edit, StageSummary } from '@/offline/edits/types'
import {
  applyEditsToDeadlines,
  type DeadlineChange,
} from '@/offline/predictions/deadlinePredictions'
import type { Deadline, Settlement, SettlementStatus, SettlementSummary, Stage } from '@/types/api'
import { toDateOnly } from '@/utils/dates'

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
    hasBlockedStage: stages.some(({ status }) => status === 'Blocked'),
    currentStage: current
      ? { order: current.order, label: current.label, status: current.status }
      : null,
  }
}

/** A release of funds that is recorded after the target date counts as made on that date. */
const predictSettledDate = (
  { status, settledDate, targetDate }: Pick<Settlement, 'status' | 'settledDate' | 'targetDate'>,
  editedAt: string,
): string | null => {
  if (status !== 'Settled') return null

  const editDate = toDateOnly(editedAt)
  return settledDate ?? (targetDate < editDate ? targetDate : editDate)
}

export const applyEditsToSettlement = (settlement: Settlement, edits: Edit[]): Settlement =>
  edits.reduce((result, edit) => {
    if (edit.kind !== 'updateStage' || edit.settlementId !== settlement.id) return result

    const stages = result.stages.map((stage) =>
      stage.id === edit.recordId ? { ...stage, ...edit.patch } : stage,
    )
    const { progress, status } = summarizeStages(stages, result.status)
    const settledDate = predictSettledDate({ ...result, status }, edit.createdAt)
    return { ...result, stages, progress, status, settledDate }
  }, settlement)

/** `userDeadlines` supplies a card's next deadline when an edit closes or moves its current one. */
export const applyEditsToNextDeadlines = (
  cards: SettlementSummary[],
  edits: DeadlineChange[],
  userDeadlines: Deadline[],
): SettlementSummary[] =>
  cards.map((card) => {
    const isOfCard = (row: { settlementId: string }): boolean => row.settlementId === card.id
    const cardEdits = edits.filter(isOfCard)
    if (cardEdits.length === 0) return card

    const candidates = userDeadlines.filter(isOfCard).concat(card.nextDeadline ?? [])
    return { ...card, nextDeadline: applyEditsToDeadlines(candidates, cardEdits)[0] ?? null }
  })

export const applyEditsToCards = (
  cards: SettlementSummary[],
  edits: Edit[],
  userDeadlines: Deadline[],
): SettlementSummary[] => {
  const statusEdits = edits
    .filter((edit) => edit.kind === 'updateStage')
    .filter(({ patch }) => patch.status)
  const lastEditsById = new Map(statusEdits.map((edit) => [edit.settlementId, edit]))

  return applyEditsToNextDeadlines(cards, edits, userDeadlines).map((card) => {
    const edit = lastEditsById.get(card.id)
    if (!edit) return card

    const editedCard = { ...card, ...edit.summary }
    return { ...editedCard, settledDate: predictSettledDate(editedCard, edit.createdAt) }
  })
}

const getUrgencyTime = ({ nextDeadline, targetDate }: SettlementSummary): number =>
  Date.parse(nextDeadline?.dueAt ?? targetDate)

/** The server's order of active settlements. */
export const sortByUrgency = (cards: SettlementSummary[]): SettlementSummary[] =>
  [...cards].sort((first, second) => getUrgencyTime(first) - getUrgencyTime(second))
