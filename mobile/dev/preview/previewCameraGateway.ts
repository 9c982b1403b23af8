import type { CameraGateway } from '@/gateways/types'

import { openFileDialog, storeLocalCopy } from './previewFilesGateway'
import { PreviewViewfinder } from './PreviewViewfinder'

export const previewCameraGateway: CameraGateway = {
  requestPermission: async () => globalThis.keydayPreview?.permissions.camera ?? 'granted',

  Viewfinder: PreviewViewfinder,

  pickPhotos: async (maxCount) => (await openFileDialog('image/*', maxCount)).map(storeLocalCopy),

  // The preview never resizes: its drawn scene encodes far below the upload limit.
  preparePhoto: async ({ uri }) => {
    const image = new Image()
    image.src = uri
    await image.decode()

    const canvas = new OffscreenCanvas(image.width, image.height)
    canvas.getContext('2d')?.drawImage(image, 0, 0)
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' })
    return storeLocalCopy(new File([jpeg], 'Photo.jpg', { type: jpeg.type }))
  },
}
