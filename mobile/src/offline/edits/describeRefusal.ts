import { translate } from '@/lang/i18n'
import { listChangedFields } from '@/offline/edits/changedFields'
import type { Edit } from '@/offline/edits/types'
import type { ApiError } from '@/services/http/ApiError'
import type { Stage, Task } from '@/types/api'
import { formatDate, formatDateAndTime } from '@/utils/dateFormat'
import { describeError } from '@/utils/errorToast'
import type { ToastContent } from '@/utils/toast'

type SentencesByField = Record<string, string>

const describeTask = ({ done, title, assignee, dueAt, location }: Task): SentencesByField => ({
  done: translate(done ? 'sync.conflict.done' : 'sync.conflict.open'),
  title: translate('sync.conflict.renamed', { title }),
  assigneeId: translate('sync.conflict.assignee', { name: assignee.displayName }),
  dueAt: translate('sync.conflict.due', { due: formatDateAndTime(dueAt, new Date()) }),
  location: translate(location ? 'sync.conflict.location' : 'sync.conflict.noLocation', {
    location,
  }),
})

const describeStage = ({ status, blockedReason, dueDate, note }: Stage): SentencesByField => ({
  status: translate(`sync.conflict.status.${status}`, { reason: blockedReason }),
  dueDate: dueDate
    ? translate('sync.conflict.due', { due: formatDate(dueDate, new Date()) })
    : translate('sync.conflict.noDueDate'),
  note: translate(note ? 'sync.conflict.note' : 'sync.conflict.noNote', { note }),
})

const describeCurrentValues = (edit: Edit, record: Task | Stage): string => {
  const sentences = 'done' in record ? describeTask(record) : describeStage(record)
  return listChangedFields(edit)
    .flatMap((name) => sentences[name] ?? [])
    .join(' ')
}

/** Says why `edit` was dropped. For a conflict, it gives the server's values of the edited fields. */
export const describeRefusal = (edit: Edit, error: ApiError): ToastContent => {
  const { title } = edit
  const currentRecord = error.body?.currentRecord
  if (!currentRecord) {
    const caption = translate('sync.refusedEdit', { title })
    return { ...describeError(error), caption, tone: 'danger', icon: 'error' }
  }

  return {
    title: translate('sync.conflict.title', { title }),
    body: describeCurrentValues(edit, currentRecord),
    caption: translate('sync.conflict.caption'),
    tone: 'warning',
    icon: 'sync-problem',
  }
}
