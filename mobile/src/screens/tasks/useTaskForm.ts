import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'

import { useUser } from '@/context/SessionContext'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useEditActions } from '@/hooks/useEdits'
import { translate } from '@/lang/i18n'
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

const buildDefaultValues = (userId: string, task?: Task): TaskValues => ({
  kind: task?.kind ?? 'General',
  title: task?.title ?? '',
  assigneeId: task?.assigneeId ?? userId,
  location: task?.location ?? '',
  ...(task ? toDueValues(task.dueAt) : defaultDueValues),
})

/** Edits `task`, or creates a task when it is omitted. A successful submit closes the screen. */
export const useTaskForm = (
  settlementId: string,
  task?: Task,
): { form: UseFormReturn<TaskValues>; submitForm: () => Promise<void> } => {
  const navigation = useNavigation()
  const { createTask, updateTask } = useEditActions()
  const limitMessage = useTaskLimitMessage(settlementId)
  // Edits are relative to the task as the form first showed it, so a concurrent change is kept.
  const [seenTask] = useState(task)
  const form = useForm({ defaultValues: buildDefaultValues(useUser().id, seenTask) })
  const releaseGuard = useDiscardGuard(form.formState.isDirty)

  const saveTask = ({ kind, title, assigneeId, location, ...dueValues }: TaskValues): void => {
    const fields = {
      title,
      assigneeId,
      dueAt: resolveDueAt(dueValues, seenTask?.dueAt),
      location: kind === 'Inspection' ? location : undefined,
    }
    if (seenTask) return updateTask(seenTask, fields)

    const createdTask = createTask({ ...fields, settlementId, kind })
    showSuccessToast(translate('tasks.form.createdToast'), createdTask.title)
  }

  const submitForm = form.handleSubmit((values) => {
    if (!seenTask && limitMessage) return form.setError('root', { message: limitMessage })

    saveTask(values)
    releaseGuard()
    navigation.goBack()
  })

  return { form, submitForm }
}
