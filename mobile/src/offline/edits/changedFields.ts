import type { Edit } from '@/offline/edits/types'

/** Returns the entries of `fields` that are defined and differ from `record`. */
export const pickChangedFields = <Fields extends object>(
  record: NoInfer<Record<keyof Fields, unknown>>,
  fields: Fields,
): Partial<Fields> => {
  const changes: Partial<Fields> = {}
  for (const name in fields) {
    if (fields[name] !== undefined && fields[name] !== record[name]) changes[name] = fields[name]
  }
  return changes
}

/** Returns the values that `record` has for the keys of `changes`. */
export const pickExpectedValues = <Row, Name extends keyof Row>(
  record: Row,
  changes: Partial<Record<Name, unknown>>,
): Partial<Pick<Row, Name>> => {
  const expected: Partial<Pick<Row, Name>> = {}
  for (const name in changes) expected[name] = record[name]
  return expected
}

export const listChangedFields = (edit: Edit): string[] =>
  edit.kind === 'deleteTask' ? [] : Object.keys(edit.body).filter((name) => name !== 'expected')

/** Whether `laterEdit` was based on a value that `edit` would have written. */
export const dependsOnEdit = (laterEdit: Edit, edit: Edit): boolean => {
  if (laterEdit.recordId !== edit.recordId) return false
  if (edit.kind === 'createTask') return true

  const changedFields = listChangedFields(edit)
  return listChangedFields(laterEdit).some((name) => changedFields.includes(name))
}
