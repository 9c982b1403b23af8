import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { fontFamilies, radii, sizes, type Tone } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import type { IconName } from '@/types/ui'

interface MarkerProps {
  tone: Tone
  icon?: IconName
  /** Shown when there is no `icon`. */
  text?: string
  isFilled?: boolean
  hasHalo?: boolean
}

/** A decorative circle on a timeline or stepper. The halo takes no layout space. */
export const Marker = ({
  tone,
  icon,
  text,
  isFilled = false,
  hasHalo = false,
}: MarkerProps): ReactElement => {
  const { colors, tones } = useTheme()
  const { color, tint } = tones[tone]
  const contentColor = isFilled ? colors.onPrimary : color

  return (
    <View
      aria-hidden
      style={[
        styles.marker,
        { backgroundColor: isFilled ? color : tint },
        hasHalo && { boxShadow: `0 0 0 4px ${tint}` },
      ]}
    >
      {icon ? (
        <Icon name={icon} color={contentColor} size={15} />
      ) : (
        <Text
          variant="micro"
          allowFontScaling={false}
          style={[styles.text, { color: contentColor }]}
        >
          {text}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  marker: {
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.marker,
    height: sizes.marker,
    borderRadius: radii.pill,
  },
  text: { fontFamily: fontFamilies.bold },
})
