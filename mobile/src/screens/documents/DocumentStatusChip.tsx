import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { StatusChip } from '@/components/StatusChip'
import { spacing, type Tone } from '@/config/theme'
import { translate } from '@/lang/i18n'
import type { DocumentStatus } from '@/types/api'
import type { IconName } from '@/types/ui'

interface DocumentStatusChipProps {
  status: DocumentStatus
}

const symbols: Record<DocumentStatus, { tone: Tone; icon: IconName }> = {
  UnderReview: { tone: 'warning', icon: 'schedule' },
  RequiresUpdate: { tone: 'danger', icon: 'error' },
  Verified: { tone: 'success', icon: 'verified' },
}

export const DocumentStatusChip = ({ status }: DocumentStatusChipProps): ReactElement => (
  <View style={styles.chip}>
    <StatusChip label={translate(`documents.statuses.${status}`)} {...symbols[status]} />
  </View>
)

const styles = StyleSheet.create({
  chip: { paddingTop: spacing.xs },
})
