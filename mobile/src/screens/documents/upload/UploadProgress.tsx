import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { TextButton } from '@/components/buttons/TextButton'
import { ProgressBar } from '@/components/progress/ProgressBar'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { translate } from '@/lang/i18n'
import { formatFileSize } from '@/screens/documents/fileFormat'

interface UploadProgressProps {
  sizeBytes: number
  /** A fraction from 0 to 1. */
  progress: number
  onCancel: () => void
}

/** The bar takes the submit button's position, so that a double tap does not land on Cancel. */
export const UploadProgress = ({
  sizeBytes,
  progress,
  onCancel,
}: UploadProgressProps): ReactElement => (
  <View style={styles.progress}>
    <View style={styles.row}>
      <Text tone="neutral" style={styles.status}>
        {translate('documents.upload.progress', {
          sent: formatFileSize(sizeBytes * progress),
          total: formatFileSize(sizeBytes),
        })}
      </Text>
      <TextButton label={translate('documents.upload.cancel')} onPress={onCancel} />
    </View>
    <ProgressBar
      percent={Math.floor(progress * 100)}
      label={translate('documents.upload.progressLabel')}
    />
  </View>
)

const styles = StyleSheet.create({
  progress: { paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  status: { flex: 1 },
})
