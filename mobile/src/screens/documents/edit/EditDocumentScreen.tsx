import type { ReactElement } from 'react'

import { QueryScreen } from '@/components/sync/QueryScreen'
import { useDocument } from '@/hooks/useDocuments'
import { useSettlement } from '@/hooks/useSettlements'
import type { RootScreenProps } from '@/navigation/types'
import { EditDocumentForm } from '@/screens/documents/edit/EditDocumentForm'

export const EditDocumentScreen = ({ route }: RootScreenProps<'EditDocument'>): ReactElement => {
  const { settlementId, documentId } = route.params
  const settlementQuery = useSettlement(settlementId)
  const documentQuery = useDocument(settlementId, documentId)

  return (
    <QueryScreen query={documentQuery}>
      {(document) => (
        <QueryScreen query={settlementQuery}>
          {(settlement) => <EditDocumentForm document={document} settlement={settlement} />}
        </QueryScreen>
      )}
    </QueryScreen>
  )
}
