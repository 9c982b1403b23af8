import type { ReactElement, ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import { Button } from '@/components/buttons/Button'
import { TextField } from '@/components/form/TextField'
import { BottomSheet, type SheetProps } from '@/components/overlays/BottomSheet'
import { Text } from '@/components/Text'
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import type { FailureReporter } from '@/hooks/useRetryToast'
import { translate } from '@/lang/i18n'
import { buildTextRules, characterLimits } from '@/utils/validation'

export interface ReasonFormProps extends SheetProps {
  body?: string
  /** Shown above the field. */
  notice?: ReactNode
  label: string
  helperText?: string
  submitLabel: string
  /** The fewest characters after trimming. 0 allows empty text. */
  minLength?: number
  defaultValue?: string
  isDestructive?: boolean
  /** Receives the trimmed text. The button shows a spinner until a returned promise resolves. */
  onSubmit: (text: string, reportFailure: FailureReporter) => unknown
}

export const ReasonForm = ({
  body,
  notice,
  label,
  helperText,
  submitLabel,
  minLength = 1,
  defaultValue = '',
  isDestructive = false,
  onSubmit,
  onClose,
  ...sheetProps
}: ReasonFormProps): ReactElement => {
  const confirmDiscard = useConfirmDiscard()
  const form = useForm({ defaultValues: { text: defaultValue } })
  const { isDirty, isSubmitting } = form.formState
  const submitForm = useFormSubmit(form, ({ text }, reportFailure) =>
    onSubmit(text.trim(), reportFailure),
  )
  const requiredMessage =
    minLength > 1
      ? translate('common.form.tooShort', { limit: minLength })
      : translate('common.form.textRequired')
  const rules = buildTextRules({
    requiredMessage: minLength > 0 ? requiredMessage : undefined,
    minCharacters: minLength,
    maxCharacters: characterLimits.note,
  })

  const closeSheet = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose()
  }

  return (
    <BottomSheet
      {...sheetProps}
      onClose={closeSheet}
      footer={
        <Button
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {body ? <Text tone="neutral">{body}</Text> : null}
      {notice}
      <TextField
        control={form.control}
        name="text"
        rules={rules}
        label={label}
        helperText={helperText}
        maxCharacters={characterLimits.note}
        multiline
      />
    </BottomSheet>
  )
}
