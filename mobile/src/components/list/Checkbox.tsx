import type { ReactElement } from 'react'

import { Touchable } from '@/components/buttons/Touchable'
import { CheckboxIcon } from '@/components/list/CheckboxIcon'
import { squareTouchTarget } from '@/components/styles'

interface CheckboxProps {
  label: string
  isChecked: boolean
  onPress: () => void
  disabled?: boolean
}

/** The `leadingControl` of a row that has another action. Otherwise use `CheckboxRow`. */
export const Checkbox = ({ label, isChecked, ...touchableProps }: CheckboxProps): ReactElement => (
  <Touchable
    {...touchableProps}
    role="checkbox"
    aria-label={label}
    aria-checked={isChecked}
    style={squareTouchTarget}
  >
    <CheckboxIcon isChecked={isChecked} />
  </Touchable>
)
