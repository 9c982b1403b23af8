import { translate } from '@/lang/i18n'
import { isUpdate, listChangedFields } from '@/offline/edits/changedFields'
import type { EditListener, Refusal } from '@/offline/edits/types'
import type { EditableField, Stage, Task } from '@/types/api'
import { formatDate, formatDateAndTime } from '@/utils/dateFormat'
import { hideMatchingToast, showToast } from '@/utils/toast'

/** A blocked reason is shown as part of the status. */
export type ShownField = Exclude<EditableField, 'blockedReason'>

/** A task, a stage, or the patch of an edit. */
type FieldValues = Partial<
  Pick<Task, 'title' | 'description' | 'assignee' | 'location' | 'done'> &
    Pick<Stage, 'status' | 'blockedReason' | 'dueDate' | 'dueAt' | 'note'>
>

type ValueFormatter = (values: FieldValues, now: Date) => string | null | undefined

const valueFormatters: Record<ShownField, ValueFormatter> = {
  title: ({ title }) => title,
  description: ({ description }) => description,
  assigneeId: ({ assignee }) => assignee?.displayName,
  dueAt: ({ dueAt }, now) => dueAt && formatDateAndTime(dueAt, now),
  location: ({ location }) => location,
  done: ({ done }) => translate(done ? 'notSaved.values.done' : 'notSaved.values.open'),
  status: ({ status, blockedReason: reason }) =>
    reason
      ? translate('notSaved.values.blocked', { reason })
      : status && translate(`stages.statuses.${status}`),
  dueDate: ({ dueDate }, now) => dueDate && formatDate(dueDate, now),
  note: ({ note }) => note,
}

export const getFieldLabel = (field: ShownField): string => translate(`notSaved.fields.${field}`)

/** Gives each value in full. With several `fields`, each is on its own line, after its label. */
export const formatValues = (values: FieldValues, fields: ShownField[], now: Date): string =>
  fields
    .map((field) => {
      const value = valueFormatters[field](values, now) || translate('notSaved.values.empty')
      return fields.length === 1
        ? value
        : translate('notSaved.values.labelled', { label: getFieldLabel(field), value })
    })
    .join('\n')

/** Lists the refused fields of an update, or the fields whose change stopped a deletion. */
export const listRefusedFields = ({ edit, error }: Refusal): ShownField[] => {
  const conflictingFields = error.conflicts?.map(({ field }) => field) ?? []
  const fields = isUpdate(edit) ? listChangedFields(edit) : conflictingFields
  return fields.filter((field) => field !== 'blockedReason')
}

/** Names a member only if they changed every conflicting field. */
const getEditorName = ({ error: { conflicts = [] } }: Refusal): string => {
  const editor = conflicts[0]?.changedBy
  return editor && conflicts.every(({ changedBy }) => changedBy?.id === editor.id)
    ? editor.shortName
    : translate('notSaved.reasons.someoneElse')
}

/** "Erin changed it first", "Tom is no longer a member", or the server's own message. */
export const describeReason = (refusal: Refusal): string => {
  const { edit, error } = refusal
  if (error.code === 'EDIT_CONFLICT') {
    return translate('notSaved.reasons.conflict', { name: getEditorName(refusal) })
  }
  if (error.code === 'ACTION_FORBIDDEN' && error.detail) return error.detail

  const isAssignee = 'task' in edit && edit.task.assigneeId === edit.body.assigneeId
  const name = error.code === 'MEMBER_INACTIVE' && isAssignee && edit.task.assignee.shortName
  return name ? translate('notSaved.reasons.assigneeLeft', { name }) : error.message
}

/** For a conflict, it names the refused fields and gives the server's values of those alone. */
export const describeRefusal = (refusal: Refusal): { title: string; body?: string } => {
  const { currentRecord, detail } = refusal.error
  const reason = describeReason(refusal)
  if (!currentRecord) return { title: reason, body: detail === reason ? undefined : detail }

  const fields = listRefusedFields(refusal)
  return {
    title: translate('notSaved.reasons.fieldConflict', {
      name: getEditorName(refusal),
      fields: fields.map(getFieldLabel).join(', ').toLowerCase(),
    }),
    body: translate('notSaved.values.labelled', {
      label: translate('notSaved.savedNow'),
      value: formatValues(currentRecord, fields, new Date()),
    }),
  }
}

/** For an edit made by one tap, which has no text to keep. */
export const refusalToastListener: EditListener = {
  onRefused: (refusal) => {
    const caption = translate('notSaved.toastCaption', { title: refusal.edit.title })
    hideMatchingToast(({ undoRecordId }) => undoRecordId === refusal.edit.recordId)
    showToast({ ...describeRefusal(refusal), caption, tone: 'warning', icon: 'sync-problem' })
    return true
  },
}
