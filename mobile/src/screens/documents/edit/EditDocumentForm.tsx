import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { FormProvider, useForm } from 'react-hook-form'

import { FormScreen } from '@/components/layout/FormScreen'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useDocumentTypes, useUpdateDocument } from '@/hooks/useDocuments'
import { translate } from '@/lang/i18n'
import { DocumentTitleField } from '@/screens/documents/DocumentTitleField'
import { VisibilityField } from '@/screens/documents/visibility/VisibilityField'
import type { Document, Settlement, UpdateDocumentBody } from '@/types/api'
import { createFieldErrorHandler } from '@/utils/fieldErrors'
import { showToast } from '@/utils/toast'

interface EditDocumentFormProps {
  document: Document
  settlement: Settlement
}

export const EditDocumentForm = ({ document, settlement }: EditDocumentFormProps): ReactElement => {
  const navigation = useNavigation()
  const typeRule = useDocumentTypes().data?.find(({ type }) => type === document.type)
  const form = useForm({
    defaultValues: { title: document.title, visibleRoles: document.visibleRoles },
  })
  const releaseGuard = useDiscardGuard(form.formState.isDirty)

  const update = useUpdateDocument(document.id, {
    onSuccess: ({ title }) => {
      showToast({
        title: translate('documents.edit.saved'),
        body: title,
        tone: 'success',
        icon: 'check-circle',
      })
      releaseGuard()
      navigation.goBack()
    },
    onError: createFieldErrorHandler(form),
  })

  // Retry reads the form again, so it cannot share with a role that was switched off meanwhile.
  const sendValues = ({ title, visibleRoles }: Required<UpdateDocumentBody>): Promise<boolean> =>
    update.submit({ title: title.trim(), visibleRoles }, form.handleSubmit(sendValues))

  return (
    <FormProvider {...form}>
      <FormScreen
        footer={
          <OnlineButton
            label={translate('documents.edit.submit')}
            isLoading={update.isPending}
            onPress={form.handleSubmit(sendValues)}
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
