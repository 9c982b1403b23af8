import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { Touchable } from '@/components/buttons/Touchable'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { radii, sizes, spacing, type Tone } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import type { Action } from '@/types/ui'

type ButtonVariant = 'primary' | 'outlined' | 'danger' | 'dangerOutlined'

interface ButtonProps extends Action {
  variant?: ButtonVariant
  isLoading?: boolean
  'aria-label'?: string
  style?: StyleProp<ViewStyle>
}

const variants: Record<ButtonVariant, { tone: Tone; isFilled: boolean }> = {
  primary: { tone: 'primary', isFilled: true },
  outlined: { tone: 'primary', isFilled: false },
  danger: { tone: 'danger', isFilled: true },
  dangerOutlined: { tone: 'danger', isFilled: false },
}

export const Button = ({
  label,
  onPress,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement => {
  const { colors, tones } = useTheme()
  const { tone, isFilled } = variants[variant]
  const { color, tint } = tones[tone]
  const contentColor = isFilled ? colors.onPrimary : color
  const colorStyle = isFilled
    ? { backgroundColor: color, borderColor: color }
    : { backgroundColor: colors.surface, borderColor: colors.outline }

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.button, colorStyle, isLoading && styles.active, style]}
      pressedStyle={isFilled ? styles.active : { backgroundColor: tint }}
    >
      {isLoading && <ActivityIndicator color={contentColor} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={contentColor} size={22} />}
      <Text variant="button" style={[styles.label, { color: contentColor }]}>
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
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  active: { opacity: 0.82 },
  label: { flexShrink: 1, textAlign: 'center' },
})
