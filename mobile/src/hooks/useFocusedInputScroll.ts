import { useCallback, useEffect, useRef, type RefObject } from 'react'
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native'

import { spacing } from '@/config/theme'

interface FocusedInputScrollProps extends Pick<
  ScrollViewProps,
  'onLayout' | 'onScroll' | 'scrollEventThrottle'
> {
  ref: RefObject<ScrollView | null>
}

/** Leaves room for the error or helper text below the input. */
const INPUT_MARGIN = spacing.xxl

/** Returns `ScrollView` props that reveal the focused input when the keyboard shrinks the view. */
export const useFocusedInputScroll = (): FocusedInputScrollProps => {
  const scrollViewRef = useRef<ScrollView>(null)
  const scrollOffsetRef = useRef(0)
  const viewportHeightRef = useRef(Infinity)

  const revealFocusedInput = useCallback((): void => {
    const nativeScrollView = scrollViewRef.current?.getNativeScrollRef()
    if (!nativeScrollView) return

    // `measureLayout` ignores the scroll offset, and skips an input outside `nativeScrollView`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      nativeScrollView,
      (_left, top, _width, height) => {
        const minOffset = top + height + INPUT_MARGIN - viewportHeightRef.current
        if (minOffset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: minOffset })
      },
    )
  }, [])

  // iOS shrinks the view before `keyboardDidShow`, while `Keyboard.isVisible()` is still false.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput)
    return () => subscription.remove()
  }, [revealFocusedInput])

  return {
    ref: scrollViewRef,
    onLayout: (event) => {
      viewportHeightRef.current = event.nativeEvent.layout.height
      if (Keyboard.isVisible()) revealFocusedInput()
    },
    onScroll: (event) => {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y
    },
    scrollEventThrottle: 50,
  }
}
