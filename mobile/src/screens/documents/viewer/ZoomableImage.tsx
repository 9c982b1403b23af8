import { useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { IconButton } from '@/components/buttons/IconButton'
import { Screen } from '@/components/layout/Screen'
import { ScreenFooter } from '@/components/layout/ScreenFooter'
import { Text } from '@/components/Text'
import type { LocalFile } from '@/gateways/types'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import { DocumentImage } from '@/screens/documents/viewer/DocumentImage'
import { MAX_SCALE, NO_ZOOM, panImage, scaleImage } from '@/screens/documents/viewer/zoom'

interface ZoomableImageProps {
  file: LocalFile
  title: string
}

const BUTTON_FACTOR = 2
const DOUBLE_TAP_FACTOR = 3

/** Zooms by pinch, double tap or button, and pans by drag. */
export const ZoomableImage = (imageProps: ZoomableImageProps): ReactElement => {
  const { tones } = useTheme()
  const [viewport, setViewport] = useState({ width: 0, height: 0 })
  const [{ scale, x, y }, setZoom] = useState(NO_ZOOM)
  const isZoomed = scale > 1

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      setZoom((zoom) => scaleImage(zoom, viewport, scaleChange, { x: focalX, y: focalY })),
    )
    // Disabled at full size, where it would take iOS's swipe back.
    const pan = Gesture.Pan()
      .enabled(isZoomed)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        setZoom((zoom) => panImage(zoom, viewport, changeX, changeY)),
      )
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .onStart((focus) =>
        setZoom(isZoomed ? NO_ZOOM : scaleImage(NO_ZOOM, viewport, DOUBLE_TAP_FACTOR, focus)),
      )
    return Gesture.Race(
      Gesture.Simultaneous(pinch.runOnJS(true), pan.runOnJS(true)),
      doubleTap.runOnJS(true),
    )
  }, [viewport, isZoomed])

  return (
    <Screen>
      <GestureDetector gesture={gesture}>
        <View
          style={[styles.viewport, { backgroundColor: tones.neutral.tint }]}
          onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        >
          <View
            style={[styles.frame, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}
          >
            <DocumentImage {...imageProps} />
          </View>
        </View>
      </GestureDetector>
      <ScreenFooter>
        <View style={styles.controls}>
          <IconButton
            icon="zoom-out"
            label={translate('files.viewer.zoomOut')}
            disabled={!isZoomed}
            onPress={() => setZoom((zoom) => scaleImage(zoom, viewport, 1 / BUTTON_FACTOR))}
          />
          <Text tone="neutral" style={styles.percent}>
            {translate('files.viewer.percent', { percent: Math.round(scale * 100) })}
          </Text>
          <IconButton
            icon="zoom-in"
            label={translate('files.viewer.zoomIn')}
            disabled={scale === MAX_SCALE}
            onPress={() => setZoom((zoom) => scaleImage(zoom, viewport, BUTTON_FACTOR))}
          />
        </View>
      </ScreenFooter>
    </Screen>
  )
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  frame: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  percent: { minWidth: 80, textAlign: 'center' },
})
