import { useRef, type ReactElement } from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'

import { DISABLED_OPACITY } from '@/config/theme'

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  'aria-label': string
  /** If this returns a promise, further taps are ignored until it settles. */
  onPress: () => unknown
  style?: StyleProp<ViewStyle>
  /** Replaces the default pressed feedback, which lowers the opacity. */
  pressedStyle?: StyleProp<ViewStyle>
}

export const Touchable = ({
  role = 'button',
  onPress,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: TouchableProps): ReactElement => {
  const isPendingRef = useRef(false)

  const handlePress = (): void => {
    if (isPendingRef.current) return

    const result = onPress()
    if (result instanceof Promise) {
      isPendingRef.current = true
      void result.finally(() => {
        isPendingRef.current = false
      })
    }
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [
        pressableProps.disabled && styles.disabled,
        style,
        pressed && pressedStyle,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: DISABLED_OPACITY },
})
