import { findFieldEditor } from '../models/fieldEditors.js'
import { presentPerson } from '../presenters/people.js'
import type { EditableField, FieldConflict } from '../schemas/edits.js'
import type { Stage } from '../schemas/stages.js'
import type { Task } from '../schemas/tasks.js'
import { ApiError } from '../utils/ApiError.js'
import type { SettlementScope } from './settlementScope.js'

/** Throws EDIT_CONFLICT, naming who last changed each of `conflictingFields`, unless it is empty. */
export const assertNoConflict = async (
  { transaction, settlement }: SettlementScope,
  currentRecord: Task | Stage,
  conflictingFields: EditableField[],
): Promise<void> => {
  if (conflictingFields.length === 0) return

  const conflicts: FieldConflict[] = []
  for (const field of conflictingFields) {
    const editor = await findFieldEditor(transaction, currentRecord.id, field)
    const changedBy = editor
      ? presentPerson(editor.id, editor.displayName, settlement.namesakeIds)
      : null
    conflicts.push({ field, changedBy })
  }
  throw new ApiError('EDIT_CONFLICT', { currentRecord, conflicts })
}
