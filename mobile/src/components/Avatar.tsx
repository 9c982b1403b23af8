import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { fontFamilies, radii, roleTones, type Theme, type Tone } from '@/config/theme'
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

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      <Text
        allowFontScaling={false}
        style={[styles.initials, { color, fontSize: size * FONT_SIZE_RATIO, lineHeight: size / 2 }]}
      >
        {getInitials(name)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  initials: { fontFamily: fontFamilies.bold },
})
