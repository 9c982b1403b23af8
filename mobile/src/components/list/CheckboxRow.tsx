import type { ReactElement } from 'react'

import { Icon } from '@/components/Icon'
import { ListRow, type ListRowProps } from '@/components/list/ListRow'
import type { RowTextProps } from '@/components/list/RowText'
import { useTheme } from '@/hooks/useTheme'

interface CheckboxRowProps
  extends
    RowTextProps,
    Pick<ListRowProps, 'trailing' | 'trailingControl' | 'disabled' | 'aria-label'> {
  value: boolean
  onChange: (value: boolean) => void
}

export const CheckboxRow = ({ value, onChange, ...rowProps }: CheckboxRowProps): ReactElement => {
  const { colors, tones } = useTheme()

  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={
        <Icon
          name={value ? 'check-box' : 'check-box-outline-blank'}
          color={value ? tones.primary.color : colors.outline}
        />
      }
    />
  )
}
