import type { Edit } from '@/offline/edits/types'
import { migrateDeadline, migrateTask } from '@/offline/version1/migrateRecords'
import type { Deadline, SettlementSummary, Stage, Task } from '@/offline/version1/records'

type TaskFields = Partial<Pick<Task, 'title' | 'assigneeId' | 'dueAt' | 'location' | 'done'>>
type StageFields = Partial<Pick<Stage, 'status' | 'blockedReason' | 'dueDate' | 'note'>>

/** An edit as 1.0.0 queued it. This type is frozen: never edit it. */
export type Version1Edit = {
  id: string
  settlementId: string
  recordId: string
  createdAt: string
  title: string
  deadline: Deadline | null
  involvement: 'Responsible' | 'Waiting' | null
} & (
  | {
      kind: 'createTask'
      body: Pick<Task, 'id' | 'settlementId' | 'title' | 'assigneeId' | 'dueAt'> &
        Partial<Pick<Task, 'kind' | 'location' | 'linkedDocType'>>
      task: Task
    }
  | {
      kind: 'updateTask'
      body: TaskFields & { expected: TaskFields }
      patch: TaskFields & Partial<Pick<Task, 'assignee' | 'doneAt'>>
      task: Task
    }
  | { kind: 'deleteTask' }
  | {
      kind: 'updateStage'
      body: StageFields & { status?: Exclude<Stage['status'], 'Pending'>; expected: StageFields }
      patch: StageFields & Partial<Pick<Stage, 'dueAt' | 'completedAt' | 'completedBy'>>
      summary: Pick<SettlementSummary, 'progress' | 'status' | 'currentStage'>
    }
)

export const migrateEdit = (edit: Version1Edit): Edit => {
  const sharedFields = {
    settlementAddress: edit.deadline?.settlementAddress ?? '',
    deadline: edit.deadline && migrateDeadline(edit.deadline),
  }

  switch (edit.kind) {
    case 'createTask':
    case 'updateTask':
      return { ...edit, ...sharedFields, task: migrateTask(edit.task) }
    case 'deleteTask':
      // Version 1 did not store the deleted task's values, so the deletion is unconditional.
      return { ...edit, ...sharedFields, body: {} }
    case 'updateStage':
      // As in `migrateStage`, an unknown involvement keeps the stage's device alerts.
      return { ...edit, ...sharedFields, involvement: 'Responsible' }
  }
}
