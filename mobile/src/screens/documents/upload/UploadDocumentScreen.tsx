import type { ReactElement } from 'react'

import { QueryScreen } from '@/components/sync/QueryScreen'
import { useDocumentTypes } from '@/hooks/useDocuments'
import { useSettlement } from '@/hooks/useSettlements'
import { useOpenTasks } from '@/hooks/useTasks'
import type { RootScreenProps } from '@/navigation/types'
import { UploadForm } from '@/screens/documents/upload/UploadForm'

export const UploadDocumentScreen = ({
  route,
}: RootScreenProps<'UploadDocument'>): ReactElement => {
  const { settlementId, documentId, requestId, type } = route.params
  const settlementQuery = useSettlement(settlementId)
  const typeRulesQuery = useDocumentTypes()
  const openTasksQuery = useOpenTasks(settlementId)

  return (
    <QueryScreen query={settlementQuery}>
      {(settlement) => (
        <QueryScreen query={typeRulesQuery}>
          {(typeRules) => (
            <QueryScreen query={openTasksQuery}>
              {(openTasks) => (
                <UploadForm
                  settlement={settlement}
                  typeRules={typeRules}
                  openTasks={openTasks}
                  documentId={documentId}
                  requestId={requestId}
                  initialType={type}
                />
              )}
            </QueryScreen>
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  )
}
