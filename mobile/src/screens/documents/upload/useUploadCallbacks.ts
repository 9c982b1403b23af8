import { StackActions, useNavigation } from '@react-navigation/native'
import { useFormContext, useFormState } from 'react-hook-form'

import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import type { DocumentCallbacks } from '@/hooks/useDocuments'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import type { UploadValues } from '@/screens/documents/upload/uploadValues'
import { createFieldErrorHandler } from '@/utils/fieldErrors'
import { showToast } from '@/utils/toast'

const fieldsByErrorCode = {
  FILE_EMPTY: 'file',
  FILE_TOO_LARGE: 'file',
  FILE_TYPE_UNSUPPORTED: 'file',
} as const

/** Guards the enclosing upload form against being discarded, until its upload has succeeded. */
export const useUploadCallbacks = (): DocumentCallbacks<unknown> => {
  const navigation = useNavigation<RootNavigation>()
  const form = useFormContext<UploadValues>()
  const releaseGuard = useDiscardGuard(useFormState().isDirty)

  return {
    onSuccess: ({ title, version }) => {
      const titleKey =
        version === 1 ? 'documents.upload.uploaded' : 'documents.upload.versionUploaded'
      showToast({
        title: translate(titleKey, { version }),
        body: title,
        tone: 'success',
        icon: 'cloud-done',
      })
      releaseGuard()
      // `target` closes this screen even if the user opened another above it during the upload.
      navigation.dispatch({ ...StackActions.pop(), target: navigation.getState().key })
    },
    onError: createFieldErrorHandler(form, fieldsByErrorCode),
  }
}
