import type { ReactElement } from 'react'
import { Circle, Path } from 'react-native-svg'

import { IllustrationCanvas } from '@/components/illustrations/IllustrationCanvas'
import { useTheme } from '@/hooks/useTheme'

export const MessagesIllustration = (): ReactElement => {
  const { colors, tones, illustration } = useTheme()

  return (
    <IllustrationCanvas>
      <Path
        d="M32 30h44a10 10 0 0 1 10 10v20a10 10 0 0 1-10 10H34L22 80V40a10 10 0 0 1 10-10z"
        fill={illustration.paper}
      />
      <Path d="M34 43h40M34 54h22" stroke={illustration.detail} />
      <Path
        d="M60 61h36a10 10 0 0 1 10 10v32l-11-9H60a10 10 0 0 1-10-10V71a10 10 0 0 1 10-10z"
        fill={tones.primary.color}
      />
      {[65, 78, 91].map((centerX) => (
        <Circle key={centerX} cx={centerX} cy={78} r={3.5} fill={colors.onPrimary} />
      ))}
      <Circle cx={104} cy={28} r={10} fill={colors.accent} />
    </IllustrationCanvas>
  )
}
