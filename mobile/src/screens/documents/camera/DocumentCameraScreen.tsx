import { useIsFocused } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import { Screen } from '@/components/layout/Screen'
import type { LocalFile } from '@/gateways/types'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import type { RootScreenProps } from '@/navigation/types'
import { PhotoCapture } from '@/screens/documents/camera/PhotoCapture'

export const DocumentCameraScreen = ({
  navigation,
  route: { params },
}: RootScreenProps<'DocumentCamera'>): ReactElement => {
  const isFocused = useIsFocused()
  const [pages, setPages] = useState(params.pages)
  const [retakeIndex, setRetakeIndex] = useState(params.retakeIndex)
  const releaseGuard = useDiscardGuard(pages !== params.pages)

  const changePages = (newPages: LocalFile[]): void => {
    setPages(newPages)
    setRetakeIndex(undefined)
  }

  const returnToForm = (): void => {
    releaseGuard()
    navigation.popTo(
      'UploadDocument',
      { settlementId: params.settlementId, pages },
      { merge: true },
    )
  }

  // Unmounting releases the camera while another screen covers this one.
  if (!isFocused) return <Screen />

  return (
    <PhotoCapture
      pages={pages}
      nextIndex={retakeIndex ?? pages.length}
      onChange={changePages}
      onRetake={setRetakeIndex}
      onFinish={returnToForm}
    />
  )
}
