import { lightFormat } from 'date-fns/lightFormat'
import { Camera } from 'expo-camera'
import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

import type { CameraGateway, LocalFile, Photo } from '@/gateways/types'
import { Viewfinder } from '@/gateways/Viewfinder'
import { translate } from '@/lang/i18n'

const JPEG_QUALITY = 0.85

/** Each step has about half the pixels of the previous one. */
const SCALES = [1, 0.7, 0.5, 0.35, 0.25]

/** Encodes from decoded pixels, so the output has none of the source's EXIF data. */
const encodeJpeg = async (photo: Photo, scale: number): Promise<File> => {
  const context = ImageManipulator.manipulate(photo.uri)
  if (scale < 1) context.resize({ width: Math.round(photo.width * scale) })
  const image = await context.renderAsync()
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
  // Frees the native bitmaps before the next attempt, without waiting for garbage collection.
  context.release()
  image.release()
  return new File(uri)
}

const preparePhoto = async (photo: Photo, maxBytes: number): Promise<LocalFile> => {
  const takenAt = lightFormat(new Date(), 'yyyy-MM-dd HH.mm')
  const name = `${translate('device.photoName', { takenAt })}.jpg`

  for (const scale of SCALES) {
    const file = await encodeJpeg(photo, scale)
    if (file.size <= maxBytes) {
      return { uri: file.uri, name, sizeBytes: file.size, mimeType: 'image/jpeg' }
    }
    file.delete()
  }
  throw new Error(`The photo exceeds maxBytes (${maxBytes}) at every scale`)
}

export const cameraGateway: CameraGateway = {
  requestPermission: async () => {
    const { granted } = await Camera.requestCameraPermissionsAsync()
    return granted ? 'granted' : 'denied'
  },
  Viewfinder,
  preparePhoto,
}
