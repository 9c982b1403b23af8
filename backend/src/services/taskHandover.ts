import { saveTaskCreator, selectOpenMemberTasks, type TaskRow } from '../models/tasks.js'
import { getTaskViewerIds } from '../rules/tasks.js'
import { recordSettlementEvent } from './recordEvent.js'
import type { SettlementScope } from './settlementScope.js'
import { changeTask, recordTaskEvent, removeTask } from './taskChanges.js'

interface Handover {
  memberId: string
  /** A member in the same role, so a document request keeps its visibility. */
  colleagueId: string
  isCausedByDeparture?: boolean
}

/** Makes the colleague the task's assignee, its creator or both, whichever the member was. */
const transferTask = async (
  scope: SettlementScope,
  task: TaskRow,
  { memberId, colleagueId, isCausedByDeparture }: Handover,
): Promise<void> => {
  if (task.creatorId === memberId) await saveTaskCreator(scope.transaction, task.id, colleagueId)

  if (task.assigneeId === memberId) {
    await changeTask(
      scope,
      task,
      { assigneeId: colleagueId },
      { isCausedByDeparture, isSilent: true },
    )
  } else {
    await recordTaskEvent(scope, task, {
      type: 'TaskTakenOver',
      subjectId: colleagueId,
      details: { isCausedByDeparture },
    })
  }
}

/** Transfers `tasks`, with one notification for each member who holds or set any of them. */
const transferTasks = async (
  scope: SettlementScope,
  tasks: TaskRow[],
  handover: Handover,
): Promise<void> => {
  if (tasks.length === 0) return
  for (const task of tasks) await transferTask(scope, task, handover)

  const { memberId, colleagueId, isCausedByDeparture } = handover
  const affectedIds = tasks.flatMap((task) =>
    getTaskViewerIds(scope, task).filter((id) => id === task.assigneeId || id === task.creatorId),
  )
  const viewerIds = [...new Set([colleagueId, ...affectedIds])]
  await recordSettlementEvent(scope, {
    type: 'TasksHandedOver',
    subjectId: isCausedByDeparture ? colleagueId : memberId,
    details: { isCausedByDeparture, viewerIds },
    notify: { kind: 'TaskUpdate', recipientIds: viewerIds },
    // An owner who revokes the member may see none of the tasks, and would export the event.
    ...(isCausedByDeparture && { actorId: null }),
  })
}

/** Gives the caller each open task that `memberId` holds or set, and that the caller can see. */
export const takeOverOpenTasks = async (
  scope: SettlementScope,
  memberId: string,
): Promise<void> => {
  const tasks = await selectOpenMemberTasks(scope.transaction, scope.settlement.id, memberId)
  // Reassigning a private task recomputes who can see it.
  await scope.transaction.bypassRowSecurity(() =>
    transferTasks(scope, tasks, { memberId, colleagueId: scope.userId }),
  )
}

/**
 * A task goes to the owner, or else its creator, or else any member who can see it. It is deleted
 * if nobody can. So is a document request, which no other role can fulfil, unless it waits for a
 * vacant role.
 */
const reassignOrDeleteTask = async (scope: SettlementScope, task: TaskRow): Promise<void> => {
  const viewerIds = getTaskViewerIds(scope, task)
  const options = { isCausedByDeparture: true }
  const candidateIds = [scope.settlement.ownerId, task.creatorId, ...viewerIds]
  const assigneeId = candidateIds.find((id) => viewerIds.includes(id))

  if (assigneeId && (task.vacantRole || task.kind !== 'DocumentRequest')) {
    await changeTask(scope, task, { assigneeId }, options)
  } else {
    await removeTask(scope, task, options)
  }
}

/** Leaves no open task with the departed `memberId`. `scope` must bypass row-level security. */
export const redistributeOpenTasks = async (
  scope: SettlementScope,
  memberId: string,
  colleagueId?: string,
): Promise<void> => {
  const tasks = await selectOpenMemberTasks(scope.transaction, scope.settlement.id, memberId)
  const colleagueTasks = tasks.filter(
    (task) => colleagueId && getTaskViewerIds(scope, task).includes(colleagueId),
  )
  if (colleagueId) {
    await transferTasks(scope, colleagueTasks, { memberId, colleagueId, isCausedByDeparture: true })
  }

  for (const task of tasks) {
    const isUnassigned = task.assigneeId === memberId && !colleagueTasks.includes(task)
    if (isUnassigned) await reassignOrDeleteTask(scope, task)
  }
}
