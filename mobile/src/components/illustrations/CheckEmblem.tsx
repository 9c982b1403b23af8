import type { ReactElement } from 'react'
import { Circle, Path } from 'react-native-svg'

import { useTheme } from '@/hooks/useTheme'

/** A gold check mark at the lower right of an `IllustrationCanvas`. */
export const CheckEmblem = (): ReactElement => {
  const { colors } = useTheme()

  return (
    <>
      <Circle cx={96} cy={92} r={17} fill={colors.accent} />
      <Path d="M88.5 92.5l5 5 10-10.5" stroke={colors.header} />
    </>
  )
}
