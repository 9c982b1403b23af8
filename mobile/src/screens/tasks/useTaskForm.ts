import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'

import { useUser } from '@/context/SessionContext'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useEditActions } from '@/hooks/useEdits'
import { useOpenTasks } from '@/hooks/useTasks'
import { translate } from '@/lang/i18n'
import {
  defaultDueValues,
  resolveDueAt,
  toDueValues,
  type DueValues,
} from '@/screens/tasks/dueValues'
import type { Task, TaskKind } from '@/types/api'
import { showToast } from '@/utils/toast'

export interface TaskValues extends DueValues {
  kind: TaskKind
  title: string
  assigneeId: string
  location: string
}

/** The server's limit. A queued task is refused only after its form has closed, so check it here. */
export const MAX_OPEN_TASK_COUNT = 500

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
  const openTaskCount = useOpenTasks(settlementId).data?.length ?? 0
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
    showToast({
      title: translate('tasks.form.createdToast'),
      body: createdTask.title,
      tone: 'success',
      icon: 'check-circle',
    })
  }

  const submitForm = form.handleSubmit((values) => {
    if (!seenTask && openTaskCount >= MAX_OPEN_TASK_COUNT) {
      const message = translate('tasks.form.limitReached', { limit: MAX_OPEN_TASK_COUNT })
      return form.setError('root', { message })
    }

    saveTask(values)
    releaseGuard()
    navigation.goBack()
  })

  return { form, submitForm }
}
