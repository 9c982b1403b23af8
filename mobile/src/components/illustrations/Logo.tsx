import type { ReactElement } from 'react'
import Svg, { Path } from 'react-native-svg'

import { useTheme } from '@/hooks/useTheme'

interface LogoProps {
  size?: number
}

const HOUSE_PATH =
  'M22.1 1.7a3 3 0 0 1 3.8 0l19 15.4a3 3 0 0 1 1.1 2.3V44a3 3 0 0 1-3 3H5a3 3 0 0 1-3-3V19.4a3 3 0 0 1 1.1-2.3z'
const KEYHOLE_PATH = 'M21 30.3a6.5 6.5 0 1 1 6 0l2 8.7H19z'

export const Logo = ({ size = 24 }: LogoProps): ReactElement => {
  const { colors } = useTheme()

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path d={`${HOUSE_PATH} ${KEYHOLE_PATH}`} fill={colors.accent} fillRule="evenodd" />
    </Svg>
  )
}
