import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import { useNow } from '@/context/ClockContext'
import { useEditActions } from '@/hooks/useEdits'
import { useTask } from '@/hooks/useTasks'
import { translate } from '@/lang/i18n'
import {
  formatValues,
  listRefusedFields,
  refusalToastListener,
} from '@/offline/edits/describeRefusal'
import type { DeleteTaskEdit, UpdateTaskEdit } from '@/offline/edits/types'
import type { RootNavigation } from '@/navigation/types'
import { RefusalCard } from '@/screens/notSaved/RefusalCard'
import type { RefusedEditProps } from '@/screens/notSaved/types'
import { ExtensionRequestSheet } from '@/screens/tasks/updates/ExtensionRequestSheet'
import type { Task } from '@/types/api'
import type { Action } from '@/types/ui'

export const RefusedTaskCard = ({
  refusal,
  edit,
  onReplaced,
}: RefusedEditProps<UpdateTaskEdit | DeleteTaskEdit>): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const now = useNow()
  const { updateTask, deleteTask } = useEditActions()
  const [isExtensionSheetOpen, setIsExtensionSheetOpen] = useState(false)
  const { settlementId, recordId: taskId, title } = edit
  const { data: task, status } = useTask(settlementId, taskId)
  const savedTask = status === 'unavailable' ? undefined : (task ?? refusal.error.currentRecord)
  const fields = listRefusedFields(refusal)
  const isDeletion = edit.kind === 'deleteTask'
  const listener = { ...refusalToastListener, onAccepted: onReplaced }

  const getSaveAction = (baseTask: Task): Action | false => {
    const { canDelete, canComplete, canEdit, canMove, canRequestExtension } = baseTask.permissions
    if (isDeletion) {
      const label = translate('notSaved.actions.delete')
      return canDelete && { label, onPress: () => deleteTask(baseTask, listener) }
    }

    const { done } = edit.body
    if (done !== undefined) {
      const label = translate('notSaved.actions.resend')
      return canComplete && { label, onPress: () => updateTask(baseTask, { done }, listener) }
    }

    if (!canMove && fields.every((field) => field === 'dueAt')) {
      const label = translate('taskUpdates.extension.action')
      return canRequestExtension && { label, onPress: () => setIsExtensionSheetOpen(true) }
    }

    const label = translate('notSaved.actions.edit')
    const params = { settlementId, taskId, refusalId: refusal.id }
    return canEdit && { label, onPress: () => navigation.navigate('TaskForm', params) }
  }

  return (
    <>
      <RefusalCard
        refusal={refusal}
        icon="task-alt"
        title={isDeletion ? translate('notSaved.items.deletion', { title }) : undefined}
        savedValue={savedTask && formatValues(savedTask, fields, now)}
        refusedValue={
          isDeletion ? translate('notSaved.values.deletion') : formatValues(edit.patch, fields, now)
        }
        saveAction={(task && getSaveAction(task)) || undefined}
      />
      {task && !isDeletion && isExtensionSheetOpen && (
        <ExtensionRequestSheet
          task={task}
          defaultDueAt={edit.body.dueAt}
          onSent={onReplaced}
          onClose={() => setIsExtensionSheetOpen(false)}
        />
      )}
    </>
  )
}
