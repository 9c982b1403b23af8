import { useIsFocused } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import { Screen } from '@/components/layout/Screen'
import type { LocalFile, Photo } from '@/gateways/types'
import type { RootScreenProps } from '@/navigation/types'
import { PhotoCapture } from '@/screens/documents/camera/PhotoCapture'
import { PhotoReview } from '@/screens/documents/camera/PhotoReview'

export const DocumentCameraScreen = ({
  navigation,
  route,
}: RootScreenProps<'DocumentCamera'>): ReactElement => {
  const isFocused = useIsFocused()
  const [photo, setPhoto] = useState<Photo | null>(null)

  const returnToForm = (photoFile: LocalFile): void =>
    navigation.popTo('UploadDocument', { ...route.params, photoFile }, { merge: true })

  if (photo)
    return <PhotoReview photo={photo} onRetake={() => setPhoto(null)} onAccept={returnToForm} />

  // Unmounting releases the camera while another screen covers this one.
  return isFocused ? <PhotoCapture onCapture={setPhoto} /> : <Screen />
}
