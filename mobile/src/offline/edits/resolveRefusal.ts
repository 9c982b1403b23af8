import {
  filterFields,
  getNewValues,
  isUpdate,
  listChangedFields,
} from '@/offline/edits/changedFields'
import type {
  CreateTaskEdit,
  DeleteTaskEdit,
  QueuedEdit,
  Refusal,
  UpdateEdit,
} from '@/offline/edits/types'
import type { ErrorBody } from '@/types/api'

/** An edit that carries `expected` values. */
type ConditionalEdit = UpdateEdit | DeleteTaskEdit

interface ResolvedRefusal {
  /** Absent when a later edit of the user's replaces every refused value. */
  refusal?: Refusal
  /** The queue from here on. */
  remainingEdits: QueuedEdit[]
  /** What the edited fields hold after a conflict: the server's value or the resent one. */
  currentValues?: object
}

/** Fields of a request, and those derived from them, that are saved or refused together. */
const FIELD_GROUPS = [
  ['assigneeId', 'assignee'],
  ['done', 'doneAt'],
  ['dueDate', 'dueAt', 'lastWorkingDayAlertAt'],
  ['status', 'blockedReason', 'completedAt', 'completedBy'],
]

const getFieldGroup = (name: string): string[] =>
  FIELD_GROUPS.find((group) => group.includes(name)) ?? [name]

const dependsOnEdit = (laterEdit: QueuedEdit, edit: QueuedEdit): laterEdit is ConditionalEdit =>
  laterEdit.recordId === edit.recordId && (isUpdate(laterEdit) || laterEdit.kind === 'deleteTask')

/** Keeps the id, which the server leaves unused as an idempotency key when it refuses a request. */
const narrowEdit = <Update extends UpdateEdit>(
  edit: Update,
  isIncluded: (name: string) => boolean,
): Update => ({
  ...edit,
  body: {
    ...filterFields(getNewValues(edit.body), isIncluded),
    expected: filterFields(edit.body.expected ?? {}, isIncluded),
  },
  patch: filterFields(edit.patch, isIncluded),
})

/** Ignores each of `values` that `target` has no key for. */
const overwriteFields = <Target extends object>(target: Target, values: object): Target => ({
  ...target,
  ...filterFields(values, (name) => name in target),
})

const correctDeadline = (edit: UpdateEdit, serverValues: object): UpdateEdit => ({
  ...edit,
  deadline: edit.deadline && overwriteFields(edit.deadline, serverValues),
})

const replaceExpectedValues = <Edit extends ConditionalEdit>(edit: Edit, values: object): Edit => ({
  ...edit,
  body: { ...edit.body, expected: overwriteFields(edit.body.expected ?? {}, values) },
})

/**
 * Returns `laterEdits` as if `droppedEdit` had never been made. A task that is not created loses
 * its edits. Otherwise the next edit of each field expects the value that the dropped one expected.
 */
export const rebaseEdits = (laterEdits: QueuedEdit[], droppedEdit: QueuedEdit): QueuedEdit[] => {
  if (droppedEdit.kind === 'createTask') {
    return laterEdits.filter((edit) => !dependsOnEdit(edit, droppedEdit))
  }
  if (!isUpdate(droppedEdit)) return laterEdits

  let previousValues: object = droppedEdit.body.expected ?? {}
  return laterEdits.map((edit) => {
    if (!dependsOnEdit(edit, droppedEdit)) return edit

    const rebasedEdit = replaceExpectedValues(edit, previousValues)
    previousValues = filterFields(previousValues, (name) => !(name in edit.body))
    return rebasedEdit
  })
}

const resolveRefusedCreation = (
  edit: CreateTaskEdit,
  error: ErrorBody,
  laterEdits: QueuedEdit[],
): ResolvedRefusal => {
  const remainingEdits = rebaseEdits(laterEdits, edit)
  let { task } = edit
  for (const laterEdit of laterEdits.filter(({ recordId }) => recordId === edit.recordId)) {
    if (laterEdit.kind === 'deleteTask') return { remainingEdits }
    if (laterEdit.kind === 'updateTask') task = { ...task, ...laterEdit.patch }
  }
  return { refusal: { id: edit.id, edit: { ...edit, task }, error }, remainingEdits }
}

const resolveRefusedUpdate = (
  edit: UpdateEdit,
  error: ErrorBody,
  laterEdits: QueuedEdit[],
): ResolvedRefusal => {
  const namedFields = error.code === 'ACTION_FORBIDDEN' ? error.fieldErrors : error.conflicts
  const refusedNames = namedFields?.flatMap(({ field }) => getFieldGroup(field))
  const isRefused = (name: string): boolean => refusedNames?.includes(name) ?? true
  const refusedEdit = narrowEdit(edit, isRefused)
  const serverValues: object = filterFields(error.currentRecord ?? {}, isRefused)
  const resentEdit = correctDeadline(
    narrowEdit(edit, (name) => !isRefused(name)),
    serverValues,
  )

  const refusedFields = listChangedFields(refusedEdit)
  const isReplaced = refusedFields.every((name) =>
    laterEdits.some((laterEdit) => dependsOnEdit(laterEdit, edit) && name in laterEdit.body),
  )
  // The resent fields can be refused in turn, under the same edit id.
  const id = [edit.id, ...refusedFields].join(':')

  return {
    refusal: isReplaced ? undefined : { id, edit: refusedEdit, error },
    remainingEdits: [
      ...(listChangedFields(resentEdit).length > 0 ? [resentEdit] : []),
      ...rebaseEdits(laterEdits, refusedEdit),
    ],
    currentValues: { ...resentEdit.patch, ...serverValues },
  }
}

/** Splits a refused `edit` into what the user must decide on and what is still to be sent. */
export const resolveRefusal = (
  edit: QueuedEdit,
  error: ErrorBody,
  laterEdits: QueuedEdit[],
): ResolvedRefusal => {
  if (edit.kind === 'createTask') return resolveRefusedCreation(edit, error, laterEdits)
  if (isUpdate(edit)) return resolveRefusedUpdate(edit, error, laterEdits)

  return { refusal: { id: edit.id, edit, error }, remainingEdits: laterEdits }
}
