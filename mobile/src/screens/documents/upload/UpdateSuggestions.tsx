import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { Notice } from '@/components/Notice'
import { useDocuments } from '@/hooks/useDocuments'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import type { DocumentType } from '@/types/api'

interface UpdateSuggestionsProps {
  settlementId: string
  type: DocumentType | null
  disabled: boolean
}

/** Offers to switch the form to a new version of each document of `type` that requires an update. */
export const UpdateSuggestions = ({
  settlementId,
  type,
  disabled,
}: UpdateSuggestionsProps): ReactElement[] => {
  const navigation = useNavigation<RootScreenProps<'UploadDocument'>['navigation']>()
  const { data: documents = [] } = useDocuments(settlementId)

  return documents
    .filter((document) => document.type === type && document.status === 'RequiresUpdate')
    .filter(({ permissions }) => permissions.canUploadVersion)
    .map(({ id, title }) => (
      <Notice
        key={id}
        tone="primary"
        icon="update"
        body={translate('documents.upload.replaceQuestion', { title })}
        actionPosition="below"
        action={{
          label: translate('documents.upload.replace'),
          disabled,
          onPress: () => navigation.setParams({ documentId: id }),
        }}
      />
    ))
}
