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
import { listRoleMembers } from '@/screens/members/memberLookup'
import {
  defaultDueValues,
  resolveDueAt,
  toDueValues,
  type DueValues,
} from '@/screens/tasks/dueValues'
import { useTaskLimitMessage } from '@/screens/tasks/useTaskLimitMessage'
import { describeVacantRole, findChosenRole, toAssignment } from '@/screens/tasks/vacantRoles'
import type { DocumentType, Settlement } from '@/types/api'
import { showSuccessToast } from '@/utils/toast'

interface RequestValues extends DueValues {
  type: DocumentType | null
  title: string
  description: string
  assigneeId: string
}

/** A request is a task, so it is queued and works offline. The screen closes unless it is refused. */
export const useRequestForm = (
  { id: settlementId, members }: Settlement,
  refusalId?: string,
): { form: UseFormReturn<RequestValues>; refusal?: Refusal; submitForm: () => Promise<void> } => {
  const navigation = useNavigation()
  const user = useUser()
  const [buyer] = listRoleMembers(members, 'Buyer')
  const { createTask } = useEditActions()
  const limitMessage = useTaskLimitMessage(settlementId)
  const { refusedValues, removeRefusal } = useRefusedTaskValues(refusalId)
  const form = useForm<RequestValues>({
    defaultValues: {
      type: refusedValues.linkedDocType ?? null,
      title: refusedValues.title ?? '',
      description: refusedValues.description ?? '',
      assigneeId: refusedValues.assigneeId ?? buyer?.userId ?? 'Buyer',
      ...(refusedValues.dueAt ? toDueValues(refusedValues.dueAt) : defaultDueValues),
    },
  })
  const releaseGuard = useDiscardGuard(form.formState.isDirty)

  const { refusal, submitEdit } = useEditSubmit(undefined, ({ isSaved }) => {
    const { title, assigneeId } = form.getValues()
    const name = members.find(({ userId }) => userId === assigneeId)?.shortName
    const titleKey = isSaved ? 'documents.request.sent' : 'documents.vault.waitingToSync'
    const role = findChosenRole(assigneeId)
    showSuccessToast(
      role ? describeVacantRole(role, 'requestSaved') : translate(titleKey, { name }),
      title.trim(),
    )
    removeRefusal()
    releaseGuard()
    navigation.goBack()
  })

  const submitForm = useFormSubmit(
    form,
    ({ type, title, description, assigneeId, ...dueValues }) => {
      if (limitMessage) return form.setError('root', { message: limitMessage })

      const fields = {
        settlementId,
        title,
        description: description || undefined,
        ...toAssignment(assigneeId, user.id),
        dueAt: resolveDueAt(dueValues),
      }
      return submitEdit((listener) =>
        createTask({ ...fields, kind: 'DocumentRequest', linkedDocType: type }, listener),
      )
    },
  )

  return { form, refusal, submitForm }
}
