import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react'
import { Animated, StyleSheet } from 'react-native'

import { spacing } from '@/config/theme'
import { useReducedMotion } from '@/hooks/useReducedMotion'
import { translate } from '@/lang/i18n'

const PULSE_MS = 800
const MIN_OPACITY = 0.55

/** Pulses placeholder `children`, unless motion is reduced, and labels them as loading. */
export const Skeleton = ({ children }: PropsWithChildren): ReactElement => {
  const isMotionReduced = useReducedMotion()
  const [opacity] = useState(() => new Animated.Value(1))

  useEffect(() => {
    if (isMotionReduced) return undefined

    const fades = [MIN_OPACITY, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_MS, useNativeDriver: true }),
    )
    const animation = Animated.loop(Animated.sequence(fades))
    animation.start()

    return () => animation.stop()
  }, [isMotionReduced, opacity])

  return (
    <Animated.View
      accessible
      aria-busy
      aria-label={translate('common.loading')}
      style={[styles.skeleton, { opacity }]}
    >
      {children}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
})
