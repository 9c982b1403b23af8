import type { Syncable } from '@/offline/edits/types'
import type { Settlement, Stage } from '@/types/api'

export interface StageProps {
  settlement: Settlement
  /** One of `settlement.stages`. */
  stage: Syncable<Stage>
}
