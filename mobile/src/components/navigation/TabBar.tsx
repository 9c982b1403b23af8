import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Touchable } from '@/components/buttons/Touchable'
import { Icon } from '@/components/Icon'
import { getSurfaceStyle } from '@/components/styles'
import { Text } from '@/components/Text'
import { radii, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import type { IconName, Option, SelectionProps } from '@/types/ui'

interface TabBarProps<Value> extends SelectionProps<Value> {
  tabs: readonly (Option<Value> & { icon: IconName })[]
}

/** Six labels fill a narrow screen, so they do not scale. A long press enlarges one on iOS. */
export const TabBar = <Value extends string>({
  tabs,
  value,
  onChange,
}: TabBarProps<Value>): ReactElement => {
  const theme = useTheme()
  const paddingBottom = useSafeAreaInsets().bottom

  return (
    <View role="tablist" style={[styles.bar, getSurfaceStyle(theme), { paddingBottom }]}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value
        const { color, tint } = theme.tones[isSelected ? 'primary' : 'neutral']

        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-label={tab.label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={tab.label}
            onPress={() => onChange(tab.value)}
            style={styles.tab}
          >
            <View
              style={[styles.pill, { backgroundColor: isSelected ? tint : theme.colors.surface }]}
            >
              <Icon name={tab.icon} color={color} size={22} />
            </View>
            <Text variant="micro" allowFontScaling={false} numberOfLines={1} style={{ color }}>
              {tab.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderTopWidth: 1 },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 28,
    // Leaves the spare width to the gaps between labels.
    marginHorizontal: -spacing.xs,
    borderRadius: radii.pill,
  },
})
