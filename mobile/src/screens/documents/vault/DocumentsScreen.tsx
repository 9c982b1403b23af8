import { useState, type ReactElement } from 'react'

import { FloatingButton } from '@/components/buttons/FloatingButton'
import { FilterChips } from '@/components/form/FilterChips'
import { IconTile } from '@/components/IconTile'
import { DocumentsIllustration } from '@/components/illustrations/DocumentsIllustration'
import { Screen } from '@/components/layout/Screen'
import { CardSectionList } from '@/components/list/CardSectionList'
import { ListRow } from '@/components/list/ListRow'
import { RowGroup } from '@/components/list/RowGroup'
import { EmptyState } from '@/components/states/EmptyState'
import { MessageState } from '@/components/states/MessageState'
import { OfflineNote } from '@/components/sync/OfflineNote'
import { QueryFallback } from '@/components/sync/QueryFallback'
import { useDocuments } from '@/hooks/useDocuments'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useSettlement } from '@/hooks/useSettlements'
import { translate } from '@/lang/i18n'
import type { SettlementTabProps } from '@/navigation/types'
import { DocumentRow } from '@/screens/documents/DocumentRow'
import { ReadOnlyNotice } from '@/screens/documents/ReadOnlyNotice'
import { groupDocumentsByType } from '@/screens/documents/vault/groupDocumentsByType'
import { OpenRequests } from '@/screens/documents/vault/OpenRequests'
import type { DocumentStatus } from '@/types/api'
import type { Action } from '@/types/ui'
import { listKeys } from '@/utils/listKeys'

const STATUSES = listKeys<DocumentStatus>({
  UnderReview: true,
  RequiresUpdate: true,
  Verified: true,
})

const filterOptions = [
  { value: null, label: translate('documents.vault.all') },
  ...STATUSES.map((value) => ({ value, label: translate(`documents.statuses.${value}`) })),
]

export const DocumentsScreen = ({
  navigation,
  route,
}: SettlementTabProps<'Documents'>): ReactElement => {
  const { settlementId } = route.params
  const isOnline = useIsOnline()
  const { data: settlement } = useSettlement(settlementId)
  const documentsQuery = useDocuments(settlementId)
  const [statusFilter, setStatusFilter] = useState<DocumentStatus | null>(null)

  const documents = documentsQuery.data ?? []
  const hasDocuments = documents.length > 0
  const matchingDocuments = documents.filter(
    ({ status }) => !statusFilter || status === statusFilter,
  )
  const hasMatches = matchingDocuments.length > 0
  const { canUploadDocument, canRequestDocument } = settlement?.permissions ?? {}

  const uploadAction = {
    icon: 'upload',
    label: translate(hasDocuments ? 'documents.vault.upload' : 'documents.vault.uploadFirst'),
    disabled: !isOnline,
    onPress: () => navigation.navigate('UploadDocument', { settlementId }),
  } satisfies Action
  const requestAction: Action = {
    label: translate('documents.vault.request'),
    onPress: () => navigation.navigate('RequestDocument', { settlementId }),
  }

  const header = (
    <>
      {hasDocuments && (
        <FilterChips options={filterOptions} value={statusFilter} onChange={setStatusFilter} />
      )}
      <OfflineNote text={translate('documents.vault.offline')} />
      {settlement?.status === 'Cancelled' ? (
        <ReadOnlyNotice />
      ) : (
        <OpenRequests
          settlementId={settlementId}
          onOpenTasks={() => navigation.navigate('Tasks', { settlementId })}
        />
      )}
      {hasMatches && canRequestDocument && (
        <RowGroup>
          <ListRow
            title={requestAction.label}
            subtitle={translate('documents.vault.requestHint')}
            leading={<IconTile icon="post-add" />}
            hasChevron
            onPress={requestAction.onPress}
          />
        </RowGroup>
      )}
    </>
  )

  const emptyState =
    hasDocuments && statusFilter ? (
      <MessageState
        kind="noResults"
        body={translate('documents.vault.noResultsBody', {
          status: translate(`documents.statuses.${statusFilter}`),
        })}
        action={{
          label: translate('documents.vault.showAll'),
          onPress: () => setStatusFilter(null),
        }}
      />
    ) : (
      <EmptyState
        illustration={<DocumentsIllustration />}
        title={translate('documents.vault.emptyTitle')}
        body={translate('documents.vault.emptyBody')}
        primaryAction={canUploadDocument ? uploadAction : undefined}
        secondaryAction={canRequestDocument ? requestAction : undefined}
      />
    )

  return (
    <Screen>
      <CardSectionList
        sections={groupDocumentsByType(matchingDocuments)}
        keyExtractor={({ id }) => id}
        renderItem={(document) => <DocumentRow document={document} />}
        header={documentsQuery.status === 'ready' && header}
        empty={<QueryFallback query={documentsQuery}>{emptyState}</QueryFallback>}
        onRefresh={documentsQuery.refetch}
        hasFloatingButton={hasMatches}
      />
      {hasMatches && canUploadDocument && <FloatingButton {...uploadAction} />}
    </Screen>
  )
}
