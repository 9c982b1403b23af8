import { markTaskDeleted, saveTask, saveTaskSeen, type TaskRow } from '../models/tasks.js'
import type { DueChange } from '../schemas/activity.js'
import type { TaskFields } from '../schemas/tasks.js'
import { markRecordRead, recordEvent, type RecordEventInput } from './recordEvent.js'
import type { SettlementScope } from './settlementScope.js'
import { transferVisibility } from './taskVisibility.js'

interface ChangeOptions {
  isCausedByDeparture?: boolean
  /** The request is completed with a document that its creator cannot see. */
  isUnshared?: boolean
  /** The new due time is the one that the assignee asked for. */
  isExtension?: boolean
  /** The caller sends one notification for several tasks, so the events notify nobody. */
  isSilent?: boolean
}

const TEXT_FIELDS = ['title', 'description', 'location'] as const

export const createDueChange = (from: Date, to: Date): DueChange => ({
  unit: 'time',
  from: from.toISOString(),
  to: to.toISOString(),
})

export const recordTaskEvent = (
  scope: SettlementScope,
  task: TaskRow,
  event: RecordEventInput,
): Promise<void> =>
  recordEvent(scope, {
    ...event,
    refKind: 'Task',
    refId: task.id,
    subjectId: event.subjectId ?? task.assigneeId,
    details: { ...event.details, title: task.title },
  })

export const recordTaskCreation = (scope: SettlementScope, task: TaskRow): Promise<void> => {
  const isRequest = task.kind === 'DocumentRequest'
  return recordTaskEvent(scope, task, {
    type: isRequest ? 'DocumentRequested' : 'TaskCreated',
    details: { vacantRole: task.vacantRole ?? undefined },
    notify: { kind: isRequest ? 'DocumentRequest' : 'TaskUpdate', recipientIds: [task.assigneeId] },
  })
}

const listChangeEvents = (
  before: TaskRow,
  after: TaskRow,
  { isSilent, ...options }: ChangeOptions,
): RecordEventInput[] => {
  const recipientIds = [after.assigneeId, before.assigneeId, after.creatorId]
  const notify = isSilent ? undefined : ({ kind: 'TaskUpdate', recipientIds } as const)
  const isReopened = before.done && !after.done
  const events: RecordEventInput[] = []

  const editedFields = TEXT_FIELDS.filter((field) => before[field] !== after[field])
  if (editedFields.length > 0) {
    const newTexts = editedFields.flatMap((field) =>
      field === 'title' ? [] : (after[field] ?? []),
    )
    const note = newTexts.join('\n')
    events.push({ type: 'TaskEdited', details: { editedFields, note }, notify })
  }
  if (before.dueAt.getTime() !== after.dueAt.getTime()) {
    events.push({
      type: options.isExtension ? 'ExtensionAccepted' : 'TaskMoved',
      details: { dueChange: createDueChange(before.dueAt, after.dueAt) },
      // A task that is reopened with a new due time gives one notification.
      notify: isReopened ? undefined : notify,
    })
  }
  if (before.assigneeId !== after.assigneeId) {
    events.push({ type: 'TaskReassigned', details: options, notify })
  }
  if (isReopened) {
    events.push({ type: 'TaskReopened', notify })
  }
  if (!before.done && after.done) {
    events.push(
      after.kind === 'DocumentRequest'
        ? {
            type: 'DocumentRequestFulfilled',
            subjectId: options.isUnshared ? after.creatorId : undefined,
            details: options,
            notify: { kind: 'DocumentRequest', recipientIds },
          }
        : { type: 'TaskCompleted', notify },
    )
  }
  return events
}

/** Saves authorized `changes` and records an event for each. */
export const changeTask = async (
  scope: SettlementScope,
  task: TaskRow,
  changes: TaskFields,
  options: ChangeOptions = {},
): Promise<TaskRow> => {
  if (changes.assigneeId && task.isPrivate && task.kind !== 'DocumentRequest') {
    await transferVisibility(scope, task, changes.assigneeId)
  }

  const isDone = changes.done ?? task.done
  const changedTask = await saveTask(scope.transaction, {
    ...task,
    ...changes,
    doneAt: isDone ? (task.doneAt ?? scope.now) : null,
  })

  for (const event of listChangeEvents(task, changedTask, options)) {
    await recordTaskEvent(scope, changedTask, event)
  }
  if (changes.done) await markRecordRead(scope, task.id)

  const isSeen = changedTask.assigneeId === scope.userId && changes.dueAt !== undefined
  return isSeen ? saveTaskSeen(scope.transaction, task.id, scope.now) : changedTask
}

/** Deletes the task and records the event. */
export const removeTask = async (
  scope: SettlementScope,
  task: TaskRow,
  options: ChangeOptions = {},
): Promise<void> => {
  await markTaskDeleted(scope.transaction, task.id, scope.now)
  await recordTaskEvent(scope, task, {
    type: 'TaskDeleted',
    details: { ...options, taskKind: task.kind },
    notify: { kind: 'TaskUpdate', recipientIds: [task.assigneeId, task.creatorId] },
  })
}
