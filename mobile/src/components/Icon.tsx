import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import type { ReactElement } from 'react'

import type { IconName } from '@/types/ui'

interface IconProps {
  name: IconName
  color: string
  size?: number
}

/** A decorative glyph, hidden from screen readers. The enclosing control carries the label. */
export const Icon = ({ name, color, size = 24 }: IconProps): ReactElement => (
  <MaterialIcons name={name} color={color} size={size} aria-hidden />
)
