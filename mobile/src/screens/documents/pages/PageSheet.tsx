import type { ReactElement } from 'react'
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { TextButton } from '@/components/buttons/TextButton'
import { Columns } from '@/components/layout/Columns'
import { BottomSheet } from '@/components/overlays/BottomSheet'
import { radii } from '@/config/theme'
import type { LocalFile } from '@/gateways/types'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'

interface PageSheetProps {
  pages: readonly LocalFile[]
  /** The page to show, wherever it moves. `null` closes the sheet. */
  pageUri: string | null
  onChange: (pages: LocalFile[]) => void
  onRetake: (index: number) => void
  onClose: () => void
}

const PREVIEW_WINDOW_FRACTION = 0.45

export const PageSheet = ({
  pages,
  pageUri,
  onChange,
  onRetake,
  onClose,
}: PageSheetProps): ReactElement | null => {
  const { tones } = useTheme()
  const height = useWindowDimensions().height * PREVIEW_WINDOW_FRACTION
  const index = pages.findIndex(({ uri }) => uri === pageUri)
  const page = pages[index]
  if (!page) return null

  const otherPages = pages.filter((other) => other !== page)
  const title = translate('files.pages.label', { number: index + 1, count: pages.length })

  const movePage = (newIndex: number): void =>
    onChange([...otherPages.slice(0, newIndex), page, ...otherPages.slice(newIndex)])

  const retakePage = (): void => {
    onClose()
    onRetake(index)
  }

  const footer = (
    <Columns minColumnWidth={120}>
      <Button
        variant="dangerOutlined"
        icon="delete"
        label={translate('files.pages.remove')}
        onPress={() => onChange(otherPages)}
      />
      <Button
        variant="outlined"
        icon="replay"
        label={translate('files.pages.retake')}
        onPress={retakePage}
      />
    </Columns>
  )

  return (
    <BottomSheet isVisible title={title} footer={footer} onClose={onClose}>
      <Image
        source={{ uri: page.uri }}
        accessible
        role="img"
        aria-label={title}
        resizeMode="contain"
        style={[styles.preview, { height, backgroundColor: tones.neutral.tint }]}
      />
      {pages.length > 1 && (
        <View style={styles.moveButtons}>
          <TextButton
            icon="arrow-back"
            label={translate('files.pages.moveEarlier')}
            disabled={index === 0}
            onPress={() => movePage(index - 1)}
          />
          <TextButton
            icon="arrow-forward"
            label={translate('files.pages.moveLater')}
            disabled={index === pages.length - 1}
            onPress={() => movePage(index + 1)}
          />
        </View>
      )}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.control },
  moveButtons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
})
