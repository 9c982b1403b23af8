import type { ReactElement, ReactNode } from 'react'
import { SectionList, StyleSheet, View } from 'react-native'

import { SectionHeader, type SectionHeaderProps } from '@/components/layout/SectionHeader'
import { CardCell } from '@/components/list/CardCell'
import { Spinner } from '@/components/states/Spinner'
import { sizes, spacing } from '@/config/theme'
import { useBottomInset } from '@/hooks/useBottomInset'
import { useRefreshControl } from '@/hooks/useRefreshControl'

export interface CardSection<Item> extends Partial<SectionHeaderProps> {
  key: string
  data: readonly Item[]
}

interface CardSectionListProps<Item> {
  /** Sections without items are omitted. */
  sections: readonly CardSection<Item>[]
  renderItem: (item: Item) => ReactElement
  keyExtractor: (item: Item) => string
  /** `rows` draws one card around each section. With `cards`, each item draws its own. */
  variant?: 'rows' | 'cards'
  header?: ReactNode
  /** Shown below `header` when no section has items. */
  empty?: ReactNode
  footer?: ReactNode
  onRefresh?: () => unknown
  /** Called near the end of the list, unless `isLoadingMore` is true. */
  onLoadMore?: () => unknown
  isLoadingMore?: boolean
  hasFloatingButton?: boolean
}

const FLOATING_BUTTON_CLEARANCE = sizes.button + spacing.lg

/** Enough items to fill the tallest phone. They stay mounted at every scroll offset. */
const INITIAL_ITEM_COUNTS = { rows: 16, cards: 8 }

export const CardSectionList = <Item,>({
  sections,
  renderItem,
  keyExtractor,
  variant = 'rows',
  header,
  empty,
  footer,
  onRefresh,
  onLoadMore,
  isLoadingMore = false,
  hasFloatingButton = false,
}: CardSectionListProps<Item>): ReactElement => {
  const refreshControl = useRefreshControl(onRefresh)
  const paddingBottom =
    useBottomInset() + spacing.xs + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0)

  return (
    <SectionList<Item, CardSection<Item>>
      sections={sections.filter((section) => section.data.length > 0)}
      keyExtractor={keyExtractor}
      renderSectionHeader={({ section: { title, tone, action } }) =>
        title ? (
          <View style={styles.sectionHeader}>
            <SectionHeader title={title} tone={tone} action={action} />
          </View>
        ) : null
      }
      renderItem={({ item, index, section }) =>
        variant === 'cards' ? (
          <View style={styles.block}>{renderItem(item)}</View>
        ) : (
          <CardCell isFirst={index === 0} isLast={index === section.data.length - 1}>
            {renderItem(item)}
          </CardCell>
        )
      }
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
      ListFooterComponent={
        <>
          {isLoadingMore && <Spinner style={styles.block} />}
          {footer ? <View style={styles.block}>{footer}</View> : null}
        </>
      }
      refreshControl={refreshControl}
      onEndReached={() => {
        if (!isLoadingMore) onLoadMore?.()
      }}
      initialNumToRender={INITIAL_ITEM_COUNTS[variant]}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  block: { gap: spacing.md, paddingBottom: spacing.md },
  sectionHeader: { paddingVertical: spacing.sm },
  empty: { flexGrow: 1 },
})
