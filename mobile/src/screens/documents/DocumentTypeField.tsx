import type { ReactElement } from 'react'
import { useFormContext } from 'react-hook-form'

import { SelectField } from '@/components/form/SelectField'
import { IconTile } from '@/components/IconTile'
import { translate } from '@/lang/i18n'
import { DOCUMENT_TYPES, documentTypeIcons } from '@/screens/documents/documentTypes'
import type { DocumentType } from '@/types/api'

interface DocumentTypeFieldProps {
  helperText?: string
  disabled?: boolean
  onChange?: (type: DocumentType) => void
}

/** Edits `type` of the enclosing form. */
export const DocumentTypeField = ({
  onChange,
  ...fieldProps
}: DocumentTypeFieldProps): ReactElement => {
  const { control, getValues } = useFormContext<{ type: DocumentType }>()

  return (
    <SelectField
      {...fieldProps}
      control={control}
      name="type"
      label={translate('documents.fields.type')}
      rules={{
        required: translate('documents.fields.typeRequired'),
        onChange: () => onChange?.(getValues('type')),
      }}
      options={DOCUMENT_TYPES.map((type) => ({
        value: type,
        label: translate(`documents.types.${type}`),
        subtitle: translate(`documents.typeHints.${type}`),
        leading: <IconTile icon={documentTypeIcons[type]} />,
      }))}
    />
  )
}
