import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react'
import { Animated, StyleSheet } from 'react-native'

import { spacing } from '@/config/theme'
import { useReducedMotion } from '@/hooks/useReducedMotion'
import { translate } from '@/lang/i18n'

const PULSE_MS = 1600
const pulseOpacity = { inputRange: [0, 0.5, 1], outputRange: [1, 0.65, 1] }

/** Pulses placeholder `children`, unless motion is reduced, and labels them as loading. */
export const Skeleton = ({ children }: PropsWithChildren): ReactElement => {
  const isMotionReduced = useReducedMotion()
  const [phase] = useState(() => new Animated.Value(0))
  const opacity = useMemo(() => phase.interpolate(pulseOpacity), [phase])

  useEffect(() => {
    if (isMotionReduced) return undefined

    const animation = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_MS, useNativeDriver: true }),
    )
    animation.start()

    return () => animation.stop()
  }, [isMotionReduced, phase])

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
