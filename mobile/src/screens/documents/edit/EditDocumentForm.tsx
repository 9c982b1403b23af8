import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { FormProvider, useForm } from 'react-hook-form'

import { FormScreen } from '@/components/layout/FormScreen'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useDocumentTypeRule, useUpdateDocument } from '@/hooks/useDocuments'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { translate } from '@/lang/i18n'
import { DocumentTitleField } from '@/screens/documents/DocumentTitleField'
import { VisibilityField } from '@/screens/documents/visibility/VisibilityField'
import type { Document, Settlement } from '@/types/api'
import { createFieldErrorHandler } from '@/utils/fieldErrors'
import { showSuccessToast } from '@/utils/toast'

interface EditDocumentFormProps {
  document: Document
  settlement: Settlement
}

export const EditDocumentForm = ({ document, settlement }: EditDocumentFormProps): ReactElement => {
  const navigation = useNavigation()
  const typeRule = useDocumentTypeRule(document.type)
  const form = useForm({
    defaultValues: { title: document.title, visibleRoles: document.visibleRoles },
  })
  const releaseGuard = useDiscardGuard(form.formState.isDirty)

  const update = useUpdateDocument(document.id, {
    onSuccess: ({ title }) => {
      showSuccessToast(translate('documents.edit.saved'), title)
      releaseGuard()
      navigation.goBack()
    },
    onError: createFieldErrorHandler(form),
  })

  const submitForm = useFormSubmit(form, ({ title, visibleRoles }, reportFailure) =>
    update.submit({ title: title.trim(), visibleRoles }, reportFailure),
  )

  return (
    <FormProvider {...form}>
      <FormScreen
        footer={
          <OnlineButton
            label={translate('documents.edit.submit')}
            isLoading={update.isPending}
            onPress={submitForm}
          />
        }
      >
        <DocumentTitleField />
        {typeRule && (
          <VisibilityField
            members={settlement.members}
            ownRoles={[settlement.role, document.uploaderRole]}
            verifierRoles={typeRule.verifierRoles}
            disabled={update.isPending}
          />
        )}
      </FormScreen>
    </FormProvider>
  )
}
