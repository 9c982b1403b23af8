import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/buttons/Touchable'
import { Icon } from '@/components/Icon'
import { radii, spacing } from '@/config/theme'
import { useViewedFile } from '@/hooks/useDocumentFiles'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import { DocumentImage } from '@/screens/documents/viewer/DocumentImage'
import { FileFallback } from '@/screens/documents/viewer/FileFallback'
import { useOpenViewer } from '@/screens/documents/viewer/useOpenViewer'
import type { Document } from '@/types/api'

interface ImagePreviewProps {
  document: Document
}

/** Fills the top of a card, edge to edge. */
export const ImagePreview = ({ document }: ImagePreviewProps): ReactElement => {
  const { colors, tones } = useTheme()
  const fileQuery = useViewedFile(document)
  const openViewer = useOpenViewer(document)

  return (
    <View style={[styles.preview, { backgroundColor: tones.neutral.tint }]}>
      {fileQuery.data ? (
        <Touchable
          aria-label={translate('files.viewer.enlarge')}
          onPress={openViewer}
          style={styles.button}
        >
          <DocumentImage file={fileQuery.data} title={document.title}>
            <View style={[styles.badge, { backgroundColor: colors.surface }]}>
              <Icon name="zoom-out-map" color={tones.neutral.color} />
            </View>
          </DocumentImage>
        </Touchable>
      ) : (
        <FileFallback query={fileQuery} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  preview: {
    minHeight: 270,
    margin: -spacing.lg,
    marginBottom: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  button: { flexGrow: 1, padding: spacing.lg },
  badge: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
})
