import { useRef, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { MessageState } from '@/components/states/MessageState'
import { useGateways } from '@/context/GatewaysContext'
import type { Photo, ViewfinderHandle } from '@/gateways/types'
import { translate } from '@/lang/i18n'
import { CameraLayout } from '@/screens/documents/camera/CameraLayout'
import { showCameraError } from '@/screens/documents/camera/showCameraError'
import { ShutterButton } from '@/screens/documents/camera/ShutterButton'

interface PhotoCaptureProps {
  onCapture: (photo: Photo) => void
}

export const PhotoCapture = ({ onCapture }: PhotoCaptureProps): ReactElement => {
  const { camera } = useGateways()
  const viewfinderRef = useRef<ViewfinderHandle>(null)
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting')

  const capturePhoto = async (): Promise<void> =>
    viewfinderRef.current?.takePhoto().then(onCapture, () => showCameraError('captureFailed'))

  if (status === 'failed') {
    return (
      <ScrollScreen>
        <MessageState
          kind="error"
          title={translate('documents.camera.startFailed')}
          body={translate('documents.camera.startFailedBody')}
          onRetry={() => setStatus('starting')}
        />
      </ScrollScreen>
    )
  }

  return (
    <CameraLayout
      hint={translate('documents.camera.hint')}
      controls={<ShutterButton disabled={status !== 'ready'} onPress={capturePhoto} />}
    >
      <camera.Viewfinder
        ref={viewfinderRef}
        style={StyleSheet.absoluteFill}
        onReady={() => setStatus('ready')}
        onError={() => setStatus('failed')}
      />
    </CameraLayout>
  )
}
