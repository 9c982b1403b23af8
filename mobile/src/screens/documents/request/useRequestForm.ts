import { useNavigation } from '@react-navigation/native'
import { useForm, type UseFormReturn } from 'react-hook-form'

import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useEditActions } from '@/hooks/useEdits'
import { useIsOnline } from '@/hooks/useIsOnline'
import { translate } from '@/lang/i18n'
import { defaultDueValues, resolveDueAt, type DueValues } from '@/screens/tasks/dueValues'
import { useTaskLimitMessage } from '@/screens/tasks/useTaskLimitMessage'
import type { DocumentType } from '@/types/api'
import { showSuccessToast } from '@/utils/toast'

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
  const limitMessage = useTaskLimitMessage(settlementId)
  const form = useForm<RequestValues>({
    defaultValues: { type: null, title: '', assigneeId: defaultAssigneeId, ...defaultDueValues },
  })
  const releaseGuard = useDiscardGuard(form.formState.isDirty)

  const submitForm = form.handleSubmit(({ type, title, assigneeId, ...dueValues }) => {
    if (limitMessage) return form.setError('root', { message: limitMessage })

    const request = createTask({
      settlementId,
      kind: 'DocumentRequest',
      linkedDocType: type,
      title,
      assigneeId,
      dueAt: resolveDueAt(dueValues),
    })
    const titleKey = isOnline ? 'documents.request.sent' : 'documents.vault.waitingToSync'
    showSuccessToast(translate(titleKey, { name: request.assignee.shortName }), request.title)
    releaseGuard()
    navigation.goBack()
  })

  return { form, submitForm }
}
