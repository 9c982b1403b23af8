import type { ReactElement } from 'react'

import { Icon } from '@/components/Icon'
import { ListRow, type ListRowProps } from '@/components/list/ListRow'
import { useTheme } from '@/hooks/useTheme'

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'disabled'> {
  isSelected: boolean
  onPress: () => void
}

export const RadioRow = ({ isSelected, ...rowProps }: RadioRowProps): ReactElement => {
  const { colors, tones } = useTheme()

  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
          color={isSelected ? tones.primary.color : colors.outline}
        />
      }
    />
  )
}
