import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { TextButton } from '@/components/buttons/TextButton'
import { FilterChip } from '@/components/form/FilterChip'
import { spacing } from '@/config/theme'
import type { Action, Option, SelectionProps } from '@/types/ui'

interface FilterChipsProps<Value> extends SelectionProps<Value> {
  options: readonly Option<Value>[]
  /** A link that stays at the end of the row. */
  action?: Action
}

/** Scrolls to the screen's edges, so its parent must have the standard 16-point padding. */
export const FilterChips = <Value,>({
  options,
  value,
  onChange,
  action,
}: FilterChipsProps<Value>): ReactElement => (
  <View style={styles.row}>
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <FilterChip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
    {action && <TextButton {...action} style={styles.action} />}
  </View>
)

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  action: { maxWidth: '45%', marginLeft: spacing.sm, marginRight: spacing.lg },
})
