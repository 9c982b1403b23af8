import type { ReactElement } from 'react'
import { StyleSheet, Switch, View } from 'react-native'

import { ListRow, type ListRowProps } from '@/components/list/ListRow'
import { useTheme } from '@/hooks/useTheme'

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'disabled'> {
  value: boolean
  onChange: (value: boolean) => void
}

/** The whole row is the control, for touch and for screen readers. */
export const SwitchRow = ({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement => {
  const { colors, tones } = useTheme()

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.switchThumb}
            trackColor={{ false: colors.outline, true: tones.primary.color }}
            ios_backgroundColor={colors.outline}
          />
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
})
