import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { Touchable } from '@/components/buttons/Touchable'
import { Icon } from '@/components/Icon'
import { squareTouchTarget } from '@/components/styles'
import { radii, type Tone } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import type { Action, IconName } from '@/types/ui'

interface IconButtonProps extends Action {
  icon: IconName
  tone?: Tone
  /** Overrides `tone`, for a button on the header or the camera view. */
  color?: string
  isFilled?: boolean
  /** Aligns the glyph, and not the touch target, with the parent's end padding. */
  isEndAligned?: boolean
  isLoading?: boolean
  isRepeatable?: boolean
}

export const IconButton = ({
  icon,
  label,
  onPress,
  tone = 'primary',
  color,
  isFilled = false,
  isEndAligned = false,
  isLoading = false,
  isRepeatable,
  disabled = false,
}: IconButtonProps): ReactElement => {
  const { colors, tones } = useTheme()
  const baseColor = color ?? tones[tone].color
  const iconColor = isFilled ? colors.onPrimary : baseColor

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[
        styles.button,
        isFilled && { backgroundColor: baseColor },
        isEndAligned && styles.endAligned,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={iconColor} aria-hidden />
      ) : (
        <Icon name={icon} color={iconColor} />
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { ...squareTouchTarget, borderRadius: radii.pill },
  endAligned: { marginRight: -10 },
})
