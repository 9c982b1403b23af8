import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/buttons/Touchable'
import { CountBadge } from '@/components/CountBadge'
import { Text } from '@/components/Text'
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import type { Option, SelectionProps } from '@/types/ui'
import { joinLabels } from '@/utils/text'

interface HeaderTabsProps<Value> extends SelectionProps<Value> {
  tabs: readonly (Option<Value> & { count?: number })[]
}

export const HeaderTabs = <Value extends string>({
  tabs,
  value,
  onChange,
}: HeaderTabsProps<Value>): ReactElement => {
  const { colors } = useTheme()

  return (
    <View role="tablist" style={[styles.tabs, { backgroundColor: colors.header }]}>
      {tabs.map(({ value: tabValue, label, count = 0 }) => {
        const isSelected = tabValue === value

        return (
          <Touchable
            key={tabValue}
            role="tab"
            aria-label={joinLabels(label, count > 0 && String(count))}
            aria-selected={isSelected}
            onPress={() => onChange(tabValue)}
            style={[styles.tab, { borderColor: isSelected ? colors.accent : colors.header }]}
          >
            <Text
              variant="label"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={{ color: isSelected ? colors.onHeader : colors.onHeaderMuted }}
            >
              {label}
            </Text>
            <CountBadge count={count} variant="accent" />
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.lg },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    borderBottomWidth: 3,
  },
})
