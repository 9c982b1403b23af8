import type { ReactElement } from 'react'
import { useFormState } from 'react-hook-form'

import { Button } from '@/components/buttons/Button'
import { FieldMessage } from '@/components/form/FieldMessage'
import { RefusalNotice } from '@/components/sync/RefusalNotice'
import { translate } from '@/lang/i18n'
import type { Refusal } from '@/offline/edits/types'
import type { DueValues } from '@/screens/tasks/dueValues'
import type { Action } from '@/types/ui'

interface TaskFormFooterProps extends Action {
  refusal?: Refusal
}

/** The submit button of the enclosing task or request form, below the form's own error. */
export const TaskFormFooter = ({ refusal, ...submitAction }: TaskFormFooterProps): ReactElement => {
  const { errors, isSubmitting, isSubmitSuccessful } = useFormState<DueValues & { title: string }>()
  // On a small screen the due fields are out of view, and only the title scrolls to its own error.
  const hasOnlyDueError = (errors.date || errors.time) && !errors.title
  const dueHint = hasOnlyDueError ? translate('tasks.form.checkDue') : undefined

  return (
    <>
      {refusal && <RefusalNotice refusal={refusal} isCompact />}
      <FieldMessage error={errors.root?.message ?? dueHint} />
      {/* The screen still takes taps while it closes. */}
      <Button {...submitAction} isLoading={isSubmitting || (isSubmitSuccessful && !refusal)} />
    </>
  )
}
