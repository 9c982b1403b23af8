type FieldValue = string | number | boolean | Date | null
type FieldValues = Partial<Record<string, FieldValue>>

export interface ResolvedEdit<Fields> {
  /** The requested fields that differ from the record. */
  changes: Fields
  hasChanges: boolean
  /** The changed fields that no longer have the value that the user saw. */
  conflictingFields: (keyof Fields)[]
}

/** Lists the keys of `fields` whose value differs in `current`. */
export const listDifferingFields = <Fields extends FieldValues>(
  current: NoInfer<Fields>,
  fields?: Fields,
): (keyof Fields)[] =>
  Object.entries(fields ?? {})
    .filter(([field, value]) => current[field]?.valueOf() !== value?.valueOf())
    .map(([field]) => field)

/** Compares field by field, so that concurrent edits of different fields both hold. */
export const resolveEdit = <Fields extends FieldValues>(
  current: NoInfer<Fields>,
  requested: Fields,
  expected?: NoInfer<Fields>,
): ResolvedEdit<Fields> => {
  const changedFields = listDifferingFields(current, requested)
  const outdatedFields = listDifferingFields<Fields>(current, expected)
  const changedEntries = Object.entries(requested).filter(([field]) =>
    changedFields.includes(field),
  )

  return {
    changes: Object.fromEntries(changedEntries) as Fields,
    hasChanges: changedFields.length > 0,
    conflictingFields: changedFields.filter((field) => outdatedFields.includes(field)),
  }
}
