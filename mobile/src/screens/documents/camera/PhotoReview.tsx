import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { Image, StyleSheet } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { Columns } from '@/components/layout/Columns'
import { useGateways } from '@/context/GatewaysContext'
import type { LocalFile, Photo } from '@/gateways/types'
import { translate } from '@/lang/i18n'
import { CameraLayout } from '@/screens/documents/camera/CameraLayout'
import { showCameraError } from '@/screens/documents/camera/showCameraError'
import { MAX_FILE_BYTES } from '@/screens/documents/upload/checkFile'

interface PhotoReviewProps {
  photo: Photo
  onRetake: () => void
  /** Receives the photo as a JPEG within the upload limit. It is not called after unmounting. */
  onAccept: (file: LocalFile) => void
}

export const PhotoReview = ({ photo, onRetake, onAccept }: PhotoReviewProps): ReactElement => {
  const { camera } = useGateways()
  const { mutate, isPending } = useMutation({
    mutationFn: (source: Photo) => camera.preparePhoto(source, MAX_FILE_BYTES),
  })

  const acceptPhoto = (): void =>
    mutate(photo, { onSuccess: onAccept, onError: () => showCameraError('saveFailed') })

  return (
    <CameraLayout
      hint={translate('documents.camera.reviewHint')}
      controls={
        <Columns>
          <Button
            variant="outlined"
            icon="replay"
            label={translate('documents.camera.retake')}
            disabled={isPending}
            onPress={onRetake}
          />
          <Button
            icon="check"
            label={translate('documents.camera.usePhoto')}
            isLoading={isPending}
            onPress={acceptPhoto}
          />
        </Columns>
      }
    >
      <Image
        source={{ uri: photo.uri }}
        accessible
        role="img"
        aria-label={translate('documents.camera.photo')}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
    </CameraLayout>
  )
}
