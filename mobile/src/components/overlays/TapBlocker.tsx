import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { sizes } from '@/config/theme'
import { useStore } from '@/hooks/useStore'
import { blockedTap } from '@/utils/tapGuard'

const SIZE = sizes.button

/** An invisible square that receives a double tap's second tap when its target has changed. */
export const TapBlocker = (): ReactElement | null => {
  const tap = useStore(blockedTap)
  if (!tap) return null

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      <View
        collapsable={false}
        testID="tap-blocker"
        onStartShouldSetResponder={() => true}
        style={[styles.blocker, { left: tap.x - SIZE / 2, top: tap.y - SIZE / 2 }]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'box-none' },
  blocker: { position: 'absolute', width: SIZE, height: SIZE },
})
