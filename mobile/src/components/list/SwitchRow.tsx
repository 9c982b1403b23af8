import type { ReactElement } from 'react'

import { ListRow, type ListRowProps } from '@/components/list/ListRow'
import { SwitchIndicator } from '@/components/list/SwitchIndicator'

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'disabled'> {
  value: boolean
  onChange: (value: boolean) => void
}

export const SwitchRow = ({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement => (
  <ListRow
    {...rowProps}
    role="switch"
    aria-checked={value}
    onPress={() => onChange(!value)}
    trailing={<SwitchIndicator isOn={value} />}
  />
)
