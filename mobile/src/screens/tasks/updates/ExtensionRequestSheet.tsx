import type { ReactElement } from 'react'
import { FormProvider, useForm } from 'react-hook-form'

import { TextField } from '@/components/form/TextField'
import { BottomSheet } from '@/components/overlays/BottomSheet'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { Text } from '@/components/Text'
import { useNow } from '@/context/ClockContext'
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { useRequestExtension } from '@/hooks/useTaskUpdates'
import { translate } from '@/lang/i18n'
import { DueFields } from '@/screens/tasks/DueFields'
import { resolveDueAt, toDueValues } from '@/screens/tasks/dueValues'
import { ApiError } from '@/services/http/ApiError'
import type { Task } from '@/types/api'
import { formatDateAndTime } from '@/utils/dateFormat'
import { toTimeOnly } from '@/utils/dates'
import { showSuccessToast } from '@/utils/toast'
import { buildTextRules, characterLimits } from '@/utils/validation'

interface ExtensionRequestSheetProps {
  task: Pick<Task, 'id' | 'settlementId' | 'dueAt' | 'extensionRequest'>
  /** Defaults to the time of the open request. */
  defaultDueAt?: string
  onSent?: () => void
  onClose: () => void
}

/** The server refuses `dueAt` when another member has just moved the task past it. */
const isDueAtRefused = (error: unknown): boolean =>
  error instanceof ApiError && error.body?.fieldErrors?.[0]?.field === 'dueAt'

export const ExtensionRequestSheet = ({
  task: { id, settlementId, dueAt, extensionRequest },
  defaultDueAt = extensionRequest?.dueAt,
  onSent,
  onClose,
}: ExtensionRequestSheetProps): ReactElement => {
  const confirmDiscard = useConfirmDiscard()
  const intro = translate('taskUpdates.extension.intro', {
    time: formatDateAndTime(dueAt, useNow()),
  })
  const form = useForm({
    defaultValues: {
      ...(defaultDueAt ? toDueValues(defaultDueAt) : { date: '', time: toTimeOnly(dueAt) }),
      reason: extensionRequest?.reason ?? '',
    },
  })
  const { isDirty, isSubmitting } = form.formState

  const { submit } = useRequestExtension(id, {
    onSuccess: (task) => {
      // A repeat of a request whose response was lost can find it already answered.
      showSuccessToast(
        translate('taskUpdates.extension.sent'),
        task.extensionRequest ? intro : undefined,
      )
      onClose()
      onSent?.()
    },
    onError: (error) => {
      if (!isDueAtRefused(error)) return false
      form.setError('date', { message: translate('taskUpdates.extension.notLater') })
      return true
    },
  })
  const submitForm = useFormSubmit(form, ({ reason, ...dueValues }, reportFailure) =>
    submit({ dueAt: resolveDueAt(dueValues, defaultDueAt), reason: reason.trim() }, reportFailure),
  )

  const closeSheet = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose()
  }

  return (
    <BottomSheet
      isVisible
      title={translate('taskUpdates.extension.action')}
      onClose={closeSheet}
      footer={
        <OnlineButton
          label={translate('taskUpdates.extension.submit')}
          offlineReason={translate('taskUpdates.extension.offline')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormProvider {...form}>
        <Text tone="neutral">{intro}</Text>
        <DueFields settlementId={settlementId} extendedDueAt={dueAt} />
        <TextField
          control={form.control}
          name="reason"
          label={translate('taskUpdates.extension.reason')}
          rules={buildTextRules({
            requiredMessage: translate('taskUpdates.extension.reasonRequired'),
            maxCharacters: characterLimits.note,
          })}
          autoCapitalize="sentences"
          multiline
        />
      </FormProvider>
    </BottomSheet>
  )
}
