import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { FootNote } from '@/components/FootNote'
import { IconTile } from '@/components/IconTile'
import { Card } from '@/components/layout/Card'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { translate } from '@/lang/i18n'
import { DocumentStatusChip } from '@/screens/documents/DocumentStatusChip'
import { documentTypeIcons } from '@/screens/documents/documentTypes'
import { describeFile } from '@/screens/documents/fileFormat'
import { describeVisibleRoles } from '@/screens/documents/visibility/describeVisibility'
import type { Document } from '@/types/api'

interface DocumentSummaryProps {
  document: Document
  /** Shown at the end of the card. */
  children?: ReactNode
}

/** A longer title uses smaller type, so that it does not fill a narrow screen. */
const MAX_LARGE_TITLE_LENGTH = 40

export const DocumentSummary = ({ document, children }: DocumentSummaryProps): ReactElement => {
  const { title, type, status, fileName, visibleRoles } = document

  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={documentTypeIcons[type]} size={56} />
        <View style={styles.lines}>
          <Text
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          >
            {title}
          </Text>
          <Text variant="caption" tone="neutral">
            {translate(`documents.types.${type}`)}
          </Text>
          <Text variant="caption" tone="neutral">
            {describeFile(document)}
          </Text>
          <DocumentStatusChip status={status} />
        </View>
      </View>
      <View style={styles.notes}>
        <FootNote icon="attach-file" text={fileName} />
        <FootNote icon="lock" text={describeVisibleRoles(visibleRoles)} />
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1 },
  notes: { gap: spacing.xs },
})
