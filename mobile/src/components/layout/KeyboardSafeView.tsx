import { useState, type PropsWithChildren, type ReactElement } from 'react'
import { KeyboardAvoidingView, StyleSheet, type LayoutChangeEvent } from 'react-native'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

/**
 * Shrinks `children` to the space above the keyboard. It must reach the bottom of the window.
 * Android needs the padding too, because an edge-to-edge window is not resized.
 */
export const KeyboardSafeView = ({ children }: PropsWithChildren): ReactElement => {
  const windowHeight = useSafeAreaFrame().height
  const insets = useSafeAreaInsets()
  const [parentTop, setParentTop] = useState(0)

  const measureParentTop = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    setParentTop(windowHeight - layout.y - layout.height)

  // The keyboard may cover the bottom inset, which `children` leave empty.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={parentTop - insets.bottom}
      onLayout={measureParentTop}
      style={styles.view}
    >
      {children}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  view: { flex: 1, pointerEvents: 'box-none' },
})
