import { useEffect, useImperativeHandle, type ComponentType, type ReactElement } from 'react'
import { View } from 'react-native'

import type { CameraGateway, LocalFile, Photo, ViewfinderProps } from '@/gateways/types'

import type { FakeFilesGateway } from './FakeFilesGateway'

const PHOTO: Photo = { uri: 'file:///cache/Camera/photo.jpg' }
const PHOTO_SIZE_BYTES = 3 * 1024 * 1024
const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)

const FakeViewfinder = ({ ref, style, onReady }: ViewfinderProps): ReactElement => {
  useImperativeHandle(ref, () => ({ takePhoto: async () => PHOTO }))
  useEffect(() => {
    onReady?.()
  }, [onReady])

  return <View style={style} testID="viewfinder" />
}

export class FakeCameraGateway implements CameraGateway {
  permission: 'granted' | 'denied' = 'granted'
  Viewfinder: ComponentType<ViewfinderProps> = FakeViewfinder
  /** What the user selects in the photo library. */
  libraryPhotos: Photo[] = []

  constructor(private readonly files: FakeFilesGateway) {}

  async requestPermission(): Promise<'granted' | 'denied'> {
    return this.permission
  }

  async pickPhotos(maxCount: number): Promise<Photo[]> {
    return this.libraryPhotos.slice(0, maxCount)
  }

  async preparePhoto(_photo: Photo, maxBytes: number): Promise<LocalFile> {
    return this.files.createFile({
      name: 'Photo.jpg',
      mimeType: 'image/jpeg',
      sizeBytes: Math.min(PHOTO_SIZE_BYTES, maxBytes),
      content: JPEG_SIGNATURE,
    })
  }
}
