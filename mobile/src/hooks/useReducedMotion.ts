import { useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Returns whether the system's reduce-motion setting is on. */
export const useReducedMotion = (): boolean => {
  const [isMotionReduced, setIsMotionReduced] = useState(false)

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => {
      if (isEnabled) setIsMotionReduced(true)
    })
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    )

    return () => subscription.remove()
  }, [])

  return isMotionReduced
}
