import type { TaskView } from '@/offline/cache/types'
import type { Edit } from '@/offline/edits/types'
import { compareByDueTime } from '@/offline/predictions/deadlinePredictions'
import type { Task } from '@/types/api'

/** Idempotent, since a refetch can contain an edit whose response was lost. */
const applyEdit = (tasks: Task[], edit: Edit): Task[] => {
  const isListed = tasks.some(({ id }) => id === edit.recordId)

  switch (edit.kind) {
    case 'createTask':
      return isListed ? tasks : [...tasks, edit.task]
    case 'updateTask':
      if (!isListed) return edit.body.done === undefined ? tasks : [...tasks, edit.task]
      return tasks.map((task) => (task.id === edit.recordId ? { ...task, ...edit.patch } : task))
    case 'deleteTask':
      return tasks.filter(({ id }) => id !== edit.recordId)
    case 'updateStage':
      return tasks
  }
}

const getDoneTime = ({ doneAt }: Task): number => (doneAt ? Date.parse(doneAt) : 0)

/** `edits` must belong to the settlement of `tasks`. */
export const applyEditsToOpenTasks = (tasks: Task[], edits: Edit[]): Task[] =>
  edits
    .reduce(applyEdit, tasks)
    .filter(({ done }) => !done)
    .sort(compareByDueTime)

/** `edits` must belong to the settlement of `tasks`. */
export const applyEditsToDoneTasks = (tasks: Task[], edits: Edit[]): Task[] =>
  edits
    .reduce(applyEdit, tasks)
    .filter(({ done }) => done)
    .sort((first, second) => getDoneTime(second) - getDoneTime(first))

/** Drops the `reminders` of `task` if `patch` changes what they were computed from. */
export const mergeTask = (task: TaskView, patch: Partial<Task>): TaskView => {
  const mergedTask = { ...task, ...patch }
  const areRemindersCurrent =
    mergedTask.dueAt === task.dueAt && mergedTask.assigneeId === task.assigneeId

  return areRemindersCurrent ? mergedTask : { ...mergedTask, reminders: undefined }
}

export const applyEditsToTask = (task: TaskView, edits: Edit[]): TaskView => {
  const patches = edits.flatMap((edit) =>
    edit.kind === 'updateTask' && edit.recordId === task.id ? edit.patch : [],
  )
  return mergeTask(task, Object.assign({}, ...patches))
}
