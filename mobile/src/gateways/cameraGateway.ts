import { Camera } from 'expo-camera'
import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'

import type { CameraGateway, LocalFile, Photo } from '@/gateways/types'
import { Viewfinder } from '@/gateways/Viewfinder'
import { translate } from '@/lang/i18n'
import { toFileTimestamp } from '@/utils/dates'

const JPEG_QUALITY = 0.8

/** An A4 page at 250 dots an inch. */
const MAX_PIXEL_COUNT = 6_000_000

/** Each step has about half the pixels of the previous one. */
const SCALES = [1, 0.7, 0.5, 0.35, 0.25]

// `release` frees a native bitmap at once, without waiting for garbage collection.

/** Decoding a file applies its EXIF orientation, so the result is upright. */
const renderImage = (source: string | ImageRef, width?: number): Promise<ImageRef> => {
  const context = ImageManipulator.manipulate(source)
  if (width) context.resize({ width })
  return context.renderAsync().finally(() => context.release())
}

/** Encodes from decoded pixels, so the output has none of the source's EXIF data. */
const encodeJpeg = async (source: ImageRef, maxBytes: number): Promise<File> => {
  const maxScale = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (source.width * source.height)))

  for (const scale of SCALES) {
    const image = await renderImage(source, Math.round(source.width * maxScale * scale))
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release())
    const file = new File(uri)
    if (file.size <= maxBytes) return file
    file.delete()
  }
  throw new Error(`The photo exceeds maxBytes (${maxBytes}) at every scale`)
}

const preparePhoto = async (photo: Photo, maxBytes: number): Promise<LocalFile> => {
  const source = await renderImage(photo.uri)
  const { uri, size } = await encodeJpeg(source, maxBytes).finally(() => source.release())

  const takenAt = toFileTimestamp(new Date())
  const name = `${translate('device.photoName', { takenAt })}.jpg`
  return { uri, name, sizeBytes: size, mimeType: 'image/jpeg' }
}

export const cameraGateway: CameraGateway = {
  requestPermission: async () => {
    const { granted } = await Camera.requestCameraPermissionsAsync()
    return granted ? 'granted' : 'denied'
  },

  Viewfinder,

  pickPhotos: async (maxCount) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    })
    return assets ?? []
  },

  preparePhoto,
}
