import type { Edit } from '@/offline/edits/types'
import { compareByDueTime } from '@/offline/predictions/deadlinePredictions'
import type { Reminder, Task } from '@/types/api'

/** `reminders` is absent until the server has sent them for the current due time and assignee. */
export type TaskView = Task & { reminders?: Reminder[] }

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

export const applyEditsToTask = (task: TaskView, edits: Edit[]): TaskView => {
  const editedTask = edits.reduce(
    (result, edit) =>
      edit.kind === 'updateTask' && edit.recordId === task.id
        ? { ...result, ...edit.patch }
        : result,
    task,
  )
  const areRemindersCurrent =
    editedTask.dueAt === task.dueAt && editedTask.assigneeId === task.assigneeId

  return areRemindersCurrent ? editedTask : { ...editedTask, reminders: undefined }
}
