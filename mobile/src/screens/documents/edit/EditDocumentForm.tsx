import type { ReactElement } from 'react'
import { FormProvider, useForm } from 'react-hook-form'

import { EditDocumentFields } from '@/screens/documents/edit/EditDocumentFields'
import type { EditValues } from '@/screens/documents/edit/editValues'
import type { Document, Settlement } from '@/types/api'

interface EditDocumentFormProps {
  document: Document
  settlement: Settlement
}

/** A field follows the server's document until the user changes it. */
export const EditDocumentForm = ({ document, settlement }: EditDocumentFormProps): ReactElement => {
  const form = useForm<EditValues>({
    values: { title: document.title, type: document.type, roleChoices: {} },
    resetOptions: { keepDirtyValues: true },
  })

  return (
    <FormProvider {...form}>
      <EditDocumentFields document={document} settlement={settlement} />
    </FormProvider>
  )
}
