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
import { toAssignment } from '@/screens/tasks/vacantRoles'
import type { Task, TaskKind } from '@/types/api'
import { showSuccessToast } from '@/utils/toast'

interface TaskValues extends DueValues {
  kind: TaskKind
  title: string
  description: string
  isPrivate: boolean
  assigneeId: string
  location: string
}

const buildDefaultValues = (userId: string, task: Partial<Task>): TaskValues => ({
  kind: task.kind ?? 'General',
  title: task.title ?? '',
  description: task.description ?? '',
  isPrivate: task.isPrivate ?? false,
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
  const userId = useUser().id
  const initialTask = { ...task, ...refusedValues }
  const form = useForm({ defaultValues: buildDefaultValues(userId, initialTask) })
  const releaseGuard = useDiscardGuard(form.formState.isDirty)

  const { baseRecord, refusal, submitEdit } = useEditSubmit(task, () => {
    if (!task)
      showSuccessToast(translate('tasks.form.createdToast'), form.getValues('title').trim())
    removeRefusal()
    releaseGuard()
    navigation.goBack()
  })

  const submitForm = useFormSubmit(form, (values) => {
    const { kind, title, description, isPrivate, assigneeId, location, ...dueValues } = values
    if (!baseRecord && limitMessage) return form.setError('root', { message: limitMessage })

    const dueAt = resolveDueAt(dueValues, baseRecord?.dueAt)
    const fields = {
      title,
      description,
      ...toAssignment(assigneeId, userId),
      location: kind === 'Inspection' ? location : undefined,
    }
    return submitEdit((listener) => {
      if (!baseRecord) createTask({ ...fields, settlementId, kind, isPrivate, dueAt }, listener)
      else
        updateTask(baseRecord, task?.permissions.canMove ? { ...fields, dueAt } : fields, listener)
    })
  })

  return { form, refusal, submitForm }
}
