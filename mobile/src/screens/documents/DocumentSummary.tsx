import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { FootNote } from '@/components/FootNote'
import { IconTile } from '@/components/IconTile'
import { Card } from '@/components/layout/Card'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { useCaptionSeparator } from '@/hooks/useCaptionSeparator'
import { translate } from '@/lang/i18n'
import { DocumentStatusChip } from '@/screens/documents/DocumentStatusChip'
import { documentTypeIcons } from '@/screens/documents/documentTypes'
import { describeFile } from '@/screens/documents/fileFormat'
import { describeVisibleRoles } from '@/screens/documents/visibility/describeVisibility'
import { SettlementLink } from '@/screens/tasks/SettlementLink'
import type { Document, Settlement } from '@/types/api'

interface DocumentSummaryProps {
  document: Document
  /** Adds a link to the settlement below the title. */
  settlement?: Settlement
  /** Shown at the top of the card, in place of the type's icon. */
  preview?: ReactNode
  /** Shown at the end of the card. */
  children?: ReactNode
}

/** A longer title takes the card's full width in smaller type, so that it does not fill the screen. */
const MAX_LARGE_TITLE_LENGTH = 40

export const DocumentSummary = ({
  document,
  settlement,
  preview,
  children,
}: DocumentSummaryProps): ReactElement => {
  const separator = useCaptionSeparator()
  const { title, type, status, fileName, visibleRoles } = document
  const isLongTitle = title.length > MAX_LARGE_TITLE_LENGTH
  const hasTypeIcon = !preview && !isLongTitle

  return (
    <Card>
      {preview}
      <View style={styles.lines}>
        <View style={styles.row}>
          {hasTypeIcon && <IconTile icon={documentTypeIcons[type]} size={56} />}
          <View style={[styles.heading, !hasTypeIcon && styles.inlineHeading]}>
            <Text role="heading" variant={isLongTitle ? 'heading' : 'title'} style={styles.title}>
              {title}
            </Text>
            <View>
              <DocumentStatusChip status={status} />
            </View>
          </View>
        </View>
        <Text variant="caption" tone="neutral">
          {translate(`documents.types.${type}`) + separator + describeFile(document)}
        </Text>
        {settlement && <SettlementLink settlement={settlement} />}
      </View>
      <View style={styles.lines}>
        <FootNote icon="attach-file" text={fileName} />
        <FootNote icon="lock" text={describeVisibleRoles(visibleRoles)} />
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs },
  heading: { flex: 1, gap: spacing.xs },
  inlineHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
})
