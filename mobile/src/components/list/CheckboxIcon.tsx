import type { ReactElement } from 'react'

import { Icon } from '@/components/Icon'
import { useTheme } from '@/hooks/useTheme'

interface CheckboxIconProps {
  isChecked: boolean
}

export const CheckboxIcon = ({ isChecked }: CheckboxIconProps): ReactElement => {
  const { colors, tones } = useTheme()

  return (
    <Icon
      name={isChecked ? 'check-box' : 'check-box-outline-blank'}
      color={isChecked ? tones.primary.color : colors.outline}
    />
  )
}
