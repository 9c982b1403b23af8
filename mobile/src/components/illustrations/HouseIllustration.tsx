import type { ReactElement } from 'react'
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg'

import { useTheme } from '@/hooks/useTheme'

export const HouseIllustration = (): ReactElement => {
  const { colors, tones, illustration } = useTheme()

  return (
    <Svg aria-hidden width={200} height={170} viewBox="0 0 200 170">
      <Circle cx={100} cy={85} r={84} fill={tones.primary.tint} />
      <Circle cx={162} cy={33} r={14} fill={colors.accent} />
      <Rect x={120} y={41} width={13} height={26} rx={2} fill={tones.primary.color} />
      <Path d="M54 78l46-36 46 36v66H54z" fill={illustration.paper} />
      <G fill={illustration.detail}>
        <Circle cx={100} cy={76} r={7} />
        <Rect x={63} y={97} width={16} height={18} rx={3} />
        <Rect x={121} y={97} width={16} height={18} rx={3} />
      </G>
      <Path d="M88 144v-31a12 12 0 0 1 24 0v31z" fill={colors.accent} />
      <Circle cx={106} cy={125} r={2} fill={colors.header} />
      <G fill={illustration.foliage}>
        <Ellipse cx={28} cy={113} rx={14} ry={20} />
        <Path d="M154 142a13 13 0 0 1 26 0z" />
      </G>
      <G fill="none" stroke={tones.primary.color} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M44 85l56-44 56 44" strokeWidth={9} />
        <Path d="M4 144h192M28 119v25" strokeWidth={3} />
      </G>
    </Svg>
  )
}
