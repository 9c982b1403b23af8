import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { TextButton } from '@/components/buttons/TextButton'
import { IconTile } from '@/components/IconTile'
import { Section } from '@/components/layout/Section'
import { ListRow } from '@/components/list/ListRow'
import { RowGroup } from '@/components/list/RowGroup'
import { SectionFallback } from '@/components/sync/SectionFallback'
import { useDocuments } from '@/hooks/useDocuments'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import { DocumentRow } from '@/screens/documents/DocumentRow'
import { documentTypeIcons } from '@/screens/documents/documentTypes'
import type { DocumentType, Settlement } from '@/types/api'
import { requireOnline } from '@/utils/requireOnline'

interface LinkedDocumentsSectionProps {
  settlement: Settlement
  type: DocumentType
}

const MAX_ROW_COUNT = 5

export const LinkedDocumentsSection = ({
  settlement: { id: settlementId, permissions },
  type,
}: LinkedDocumentsSectionProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const query = useDocuments(settlementId)
  const documents = query.data?.filter((document) => document.type === type) ?? []

  const uploadAction = {
    label: translate('stages.documents.upload'),
    onPress: requireOnline(() => navigation.navigate('UploadDocument', { settlementId, type })),
  }

  return (
    <Section
      title={translate('stages.documents.title')}
      action={permissions.canUploadDocument ? uploadAction : undefined}
    >
      <SectionFallback query={query}>
        <RowGroup>
          {documents.slice(0, MAX_ROW_COUNT).map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
          {documents.length === 0 && (
            <ListRow
              title={translate(`documents.types.${type}`)}
              subtitle={translate('stages.documents.empty')}
              leading={<IconTile icon={documentTypeIcons[type]} tone="neutral" />}
            />
          )}
          {documents.length > MAX_ROW_COUNT && (
            <TextButton
              label={translate('stages.documents.seeAll', { documentCount: documents.length })}
              onPress={() => navigation.popTo('Settlement', { settlementId, screen: 'Documents' })}
            />
          )}
        </RowGroup>
      </SectionFallback>
    </Section>
  )
}
