import { useRef, useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { spacing } from '@/config/theme'
import type { LocalFile } from '@/gateways/types'
import { PageSheet } from '@/screens/documents/pages/PageSheet'
import { PageThumbnail } from '@/screens/documents/pages/PageThumbnail'

interface PageStripProps {
  pages: readonly LocalFile[]
  disabled: boolean
  onChange: (pages: LocalFile[]) => void
  onRetake: (index: number) => void
}

/** The pages so far, over the bottom of the viewfinder. */
export const PageStrip = ({ disabled, ...sheetProps }: PageStripProps): ReactElement => {
  const scrollRef = useRef<ScrollView>(null)
  const [openPageUri, setOpenPageUri] = useState<string | null>(null)
  const { pages } = sheetProps

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      style={styles.strip}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
    >
      {pages.map(({ uri }, index) => (
        <View key={uri} style={styles.page}>
          <PageThumbnail
            pages={pages}
            index={index}
            disabled={disabled}
            onPress={() => setOpenPageUri(uri)}
          />
        </View>
      ))}
      <PageSheet {...sheetProps} pageUri={openPageUri} onClose={() => setOpenPageUri(null)} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  content: { gap: spacing.sm, padding: spacing.md },
  page: { width: 54 },
})
