import { MAX_CONCURRENT_UPLOAD_COUNT } from '../config/transfers.js'
import { ApiError } from '../utils/ApiError.js'

const activeUploads = new Set<{ userId: string }>()

/** Runs `upload`, or throws TOO_MANY_UPLOADS if the user has the most that may run at once. */
export const runInUploadSlot = async <Result>(
  userId: string,
  upload: () => Promise<Result>,
): Promise<Result> => {
  const userUploads = [...activeUploads].filter((slot) => slot.userId === userId)
  if (userUploads.length >= MAX_CONCURRENT_UPLOAD_COUNT) {
    throw new ApiError('TOO_MANY_UPLOADS', { values: { limit: MAX_CONCURRENT_UPLOAD_COUNT } })
  }

  const slot = { userId }
  activeUploads.add(slot)
  return upload().finally(() => activeUploads.delete(slot))
}
