import type { ReactElement } from 'react'
import { Avatar as PaperAvatar } from 'react-native-paper'

import { fontFamilies, roleTones, type Theme, type Tone } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import type { Role } from '@/types/api'
import { getInitials } from '@/utils/names'

interface AvatarProps {
  name: string
  /** Selects the colours. A person without a role is neutral. */
  role?: Role | null
  /** Overrides the colours of `role`. */
  colors?: Theme['tones'][Tone]
  size?: number
}

const FONT_SIZE_RATIO = 0.38

/** Decorative: the enclosing row or control names the person. */
export const Avatar = ({ name, role, colors, size = 32 }: AvatarProps): ReactElement => {
  const { tones } = useTheme()
  const { color, tint } = colors ?? tones[role ? roleTones[role] : 'neutral']
  const fontSize = size * FONT_SIZE_RATIO

  return (
    <PaperAvatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={color}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor: tint }}
      labelStyle={{ fontFamily: fontFamilies.bold, fontSize, lineHeight: size / 2 }}
    />
  )
}
