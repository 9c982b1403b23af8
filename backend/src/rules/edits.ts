type FieldValue = string | number | boolean | Date | null

export interface ResolvedEdit<Fields> {
  /** The requested fields that differ from the record. */
  changes: Fields
  hasChanges: boolean
  /** Whether a changed field no longer has the value that the user saw. */
  hasConflict: boolean
}

const isSameValue = (first?: FieldValue, second?: FieldValue): boolean =>
  first?.valueOf() === second?.valueOf()

/** Compares field by field, so that concurrent edits of different fields both hold. */
export const resolveEdit = <Fields extends Partial<Record<string, FieldValue>>>(
  current: NoInfer<Fields>,
  requested: Fields,
  expected?: NoInfer<Fields>,
): ResolvedEdit<Fields> => {
  const changedEntries = Object.entries(requested).filter(
    ([field, value]) => !isSameValue(current[field], value),
  )
  return {
    changes: Object.fromEntries(changedEntries) as Fields,
    hasChanges: changedEntries.length > 0,
    hasConflict: changedEntries.some(
      ([field]) => expected && field in expected && !isSameValue(current[field], expected[field]),
    ),
  }
}
