import { useEffect, useState } from 'react'
import { Animated, Easing } from 'react-native'

import { useReducedMotion } from '@/hooks/useReducedMotion'

/** Returns a value that eases to `toValue` in `duration` ms, or jumps there under reduced motion. */
export const useAnimatedNumber = (
  toValue: number,
  duration: number,
  initialValue = toValue,
): Animated.Value => {
  const isMotionReduced = useReducedMotion()
  const [animatedValue] = useState(() => new Animated.Value(initialValue))

  useEffect(() => {
    const animation = Animated.timing(animatedValue, {
      toValue,
      duration: isMotionReduced ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    })
    animation.start()

    return () => animation.stop()
  }, [animatedValue, duration, isMotionReduced, toValue])

  return animatedValue
}
