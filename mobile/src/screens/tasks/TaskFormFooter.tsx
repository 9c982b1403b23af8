import type { ReactElement } from 'react'
import { useFormState } from 'react-hook-form'

import { Button } from '@/components/buttons/Button'
import { FieldMessage } from '@/components/form/FieldMessage'
import { translate } from '@/lang/i18n'
import type { DueValues } from '@/screens/tasks/dueValues'
import type { Action } from '@/types/ui'

/** The submit button of the enclosing task or request form, below the form's own error. */
export const TaskFormFooter = (submitAction: Action): ReactElement => {
  const { errors, isSubmitSuccessful } = useFormState<DueValues & { title: string }>()
  // On a small screen the due fields are out of view, and only the title scrolls to its own error.
  const hasOnlyDueError = (errors.date || errors.time) && !errors.title
  const dueHint = hasOnlyDueError ? translate('tasks.form.checkDue') : undefined

  return (
    <>
      <FieldMessage error={errors.root?.message ?? dueHint} />
      {/* The screen still takes taps while it closes. */}
      <Button {...submitAction} isLoading={isSubmitSuccessful} />
    </>
  )
}
