import type { ReactElement } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { Touchable } from '@/components/buttons/Touchable'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { sizes, spacing, type Tone } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import type { Action } from '@/types/ui'

interface TextButtonProps extends Action {
  tone?: Tone
  'aria-label'?: string
  maxFontSizeMultiplier?: number
  style?: StyleProp<ViewStyle>
}

export const TextButton = ({
  label,
  icon,
  tone = 'primary',
  maxFontSizeMultiplier,
  style,
  'aria-label': ariaLabel = label,
  ...touchableProps
}: TextButtonProps): ReactElement => {
  const { tones } = useTheme()

  return (
    <Touchable {...touchableProps} aria-label={ariaLabel} style={[styles.button, style]}>
      {icon && <Icon name={icon} color={tones[tone].color} size={20} />}
      <Text
        variant="bodyStrong"
        tone={tone}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
})
