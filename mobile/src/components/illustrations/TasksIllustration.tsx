import type { ReactElement } from 'react'
import { Path, Rect } from 'react-native-svg'

import { CheckEmblem } from '@/components/illustrations/CheckEmblem'
import { IllustrationCanvas } from '@/components/illustrations/IllustrationCanvas'
import { useTheme } from '@/hooks/useTheme'

export const TasksIllustration = (): ReactElement => {
  const { tones, illustration } = useTheme()

  return (
    <IllustrationCanvas>
      <Rect x={33} y={27} width={62} height={76} rx={8} fill={illustration.paper} />
      <Rect x={50} y={21} width={28} height={13} rx={5} fill={tones.primary.color} />
      <Path d="M43 51l4 4 7-8M43 68l4 4 7-8M43 85l4 4 7-8" stroke={illustration.foliage} />
      <Path d="M62 51h22M62 68h22M62 85h10" stroke={illustration.detail} />
      <CheckEmblem />
    </IllustrationCanvas>
  )
}
