import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/list/ListRow'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import { DocumentStatusChip } from '@/screens/documents/DocumentStatusChip'
import { documentTypeIcons } from '@/screens/documents/documentTypes'
import { DownloadIconButton } from '@/screens/documents/DownloadIconButton'
import { describeFile } from '@/screens/documents/fileFormat'
import type { Document } from '@/types/api'
import { joinLabels } from '@/utils/text'

interface DocumentRowProps {
  document: Document
}

/** Opens the document when pressed, and downloads it from its trailing button. */
export const DocumentRow = memo(function DocumentRow({ document }: DocumentRowProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const { id, settlementId, title, type, status } = document
  const fileDescription = describeFile(document)

  return (
    <ListRow
      title={title}
      subtitle={fileDescription}
      aria-label={joinLabels(title, fileDescription, translate(`documents.statuses.${status}`))}
      leading={<IconTile icon={documentTypeIcons[type]} />}
      trailingControl={
        <DownloadIconButton
          label={translate('documents.downloadNamed', { title })}
          file={document}
        />
      }
      onPress={() => navigation.navigate('DocumentDetail', { settlementId, documentId: id })}
    >
      <DocumentStatusChip status={status} />
    </ListRow>
  )
})
