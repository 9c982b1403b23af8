import { useRef, type ReactElement } from 'react'
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native'

import { DISABLED_OPACITY } from '@/config/theme'
import { useTapGuard } from '@/hooks/useTapGuard'

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  'aria-label': string
  /** If this returns a promise, further taps are ignored until it settles. */
  onPress: () => unknown
  style?: StyleProp<ViewStyle>
  /** Replaces the default pressed feedback, which lowers the opacity. */
  pressedStyle?: StyleProp<ViewStyle>
  /** Turns off the double-tap guard, for a control that users tap repeatedly, such as Back. */
  isRepeatable?: boolean
}

export const Touchable = ({
  role = 'button',
  onPress,
  style,
  pressedStyle = styles.pressed,
  isRepeatable = false,
  ...pressableProps
}: TouchableProps): ReactElement => {
  const isPendingRef = useRef(false)
  const viewRef = useRef<View>(null)
  const guardTap = useTapGuard(
    viewRef,
    role === 'button' ? pressableProps['aria-label'] : undefined,
  )

  const handlePress = (event: GestureResponderEvent): void => {
    if (!isRepeatable) guardTap(event)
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
      ref={viewRef}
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
