import { useNavigation } from '@react-navigation/native'
import { useForm, type UseFormReturn } from 'react-hook-form'

import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useEditActions } from '@/hooks/useEdits'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useOpenTasks } from '@/hooks/useTasks'
import { translate } from '@/lang/i18n'
import { defaultDueValues, resolveDueAt, type DueValues } from '@/screens/tasks/dueValues'
import { MAX_OPEN_TASK_COUNT } from '@/screens/tasks/useTaskForm'
import type { DocumentType } from '@/types/api'
import { showToast } from '@/utils/toast'

interface RequestValues extends DueValues {
  type: DocumentType | null
  title: string
  assigneeId: string
}

/** A request is a task, so it is queued and works offline. A successful submit closes the screen. */
export const useRequestForm = (
  settlementId: string,
  defaultAssigneeId: string,
): { form: UseFormReturn<RequestValues>; submitForm: () => Promise<void> } => {
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const { createTask } = useEditActions()
  const openTaskCount = useOpenTasks(settlementId).data?.length ?? 0
  const form = useForm<RequestValues>({
    defaultValues: { type: null, title: '', assigneeId: defaultAssigneeId, ...defaultDueValues },
  })
  const releaseGuard = useDiscardGuard(form.formState.isDirty)

  const submitForm = form.handleSubmit(({ type, title, assigneeId, ...dueValues }) => {
    if (openTaskCount >= MAX_OPEN_TASK_COUNT) {
      const message = translate('tasks.form.limitReached', { limit: MAX_OPEN_TASK_COUNT })
      return form.setError('root', { message })
    }

    const request = createTask({
      settlementId,
      kind: 'DocumentRequest',
      linkedDocType: type,
      title,
      assigneeId,
      dueAt: resolveDueAt(dueValues),
    })
    const titleKey = isOnline ? 'documents.request.sent' : 'documents.vault.waitingToSync'
    showToast({
      title: translate(titleKey, { name: request.assignee.shortName }),
      body: request.title,
      tone: 'success',
      icon: 'check-circle',
    })
    releaseGuard()
    navigation.goBack()
  })

  return { form, submitForm }
}
