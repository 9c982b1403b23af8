import { useImperativeHandle, type ReactElement } from 'react'
import { Image, StyleSheet, View } from 'react-native'

import type { ViewfinderProps } from '@/gateways/types'

import { cameraScene } from './cameraScene'

export const PreviewViewfinder = ({ ref, style, onReady }: ViewfinderProps): ReactElement => {
  useImperativeHandle(ref, () => ({ takePhoto: async () => cameraScene }))

  return (
    <View style={style}>
      <Image source={{ uri: cameraScene.uri }} style={StyleSheet.absoluteFill} onLoad={onReady} />
    </View>
  )
}
