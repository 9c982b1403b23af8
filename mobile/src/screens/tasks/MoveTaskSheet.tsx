import type { ReactElement } from 'react'
import { FormProvider, useForm } from 'react-hook-form'

import { Button } from '@/components/buttons/Button'
import { BottomSheet } from '@/components/overlays/BottomSheet'
import { RefusalNotice } from '@/components/sync/RefusalNotice'
import { useEditActions } from '@/hooks/useEdits'
import { useEditSubmit } from '@/hooks/useEditSubmit'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { translate } from '@/lang/i18n'
import { DueFields } from '@/screens/tasks/DueFields'
import { resolveDueAt, toDueValues } from '@/screens/tasks/dueValues'
import { ReminderPlanNotice } from '@/screens/tasks/ReminderPlanNotice'
import type { Task } from '@/types/api'

interface MoveTaskSheetProps {
  task: Task
  onClose: () => void
}

export const MoveTaskSheet = ({ task, onClose }: MoveTaskSheetProps): ReactElement => {
  const { updateTask } = useEditActions()
  const { baseRecord: baseTask, refusal, submitEdit } = useEditSubmit(task, onClose)
  const form = useForm({ defaultValues: toDueValues(baseTask.dueAt) })

  const submitForm = useFormSubmit(form, (values) => {
    const dueAt = resolveDueAt(values, baseTask.dueAt)
    return submitEdit((listener) => updateTask(baseTask, { dueAt }, listener))
  })

  return (
    <BottomSheet
      isVisible
      title={translate('tasks.detail.changeDue')}
      onClose={onClose}
      footer={
        <Button
          label={translate('tasks.detail.saveDue')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormProvider {...form}>
        {refusal && <RefusalNotice refusal={refusal} />}
        <DueFields settlementId={task.settlementId} savedDueAt={baseTask.dueAt} />
        {form.formState.isDirty && (
          <ReminderPlanNotice
            settlementId={task.settlementId}
            kind={task.kind}
            assigneeId={task.assigneeId}
            task={task}
          />
        )}
      </FormProvider>
    </BottomSheet>
  )
}
