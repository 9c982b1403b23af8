import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useFormContext, useFormState, useWatch } from 'react-hook-form'

import { FormScreen } from '@/components/layout/FormScreen'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useDocumentTypeRule, useUpdateDocument } from '@/hooks/useDocuments'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { translate } from '@/lang/i18n'
import { DocumentSummary } from '@/screens/documents/DocumentSummary'
import { DocumentTitleField } from '@/screens/documents/DocumentTitleField'
import { DocumentTypeField } from '@/screens/documents/DocumentTypeField'
import { toUpdateBody, type EditValues } from '@/screens/documents/edit/editValues'
import { useVisibility } from '@/screens/documents/visibility/useVisibility'
import { VisibilityField } from '@/screens/documents/visibility/VisibilityField'
import type { Document, Settlement } from '@/types/api'
import { createFieldErrorHandler } from '@/utils/fieldErrors'
import { showSuccessToast } from '@/utils/toast'

interface EditDocumentFieldsProps {
  document: Document
  settlement: Settlement
}

/** The fields that the user may change, and the button that saves them. */
export const EditDocumentFields = ({
  document,
  settlement,
}: EditDocumentFieldsProps): ReactElement => {
  const navigation = useNavigation()
  const form = useFormContext<EditValues>()
  const releaseGuard = useDiscardGuard(useFormState().isDirty)
  const type = useWatch({ control: form.control, name: 'type' })
  const typeRule = useDocumentTypeRule(type)
  const { uploaderRole, permissions } = document

  const becomesPersonal =
    !document.isPersonal && (typeRule?.personalUploaderRoles.includes(uploaderRole) ?? false)
  // The server removes the Agent from a document that becomes personal.
  const baseRoles = document.visibleRoles.filter((role) => !(becomesPersonal && role === 'Agent'))
  const visibility = useVisibility({
    userRole: settlement.role,
    uploaderRole,
    baseRoles,
    isPersonal: document.isPersonal || becomesPersonal,
  })
  const addedRoles = visibility.visibleRoles.filter((role) => !baseRoles.includes(role))

  const update = useUpdateDocument(document.id, {
    onSuccess: ({ title }) => {
      showSuccessToast(translate('documents.edit.saved'), title)
      releaseGuard()
      navigation.goBack()
    },
    onError: createFieldErrorHandler(form),
  })

  const submitForm = useFormSubmit(form, (values, reportFailure) =>
    update.submit(toUpdateBody(document, values, addedRoles), reportFailure),
  )

  // After a review arrives, a type that the user has already changed can still be changed back.
  const isTypeLocked = !permissions.canChangeType && type === document.type

  return (
    <FormScreen
      footer={
        <OnlineButton
          label={translate('documents.edit.submit')}
          isLoading={update.isPending}
          onPress={submitForm}
        />
      }
    >
      {permissions.canEdit ? (
        <>
          <DocumentTitleField />
          <DocumentTypeField
            helperText={isTypeLocked ? translate('documents.edit.typeLocked') : undefined}
            disabled={isTypeLocked || update.isPending}
          />
        </>
      ) : (
        <DocumentSummary document={document} />
      )}
      {typeRule && (
        <VisibilityField
          settlement={settlement}
          visibility={visibility}
          verifierRoles={typeRule.verifierRoles}
          withheldFromIds={document.withheldFromIds}
          disabled={update.isPending}
        />
      )}
    </FormScreen>
  )
}
