import { saveTaskCreator, selectOpenMemberTasks, type TaskRow } from '../models/tasks.js'
import { getTaskViewerIds } from '../rules/tasks.js'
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
    await changeTask(scope, task, { assigneeId: colleagueId }, { isCausedByDeparture })
  } else {
    await recordTaskEvent(scope, task, {
      type: 'TaskTakenOver',
      subjectId: colleagueId,
      details: { isCausedByDeparture },
      notify: { kind: 'TaskUpdate', recipientIds: [task.assigneeId, memberId, colleagueId] },
    })
  }
}

/** Gives the caller each open task that `memberId` holds or set, and that the caller can see. */
export const takeOverOpenTasks = async (
  scope: SettlementScope,
  memberId: string,
): Promise<void> => {
  const tasks = await selectOpenMemberTasks(scope.transaction, scope.settlement.id, memberId)
  for (const task of tasks) await transferTask(scope, task, { memberId, colleagueId: scope.userId })
}

/**
 * A task goes to the owner, or else its creator, or else any member who can see it. It is deleted
 * if nobody can. So is a document request, which no other role can fulfil, unless it waits for a
 * vacant role.
 */
const reassignOrDeleteTask = async (
  scope: SettlementScope,
  task: TaskRow,
  viewerIds: string[],
): Promise<void> => {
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
  for (const task of tasks) {
    const viewerIds = getTaskViewerIds(scope, task)

    if (colleagueId && viewerIds.includes(colleagueId)) {
      await transferTask(scope, task, { memberId, colleagueId, isCausedByDeparture: true })
    } else if (task.assigneeId === memberId) {
      await reassignOrDeleteTask(scope, task, viewerIds)
    }
  }
}
