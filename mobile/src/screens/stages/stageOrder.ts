import type { Settlement, Stage } from '@/types/api'

export const STAGE_COUNT = 9

export const isStageComplete = ({ status }: Stage): boolean => status === 'Complete'

/** Returns the first stage that is not Complete. Only an Active settlement has a current stage. */
export const findCurrentStage = ({ status, stages }: Settlement): Stage | undefined =>
  status === 'Active' ? stages.find((stage) => !isStageComplete(stage)) : undefined

/** Predicts the server's order check, so that a queued edit is not shown and then rolled back. */
export const findEarlierPendingStage = (stages: Stage[], stage: Stage): Stage | undefined =>
  stages.find(({ order, status }) => order < stage.order && status === 'Pending')

/** The server refuses to set `stage` back to Pending once a later stage is Complete. */
export const hasLaterCompleteStage = (stages: Stage[], stage: Stage): boolean =>
  stages.some((candidate) => candidate.order > stage.order && isStageComplete(candidate))
