import { useImperativeHandle, type ReactElement, type ReactNode, type Ref } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { ActionFooter } from '@/components/layout/ActionFooter'
import { Screen } from '@/components/layout/Screen'
import { spacing } from '@/config/theme'
import { useBottomInset } from '@/hooks/useBottomInset'
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll'
import { useRefreshControl } from '@/hooks/useRefreshControl'

export interface ScrollScreenProps {
  ref?: Ref<Pick<ScrollView, 'scrollTo'>>
  children: ReactNode
  /** Scrolls with the content, above it and without its padding. */
  hero?: ReactNode
  /** Pinned below the content. */
  footer?: ReactNode
  onRefresh?: () => unknown
}

export const ScrollScreen = ({
  ref,
  children,
  hero,
  footer,
  onRefresh,
}: ScrollScreenProps): ReactElement => {
  const bottomInset = useBottomInset()
  const refreshControl = useRefreshControl(onRefresh)
  const scrollProps = useFocusedInputScroll()

  useImperativeHandle(ref, () => ({
    scrollTo: (options) => scrollProps.ref.current?.scrollTo(options),
  }))

  return (
    <Screen>
      <ScrollView
        {...scrollProps}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.container, !footer && { paddingBottom: bottomInset }]}
      >
        {hero}
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {footer ? <ActionFooter>{footer}</ActionFooter> : null}
    </Screen>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
})
