import type {
  CreateTaskBody,
  Deadline,
  DeleteTaskBody,
  ErrorBody,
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
  /** Empty if the device did not know it. */
  settlementAddress: string
  recordId: string
  createdAt: string
  /** The record's title or label, for messages about the edit. */
  title: string
}

interface DeadlineEdit extends BaseEdit {
  /** The record as a deadline after the edit, or `null` when it is no longer an open deadline. */
  deadline: Deadline | null
  /** The user's deadline list that gains `deadline`, if any. */
  involvement: Involvement | null
  /** Whether the user created the task. The creator of an inspection gets its reminders. */
  isCreator?: boolean
}

export interface CreateTaskEdit extends DeadlineEdit {
  kind: 'createTask'
  body: CreateTaskBody
  task: Task
}

export interface UpdateTaskEdit extends DeadlineEdit {
  kind: 'updateTask'
  body: UpdateTaskBody
  /** The changed fields and those derived from them, shown on top of the server's record. */
  patch: Partial<Task>
  /** The whole task after the edit, for the list that it moves into. */
  task: Task
}

export interface DeleteTaskEdit extends DeadlineEdit {
  kind: 'deleteTask'
  body: DeleteTaskBody
}

export type StageSummary = Pick<SettlementSummary, 'progress' | 'status' | 'currentStage'> &
  Partial<Pick<SettlementSummary, 'hasBlockedStage'>>

export interface UpdateStageEdit extends DeadlineEdit {
  kind: 'updateStage'
  body: UpdateStageBody
  patch: Partial<Stage>
  /** What the settlement's card shows after the edit. */
  summary: StageSummary
}

/** A write to a task or stage, with everything that screens need to show it before it is sent. */
export type Edit = CreateTaskEdit | UpdateTaskEdit | DeleteTaskEdit | UpdateStageEdit

export type UpdateEdit = UpdateTaskEdit | UpdateStageEdit

/** A new message on the record `recordId`. It takes the edit's id, which makes a repeat harmless. */
export interface MessageEdit extends BaseEdit {
  kind: 'createQueryMessage' | 'createTaskComment'
  text: string
}

/** Every kind has an entry in `editKinds.ts`. */
export type QueuedEdit = Edit | MessageEdit

export interface EditResult {
  /** Whether another member had made the same change, which a later edit must then not undo. */
  isRedundant?: boolean
}

export interface Refusal {
  id: string
  /** Of an update, only the refused fields. A new task includes the later edits made to it. */
  edit: QueuedEdit
  error: ErrorBody
}

export interface EditAcceptance {
  /** False if the edit is waiting in the queue. */
  isSaved: boolean
}

/** At most one of its functions is called, once. A later refusal goes to the Not saved list. */
export interface EditListener {
  onAccepted?: (acceptance: EditAcceptance) => void
  /**
   * Returns whether the user was shown `refusal`, which keeps it out of the Not saved list.
   * After a conflict, `currentValues` holds each edited field's server value, or its resent one.
   */
  onRefused?: (refusal: Refusal, currentValues?: object) => boolean
}

/** A record as screens see it. The flag is set while a queued edit applies to it. */
export type Syncable<Row> = Row & { isWaitingToSync?: boolean }
