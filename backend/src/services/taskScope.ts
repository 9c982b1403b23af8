import type { UserContext } from '../context.js'
import { findTask, type TaskRow } from '../models/tasks.js'
import { presentTask } from '../presenters/tasks.js'
import { ApiError, requireRecord } from '../utils/ApiError.js'
import { readSettlement, writeSettlement, type SettlementScope } from './settlementScope.js'

type TaskRunner = <Result>(
  context: UserContext,
  id: string,
  callback: (scope: SettlementScope, task: TaskRow) => Promise<Result>,
) => Promise<Result>

const createTaskRunner =
  (runInSettlement: typeof readSettlement): TaskRunner =>
  (context, id, callback) =>
    runInSettlement(context, { kind: 'Task', id }, async (scope) =>
      callback(scope, requireRecord(await findTask(scope.transaction, id))),
    )

/** `readSettlement` with the task. A hidden or deleted task is RECORD_UNAVAILABLE. */
export const readTask = createTaskRunner(readSettlement)

/** Like `readTask`, under the settlement's write lock. */
export const writeTask = createTaskRunner(writeSettlement)

export const assertTaskOpen = (scope: SettlementScope, task: TaskRow): void => {
  if (task.done) throw new ApiError('TASK_DONE', { currentRecord: presentTask(scope, task) })
}
