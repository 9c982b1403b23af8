import type { QueryClient } from '@tanstack/react-query'

import { correctDeadlineCopies } from '@/offline/cache/copies/deadlineCopies'
import { saveTaskDeadline } from '@/offline/cache/copies/taskCopies'
import { queryKeys } from '@/offline/cache/queryKeys'
import {
  findCachedRow,
  replaceRows,
  updateCachedData,
  updateCachedRows,
  upsertRows,
} from '@/offline/cache/rows'
import { findCachedSettlement } from '@/offline/cache/settlementCache'
import { summarizeStages } from '@/offline/predictions/settlementPredictions'
import { toStageDeadline } from '@/offline/predictions/toDeadline'
import type { Deadline, DeadlineKind, Settlement, SettlementSummary, Stage } from '@/types/api'

/** Gives `target` the value in `source` of each field that both have. */
const copySharedFields = <Target extends object>(target: Target, source: object): Target => ({
  ...target,
  ...Object.fromEntries(Object.entries(source).filter(([name]) => name in target)),
})

const updateSettlement = (
  queryClient: QueryClient,
  settlementId: string,
  transform: (settlement: Settlement) => Settlement,
): void => {
  // Most cards are of settlements that were never opened, and this lookup does not scan the cache.
  if (!findCachedSettlement(queryClient, settlementId)) return
  updateCachedData(queryClient, queryKeys.settlement(settlementId), transform)
}

/** Moves each card to the list of its status. A search result gains no card. */
const updateCardLists = (queryClient: QueryClient, cards: SettlementSummary[]): void =>
  updateCachedRows<SettlementSummary>(
    queryClient,
    queryKeys.settlements(),
    (rows, [, listStatus, search]) =>
      (search ? replaceRows(rows, cards) : upsertRows(rows, cards)).filter(
        ({ status }) => (status === 'Active') === (listStatus === 'Active'),
      ),
  )

/** The current stage is the first that is not Complete. */
const applyCurrentStage = (stage: Stage, { currentStage }: SettlementSummary): Stage => {
  if (!currentStage || stage.order < currentStage.order) return { ...stage, status: 'Complete' }
  return stage.order === currentStage.order ? { ...stage, status: currentStage.status } : stage
}

const saveDeadlineByKind: Record<
  DeadlineKind,
  (queryClient: QueryClient, deadline: Deadline) => void
> = {
  Task: saveTaskDeadline,
  Stage: (queryClient, { id, settlementId, dueAt, dueDate, lastWorkingDayAlertAt }) =>
    updateSettlement(queryClient, settlementId, (settlement) => ({
      ...settlement,
      stages: settlement.stages.map((stage) =>
        stage.id === id ? { ...stage, dueAt, dueDate, lastWorkingDayAlertAt } : stage,
      ),
    })),
  Settlement: (queryClient, { settlementId, dueDate }) =>
    updateSettlement(queryClient, settlementId, (settlement) => ({
      ...settlement,
      targetDate: dueDate ?? settlement.targetDate,
    })),
}

export const saveDeadlines = (queryClient: QueryClient, deadlines: Deadline[]): void => {
  correctDeadlineCopies(queryClient, new Map(deadlines.map((deadline) => [deadline.id, deadline])))
  deadlines.forEach((deadline) => saveDeadlineByKind[deadline.kind](queryClient, deadline))
}

export const saveCards = (queryClient: QueryClient, cards: SettlementSummary[]): void => {
  saveDeadlines(
    queryClient,
    cards.flatMap(({ nextDeadline }) => nextDeadline ?? []),
  )
  updateCardLists(queryClient, cards)

  for (const card of cards) {
    updateSettlement(queryClient, card.id, (settlement) => ({
      ...copySharedFields(settlement, card),
      stages: settlement.stages.map((stage) => applyCurrentStage(stage, card)),
    }))
  }
}

export const saveSettlement = (queryClient: QueryClient, settlement: Settlement): void => {
  const { id, address, stages, status } = settlement
  correctDeadlineCopies(
    queryClient,
    new Map(stages.map((stage) => [stage.id, toStageDeadline(stage, address)])),
  )

  const card = findCachedRow<SettlementSummary>(queryClient, queryKeys.settlements(), id)
  if (!card) return

  const { currentStage, hasBlockedStage } = summarizeStages(stages, status)
  const buyerName = settlement.members.find(({ role }) => role === 'Buyer')?.displayName ?? null
  const fields = { ...settlement, currentStage, hasBlockedStage, buyerName }
  updateCardLists(queryClient, [copySharedFields(card, fields)])
}
