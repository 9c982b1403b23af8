import { useNavigation } from '@react-navigation/native'
import { useForm, type UseFormReturn } from 'react-hook-form'

import { useUser } from '@/context/SessionContext'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useEditActions } from '@/hooks/useEdits'
import { useEditSubmit } from '@/hooks/useEditSubmit'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { useRefusedTaskValues } from '@/hooks/useNotSaved'
import { translate } from '@/lang/i18n'
import type { Refusal } from '@/offline/edits/types'
import {
  defaultDueValues,
  resolveDueAt,
  toDueValues,
  type DueValues,
} from '@/screens/tasks/dueValues'
import { useTaskLimitMessage } from '@/screens/tasks/useTaskLimitMessage'
import type { Task, TaskKind } from '@/types/api'
import { showSuccessToast } from '@/utils/toast'

interface TaskValues extends DueValues {
  kind: TaskKind
  title: string
  assigneeId: string
  location: string
}

const buildDefaultValues = (userId: string, task: Partial<Task>): TaskValues => ({
  kind: task.kind ?? 'General',
  title: task.title ?? '',
  assigneeId: task.assigneeId ?? userId,
  location: task.location ?? '',
  ...(task.dueAt ? toDueValues(task.dueAt) : defaultDueValues),
})

/** Edits `task`, or creates a task when it is omitted. The screen closes unless that is refused. */
export const useTaskForm = (
  settlementId: string,
  task?: Task,
  refusalId?: string,
): { form: UseFormReturn<TaskValues>; refusal?: Refusal; submitForm: () => Promise<void> } => {
  const navigation = useNavigation()
  const { createTask, updateTask } = useEditActions()
  const limitMessage = useTaskLimitMessage(settlementId)
  const { refusedValues, removeRefusal } = useRefusedTaskValues(refusalId)
  const initialTask = { ...task, ...refusedValues }
  const form = useForm({ defaultValues: buildDefaultValues(useUser().id, initialTask) })
  const releaseGuard = useDiscardGuard(form.formState.isDirty)

  const { baseRecord, refusal, submitEdit } = useEditSubmit(task, () => {
    if (!task)
      showSuccessToast(translate('tasks.form.createdToast'), form.getValues('title').trim())
    removeRefusal()
    releaseGuard()
    navigation.goBack()
  })

  const submitForm = useFormSubmit(form, ({ kind, title, assigneeId, location, ...dueValues }) => {
    if (!baseRecord && limitMessage) return form.setError('root', { message: limitMessage })

    const fields = {
      title,
      assigneeId,
      dueAt: resolveDueAt(dueValues, baseRecord?.dueAt),
      location: kind === 'Inspection' ? location : undefined,
    }
    return submitEdit((listener) => {
      if (baseRecord) updateTask(baseRecord, fields, listener)
      else createTask({ ...fields, settlementId, kind }, listener)
    })
  })

  return { form, refusal, submitForm }
}
