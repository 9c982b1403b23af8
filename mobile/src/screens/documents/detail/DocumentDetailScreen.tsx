import type { ReactElement } from 'react'

import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { QueryScreen } from '@/components/sync/QueryScreen'
import { useDocument } from '@/hooks/useDocuments'
import { useMarkReadOnOpen } from '@/hooks/useNotifications'
import { useSettlement } from '@/hooks/useSettlements'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import type { DocumentView } from '@/offline/cache/types'
import { FileActions } from '@/screens/documents/detail/FileActions'
import { ImagePreview } from '@/screens/documents/detail/ImagePreview'
import { ManageSection } from '@/screens/documents/detail/ManageSection'
import { ReviewActions } from '@/screens/documents/detail/ReviewActions'
import { StatusHistory } from '@/screens/documents/detail/StatusHistory'
import { VerifierNotice } from '@/screens/documents/detail/VerifierNotice'
import { DocumentSummary } from '@/screens/documents/DocumentSummary'
import { isImage } from '@/screens/documents/fileFormat'
import { ReadOnlyNotice } from '@/screens/documents/ReadOnlyNotice'
import { ReviewCommentNotice } from '@/screens/documents/ReviewCommentNotice'
import { ListedRecordScreen } from '@/screens/listedRecord/ListedRecordScreen'

export const DocumentDetailScreen = ({
  navigation,
  route,
}: RootScreenProps<'DocumentDetail'>): ReactElement => {
  const { settlementId, documentId } = route.params
  const documentQuery = useDocument(settlementId, documentId)
  const { data: settlement } = useSettlement(settlementId)
  const isReadOnly = settlement?.status === 'Cancelled'
  useMarkReadOnOpen(documentId)

  const openVersionForm = (): void => navigation.navigate('UploadDocument', route.params)

  const renderDocument = (document: DocumentView): ReactElement => {
    const { canReview, canUploadVersion } = document.permissions
    const isUploadPrimary = canUploadVersion && !canReview && document.status === 'RequiresUpdate'

    const footer = isUploadPrimary ? (
      <OnlineButton
        icon="upload"
        label={translate('documents.detail.uploadVersion')}
        offlineReason={translate('documents.upload.offline')}
        onPress={openVersionForm}
      />
    ) : (
      canReview && (
        <ReviewActions
          document={document}
          isFetchingOnMount={documentQuery.isFetchingOnMount}
          onOutdated={documentQuery.refetch}
        />
      )
    )

    return (
      <ScrollScreen footer={footer} onRefresh={documentQuery.refetch}>
        {isReadOnly && <ReadOnlyNotice />}
        <DocumentSummary
          document={document}
          settlement={settlement}
          preview={isImage(document) && <ImagePreview document={document} />}
        >
          <FileActions document={document} />
        </DocumentSummary>
        <ReviewCommentNotice document={document} />
        {settlement && !isReadOnly && (
          <VerifierNotice document={document} settlement={settlement} />
        )}
        <StatusHistory document={document} refetch={documentQuery.refetch} />
        {!isReadOnly && (
          <ManageSection
            document={document}
            onUploadVersion={canUploadVersion && !isUploadPrimary ? openVersionForm : undefined}
          />
        )}
      </ScrollScreen>
    )
  }

  if (documentQuery.status === 'offline') {
    return <ListedRecordScreen settlementId={settlementId} recordId={documentId} />
  }

  return <QueryScreen query={documentQuery}>{renderDocument}</QueryScreen>
}
