import type { Edit, MessageEdit, QueuedEdit, UpdateEdit } from '@/offline/edits/types'
import type { EditableField } from '@/types/api'

/** Returns the entries of `values` whose key passes `isIncluded`. */
export const filterFields = <Values extends object>(
  values: Values,
  isIncluded: (name: Extract<keyof Values, string>) => boolean,
): Partial<Values> => {
  const result: Partial<Values> = {}
  for (const name in values) {
    if (isIncluded(name)) result[name] = values[name]
  }
  return result
}

/** Returns the entries of `fields` that are defined and differ from `record`. */
export const pickChangedFields = <Fields extends object>(
  record: NoInfer<Record<keyof Fields, unknown>>,
  fields: Fields,
): Partial<Fields> =>
  filterFields(fields, (name) => fields[name] !== undefined && fields[name] !== record[name])

/** Returns the values that `record` has for the keys of `changes`. */
export const pickExpectedValues = <Row, Name extends keyof Row>(
  record: Row,
  changes: Partial<Record<Name, unknown>>,
): Partial<Pick<Row, Name>> => {
  const expected: Partial<Pick<Row, Name>> = {}
  for (const name in changes) expected[name] = record[name]
  return expected
}

export const isMessage = (edit: QueuedEdit): edit is MessageEdit => 'text' in edit

export const isRecordEdit = (edit: QueuedEdit): edit is Edit => !isMessage(edit)

export const isUpdate = (edit: QueuedEdit): edit is UpdateEdit =>
  edit.kind === 'updateTask' || edit.kind === 'updateStage'

/** Returns the new values in the `body` of an update. */
export const getNewValues = <Body extends UpdateEdit['body']>({
  expected,
  undoneKey,
  ...newValues
}: Body): Omit<Body, 'expected' | 'undoneKey'> => newValues

export const listChangedFields = ({ body }: UpdateEdit): EditableField[] =>
  Object.keys(getNewValues(body)) as EditableField[]

const hasSameEntries = (first: Record<string, unknown>, second: Record<string, unknown>): boolean =>
  Object.keys({ ...first, ...second }).every((name) => first[name] === second[name])

/** Finds the last of `edits` to the record of `edit`, if `edit` restores exactly what it changed. */
export const findUndoneEdit = (edits: QueuedEdit[], edit: UpdateEdit): UpdateEdit | undefined => {
  const lastEdit = edits.filter(({ recordId }) => recordId === edit.recordId).at(-1)
  // An edit with `undoneKey` stays queued, because the server may have applied the edit that it undoes.
  if (!lastEdit || !isUpdate(lastEdit) || lastEdit.body.undoneKey) return undefined

  return hasSameEntries(getNewValues(edit.body), lastEdit.body.expected ?? {})
    ? lastEdit
    : undefined
}
