import type { ReactElement } from 'react'
import Svg, { Circle, G, Path } from 'react-native-svg'

import { useTheme } from '@/hooks/useTheme'

/** A key with a house-shaped bow among confetti, for a background in the header's colour. */
export const KeyIllustration = (): ReactElement => {
  const { colors, illustration } = useTheme()

  return (
    <Svg aria-hidden width={250} height={124} viewBox="0 0 250 124">
      <Circle cx={125} cy={62} r={58} fill={colors.onHeader} opacity={0.12} />
      <Path
        d="M125 18l21 17v23h-17v20h11v5h-11v8h11v5h-11v8h-8V58h-17V35zM125 32a9 9 0 1 0 .01 0z"
        transform="rotate(-35 125 62)"
        fill={colors.accent}
        fillRule="evenodd"
        stroke={colors.accent}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <G fill="none" strokeWidth={5} strokeLinecap="round">
        <Path d="M44 20l7 8M208 88l10 5M14 84l9-3M232 26l4-8" stroke={colors.accent} />
        <Path d="M20 42l10 3M198 28l7-8M52 104l6-7" stroke={illustration.foliage} />
        <Path
          d="M218 58l10-2M46 68h.1M196 110h.1M68 8h.1M244 78h.1M8 18h.1"
          stroke={colors.onHeaderMuted}
        />
      </G>
    </Svg>
  )
}
