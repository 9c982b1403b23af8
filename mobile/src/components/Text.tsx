import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import { typography, type TextVariant, type Tone } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  /** Omit for the default text colour. Secondary text is `neutral`. */
  tone?: Tone
}

export const Text = ({ variant = 'body', tone, style, ...textProps }: TextProps): ReactElement => {
  const { colors, tones } = useTheme()
  const color = tone ? tones[tone].color : colors.text

  return <NativeText {...textProps} style={[typography[variant], { color }, style]} />
}
