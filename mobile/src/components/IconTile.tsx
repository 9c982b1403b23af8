import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/Icon'
import type { Tone } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import type { IconName } from '@/types/ui'

interface IconTileProps {
  icon: IconName
  tone?: Tone
  size?: number
}

const ICON_SIZE_RATIO = 0.55

export const IconTile = ({ icon, tone = 'primary', size = 40 }: IconTileProps): ReactElement => {
  const { color, tint } = useTheme().tones[tone]

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 4, backgroundColor: tint },
      ]}
    >
      <Icon name={icon} color={color} size={Math.round(size * ICON_SIZE_RATIO)} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
})
