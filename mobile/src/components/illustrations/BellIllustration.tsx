import type { ReactElement } from 'react'
import { Circle, Path } from 'react-native-svg'

import { IllustrationCanvas } from '@/components/illustrations/IllustrationCanvas'
import { useTheme } from '@/hooks/useTheme'

export const BellIllustration = (): ReactElement => {
  const { colors, tones, illustration } = useTheme()

  return (
    <IllustrationCanvas>
      <Circle cx={64} cy={92} r={10} fill={colors.accent} />
      <Circle cx={64} cy={29} r={5} fill={tones.primary.color} />
      <Path d="M35 87l7-13V55a22 22 0 0 1 44 0v19l7 13z" fill={illustration.paper} />
      <Path d="M34 88h60" stroke={tones.primary.color} strokeWidth={7} />
      <Path
        d="M52 56a12 12 0 0 1 8-12M28 56a36 36 0 0 1 9-23M100 56a36 36 0 0 0-9-23"
        stroke={illustration.detail}
      />
    </IllustrationCanvas>
  )
}
