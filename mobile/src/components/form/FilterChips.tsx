import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/buttons/IconButton'
import { TextButton } from '@/components/buttons/TextButton'
import { FilterChip } from '@/components/form/FilterChip'
import { spacing } from '@/config/theme'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import type { Action, Option, SelectionProps } from '@/types/ui'

interface FilterChipsProps<Value> extends SelectionProps<Value> {
  options: readonly Option<Value>[]
  /** A link at the end of the row, which then wraps. A compact layout shows only its icon, if any. */
  action?: Action
}

/** Scrolls to the screen's edges, so its parent must have the standard 16-point padding. */
export const FilterChips = <Value,>({
  options,
  value,
  onChange,
  action,
}: FilterChipsProps<Value>): ReactElement => {
  const isCompact = useIsCompactLayout()
  const chips = options.map((option) => (
    <FilterChip
      key={String(option.value)}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ))

  return action ? (
    <View style={[styles.container, styles.wrappingRow]}>
      <View role="radiogroup" style={[styles.wrappingRow, styles.group]}>
        {chips}
      </View>
      {isCompact && action.icon ? (
        <IconButton {...action} icon={action.icon} tone="primary" />
      ) : (
        <TextButton {...action} icon={undefined} />
      )}
    </View>
  ) : (
    <View style={[styles.container, styles.fullWidth]}>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        {chips}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { marginVertical: -spacing.xs },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  group: { flexGrow: 1, flexShrink: 1 },
  fullWidth: { marginHorizontal: -spacing.lg },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
})
