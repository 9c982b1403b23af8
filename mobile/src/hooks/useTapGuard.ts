import { useLayoutEffect, useRef, type RefObject } from 'react'
import type { GestureResponderEvent, View } from 'react-native'

import { blockTap, getRecentTap, registerTap, type Tap } from '@/utils/tapGuard'

/** A smaller shift, such as a border's, leaves the control under the finger. */
const MIN_MOVE_DISTANCE = 8

/**
 * Returns a function that registers a control's tap. A second tap at that point is blocked if the
 * control then unmounts, moves or gets another `actionKey`.
 */
export const useTapGuard = (
  viewRef: RefObject<View | null>,
  actionKey: string | undefined,
): ((event?: GestureResponderEvent) => void) => {
  const tapRef = useRef<Tap>(undefined)
  const originRef = useRef<{ x: number; y: number }>(undefined)

  useLayoutEffect(() => () => blockTap(tapRef.current), [actionKey])

  useLayoutEffect(() => {
    const tap = tapRef.current
    if (!tap || tap !== getRecentTap()) return

    viewRef.current?.measureInWindow((x, y) => {
      const origin = originRef.current
      if (origin && Math.hypot(x - origin.x, y - origin.y) >= MIN_MOVE_DISTANCE) blockTap(tap)
    })
  })

  return (event) => {
    // A press by a screen reader or a keyboard has no position.
    if (!event?.nativeEvent.pageY) return

    tapRef.current = { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY }
    registerTap(tapRef.current)
    viewRef.current?.measureInWindow((x, y) => {
      originRef.current = { x, y }
    })
  }
}
