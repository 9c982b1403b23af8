import type { ReactElement } from 'react'
import { useFormContext } from 'react-hook-form'

import { TextField } from '@/components/form/TextField'
import { translate } from '@/lang/i18n'
import { buildTextRules, characterLimits } from '@/utils/validation'

interface DocumentTitleFieldProps {
  disabled?: boolean
}

/** Edits `title` of the enclosing form. */
export const DocumentTitleField = ({ disabled }: DocumentTitleFieldProps): ReactElement => {
  const { control } = useFormContext<{ title: string }>()

  return (
    <TextField
      control={control}
      name="title"
      label={translate('documents.fields.title')}
      rules={buildTextRules({
        requiredMessage: translate('documents.fields.titleRequired'),
        maxCharacters: characterLimits.title,
      })}
      enterKeyHint="done"
      disabled={disabled}
    />
  )
}
