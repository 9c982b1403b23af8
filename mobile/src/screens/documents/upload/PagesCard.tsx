import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/buttons/Touchable'
import { Icon } from '@/components/Icon'
import { Card } from '@/components/layout/Card'
import { ActionSheet } from '@/components/overlays/ActionSheet'
import { Text } from '@/components/Text'
import { MAX_PAGE_COUNT } from '@/config/fileLimits'
import { radii, spacing } from '@/config/theme'
import type { LocalFile } from '@/gateways/types'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import { formatFileSize } from '@/screens/documents/fileFormat'
import { PageSheet } from '@/screens/documents/pages/PageSheet'
import { PAGE_ASPECT_RATIO, PageThumbnail } from '@/screens/documents/pages/PageThumbnail'
import type { Action } from '@/types/ui'
import { estimateUploadBytes } from '@/utils/chosenFile'

interface PagesCardProps {
  pages: LocalFile[]
  /** The ways to add a page. */
  photoSources: readonly Action[]
  disabled: boolean
  onChange: (pages: LocalFile[]) => void
  onRetake: (index: number) => void
}

export const PagesCard = ({
  pages,
  photoSources,
  disabled,
  ...pageActions
}: PagesCardProps): ReactElement => {
  const { tones } = useTheme()
  const cellStyle = [styles.cell, useIsCompactLayout() && styles.wideCell]
  const [openPageUri, setOpenPageUri] = useState<string | null>(null)
  const [isAdding, setIsAdding] = useState(false)
  const count = pages.length
  const size = formatFileSize(estimateUploadBytes(pages))

  return (
    <Card>
      <View style={styles.grid}>
        {pages.map(({ uri }, index) => (
          <View key={uri} style={cellStyle}>
            <PageThumbnail
              pages={pages}
              index={index}
              disabled={disabled}
              onPress={() => setOpenPageUri(uri)}
            />
          </View>
        ))}
        {count < MAX_PAGE_COUNT && (
          <View style={cellStyle}>
            <Touchable
              aria-label={translate('files.pages.add')}
              disabled={disabled}
              onPress={() => setIsAdding(true)}
              style={[styles.addTile, { backgroundColor: tones.primary.tint }]}
            >
              <Icon name="add-a-photo" color={tones.primary.color} />
              <Text variant="chip" tone="primary" style={styles.addLabel}>
                {translate('files.pages.add')}
              </Text>
            </Touchable>
          </View>
        )}
      </View>
      <View>
        <Text variant="caption" tone="neutral">
          {`${translate('files.pages.summary', { count })} · ${size}`}
        </Text>
        <Text variant="caption" tone="neutral">
          {count < MAX_PAGE_COUNT
            ? translate('files.pages.hint', { count })
            : translate('files.pages.limitReached', { limit: MAX_PAGE_COUNT })}
        </Text>
      </View>
      <PageSheet
        {...pageActions}
        pages={pages}
        pageUri={openPageUri}
        onClose={() => setOpenPageUri(null)}
      />
      <ActionSheet
        isVisible={isAdding}
        title={translate('files.pages.addTitle')}
        actions={photoSources}
        onClose={() => setIsAdding(false)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  wideCell: { width: '33.3%' },
  addTile: {
    aspectRatio: PAGE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  addLabel: { textAlign: 'center' },
})
