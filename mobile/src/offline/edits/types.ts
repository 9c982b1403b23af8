import type {
  CreateTaskBody,
  Deadline,
  Involvement,
  SettlementSummary,
  Stage,
  Task,
  UpdateStageBody,
  UpdateTaskBody,
} from '@/types/api'

interface BaseEdit {
  /** Also the request's idempotency key. */
  id: string
  settlementId: string
  recordId: string
  createdAt: string
  /** The task's title or the stage's label, for messages about the edit. */
  title: string
  /** The record as a deadline after the edit, or `null` when it is no longer an open deadline. */
  deadline: Deadline | null
  /** The user's deadline list that gains `deadline`, if any. */
  involvement: Involvement | null
}

export interface CreateTaskEdit extends BaseEdit {
  kind: 'createTask'
  body: CreateTaskBody
  task: Task
}

export interface UpdateTaskEdit extends BaseEdit {
  kind: 'updateTask'
  body: UpdateTaskBody
  /** The changed fields and those derived from them, shown on top of the server's record. */
  patch: Partial<Task>
  /** The whole task after the edit, for the list that it moves into. */
  task: Task
}

export interface DeleteTaskEdit extends BaseEdit {
  kind: 'deleteTask'
}

export type StageSummary = Pick<SettlementSummary, 'progress' | 'status' | 'currentStage'>

export interface UpdateStageEdit extends BaseEdit {
  kind: 'updateStage'
  body: UpdateStageBody
  patch: Partial<Stage>
  /** What the settlement's card shows after the edit. */
  summary: StageSummary
}

/** A queued request, with everything that screens need to show its effect before it is sent. */
export type Edit = CreateTaskEdit | UpdateTaskEdit | DeleteTaskEdit | UpdateStageEdit

/** A record as screens see it. The flag is set while a queued edit applies to it. */
export type Syncable<Row> = Row & { isWaitingToSync?: boolean }
