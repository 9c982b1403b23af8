import type { CameraGateway } from '@/gateways/types'

import { storeLocalCopy } from './previewFilesGateway'
import { PreviewViewfinder } from './PreviewViewfinder'

export const previewCameraGateway: CameraGateway = {
  requestPermission: async () => globalThis.keydayPreview?.permissions.camera ?? 'granted',

  Viewfinder: PreviewViewfinder,

  // The drawn scene encodes far below the upload limit, so it is never resized.
  preparePhoto: async ({ uri, width, height }) => {
    const image = new Image()
    image.src = uri
    await image.decode()

    const canvas = new OffscreenCanvas(width, height)
    canvas.getContext('2d')?.drawImage(image, 0, 0)
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' })
    return storeLocalCopy(new File([jpeg], 'Photo.jpg', { type: jpeg.type }))
  },
}
