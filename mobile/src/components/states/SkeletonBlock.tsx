import type { ReactElement } from 'react'
import { View, type DimensionValue } from 'react-native'

import { radii } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'

interface SkeletonBlockProps {
  width: DimensionValue
  height?: number
}

export const SkeletonBlock = ({ width, height = 12 }: SkeletonBlockProps): ReactElement => {
  const backgroundColor = useTheme().tones.neutral.tint

  return <View style={{ width, height, backgroundColor, borderRadius: radii.control }} />
}
