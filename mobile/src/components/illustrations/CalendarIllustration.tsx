import type { ReactElement } from 'react'
import { Path, Rect } from 'react-native-svg'

import { CheckEmblem } from '@/components/illustrations/CheckEmblem'
import { IllustrationCanvas } from '@/components/illustrations/IllustrationCanvas'
import { useTheme } from '@/hooks/useTheme'

export const CalendarIllustration = (): ReactElement => {
  const { colors, tones, illustration } = useTheme()

  return (
    <IllustrationCanvas>
      <Rect x={27} y={33} width={74} height={66} rx={8} fill={illustration.paper} />
      <Path d="M27 51V40a8 8 0 0 1 8-8h58a8 8 0 0 1 8 8v11z" fill={tones.primary.color} />
      <Path d="M46 26v12M82 26v12" stroke={colors.accent} strokeWidth={6} />
      <Path
        d="M41 66h6m14 0h6m14 0h6M41 83h6m14 0h6"
        stroke={illustration.detail}
        strokeWidth={7}
      />
      <CheckEmblem />
    </IllustrationCanvas>
  )
}
