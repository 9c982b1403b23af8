import type { ReactElement } from 'react'

import { CheckboxIcon } from '@/components/list/CheckboxIcon'
import { ListRow, type ListRowProps } from '@/components/list/ListRow'
import type { RowTextProps } from '@/components/list/RowText'

interface CheckboxRowProps
  extends
    RowTextProps,
    Pick<ListRowProps, 'trailing' | 'trailingControl' | 'disabled' | 'aria-label'> {
  value: boolean
  onChange: (value: boolean) => void
}

export const CheckboxRow = ({ value, onChange, ...rowProps }: CheckboxRowProps): ReactElement => (
  <ListRow
    {...rowProps}
    role="checkbox"
    aria-checked={value}
    onPress={() => onChange(!value)}
    leading={<CheckboxIcon isChecked={value} />}
  />
)
