import type { ReactElement } from 'react'

import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { MessageState } from '@/components/states/MessageState'
import { QueryScreen } from '@/components/sync/QueryScreen'
import { useDocument } from '@/hooks/useDocuments'
import type { RootScreenProps } from '@/navigation/types'
import { FileView } from '@/screens/documents/viewer/FileView'

/** Stops showing the file once its document is hidden or deleted, or its upload is cancelled. */
export const DocumentViewerScreen = ({
  route,
}: RootScreenProps<'DocumentViewer'>): ReactElement => {
  const { settlementId, documentId, version } = route.params

  return (
    <QueryScreen query={useDocument(settlementId, documentId)}>
      {(document) =>
        document.version >= version ? (
          <FileView id={documentId} version={version} title={document.title} />
        ) : (
          <ScrollScreen>
            <MessageState kind="unavailable" />
          </ScrollScreen>
        )
      }
    </QueryScreen>
  )
}
