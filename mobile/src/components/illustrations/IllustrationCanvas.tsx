import type { PropsWithChildren, ReactElement } from 'react'
import Svg, { Circle, G } from 'react-native-svg'

import { useTheme } from '@/hooks/useTheme'

/** A 128-point square with the tinted disc that the small illustrations share. */
export const IllustrationCanvas = ({ children }: PropsWithChildren): ReactElement => {
  const { tones } = useTheme()

  return (
    <Svg aria-hidden width={128} height={128} viewBox="0 0 128 128">
      <Circle cx={64} cy={64} r={62} fill={tones.primary.tint} />
      <G fill="none" strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  )
}
