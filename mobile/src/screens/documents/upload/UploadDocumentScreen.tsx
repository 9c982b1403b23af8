import type { ReactElement } from 'react'

import { QueryScreen } from '@/components/sync/QueryScreen'
import { useDocuments, useDocumentTypes } from '@/hooks/useDocuments'
import { useSettlement } from '@/hooks/useSettlements'
import { useOpenTasks } from '@/hooks/useTasks'
import type { RootScreenProps } from '@/navigation/types'
import { UploadForm } from '@/screens/documents/upload/UploadForm'
import type { DocumentTypeRule, Settlement } from '@/types/api'

export const UploadDocumentScreen = ({
  route,
}: RootScreenProps<'UploadDocument'>): ReactElement => {
  const { settlementId, documentId, requestId, type } = route.params
  const settlementQuery = useSettlement(settlementId)
  const typeRulesQuery = useDocumentTypes()
  const openTasksQuery = useOpenTasks(settlementId)
  const documentsQuery = useDocuments(settlementId)

  const renderForm = (settlement: Settlement, typeRules: DocumentTypeRule[]): ReactElement => (
    <QueryScreen query={openTasksQuery}>
      {(openTasks) => (
        <QueryScreen query={documentsQuery}>
          {(documents) => (
            <UploadForm
              settlement={settlement}
              typeRules={typeRules}
              openTasks={openTasks}
              documents={documents}
              documentId={documentId}
              requestId={requestId}
              initialType={type}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  )

  return (
    <QueryScreen query={settlementQuery}>
      {(settlement) => (
        <QueryScreen query={typeRulesQuery}>
          {(typeRules) => renderForm(settlement, typeRules)}
        </QueryScreen>
      )}
    </QueryScreen>
  )
}
