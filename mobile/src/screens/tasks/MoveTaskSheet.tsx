import { useState, type ReactElement } from 'react'
import { FormProvider, useForm } from 'react-hook-form'

import { Button } from '@/components/buttons/Button'
import { BottomSheet } from '@/components/overlays/BottomSheet'
import { useEditActions } from '@/hooks/useEdits'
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
  const [seenTask] = useState(task)
  const form = useForm({ defaultValues: toDueValues(seenTask.dueAt) })

  const submitForm = form.handleSubmit((values) => {
    updateTask(seenTask, { dueAt: resolveDueAt(values, seenTask.dueAt) })
    onClose()
  })

  return (
    <BottomSheet
      isVisible
      title={translate('tasks.detail.changeDue')}
      onClose={onClose}
      footer={<Button label={translate('tasks.detail.saveDue')} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <DueFields savedDueAt={seenTask.dueAt} />
        {form.formState.isDirty && (
          <ReminderPlanNotice kind={task.kind} assignee={task.assignee} creator={task.creator} />
        )}
      </FormProvider>
    </BottomSheet>
  )
}
