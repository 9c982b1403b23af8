import { useMemo, type ReactElement, type ReactNode } from 'react'
import { Animated, Pressable, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { KeyboardSafeView } from '@/components/layout/KeyboardSafeView'
import { spacing } from '@/config/theme'
import { useAndroidBack } from '@/hooks/useAndroidBack'
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber'
import { useOverlayOpening } from '@/hooks/useOverlayOpening'
import { useTheme } from '@/hooks/useTheme'

interface OverlayProps {
  /** Called for a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void
  children: ReactNode
}

const ENTRANCE_MS = 200

/** Covers the window with a scrim and fades `children` in at the bottom, above the keyboard. */
export const Overlay = ({ onDismiss, children }: OverlayProps): ReactElement => {
  const { colors } = useTheme()
  const marginTop = useSafeAreaInsets().top
  const opacity = useAnimatedNumber(1, ENTRANCE_MS, 0)
  const translateY = useMemo(
    () => opacity.interpolate({ inputRange: [0, 1], outputRange: [spacing.xxl, 0] }),
    [opacity],
  )

  useOverlayOpening()
  useAndroidBack(onDismiss)

  return (
    <Animated.View
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, styles.overlay, { opacity }]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        onPress={() => onDismiss()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardSafeView>
        <Animated.View style={[styles.content, { marginTop, transform: [{ translateY }] }]}>
          {children}
        </Animated.View>
      </KeyboardSafeView>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden' },
  content: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingTop: spacing.lg,
    pointerEvents: 'box-none',
  },
})
