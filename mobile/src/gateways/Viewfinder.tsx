import { CameraView } from 'expo-camera'
import { useImperativeHandle, useRef, type ReactElement } from 'react'

import type { ViewfinderProps } from '@/gateways/types'

export const Viewfinder = ({ ref, style, onReady, onError }: ViewfinderProps): ReactElement => {
  const cameraRef = useRef<CameraView>(null)

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const picture = await cameraRef.current?.takePictureAsync()
      if (!picture) throw new Error('takePhoto requires a mounted Viewfinder')
      return { uri: picture.uri }
    },
  }))

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      onCameraReady={onReady}
      onMountError={onError}
    />
  )
}
