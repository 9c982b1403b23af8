import type { ReactElement } from 'react'
import { Path, Rect } from 'react-native-svg'

import { IllustrationCanvas } from '@/components/illustrations/IllustrationCanvas'
import { useTheme } from '@/hooks/useTheme'

export const DocumentsIllustration = (): ReactElement => {
  const { colors, tones, illustration } = useTheme()

  return (
    <IllustrationCanvas>
      <Rect x={26} y={38} width={76} height={50} rx={7} fill={illustration.detail} />
      <Rect x={37} y={24} width={54} height={56} rx={6} fill={illustration.paper} />
      <Path d="M47 36h34M47 46h22" stroke={illustration.detail} />
      <Rect x={22} y={56} width={84} height={44} rx={8} fill={tones.primary.color} />
      <Path d="M58 76v-4a6 6 0 0 1 12 0v4" stroke={colors.onPrimary} strokeWidth={3} />
      <Rect x={53} y={75} width={22} height={17} rx={4} fill={colors.accent} />
      <Path d="M64 82v3" stroke={colors.header} />
    </IllustrationCanvas>
  )
}
