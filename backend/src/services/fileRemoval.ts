import type { Dependencies } from '../context.js'
import { deleteFileRemoval, selectDueFileRemovals } from '../models/fileRemovals.js'
import { describeError } from '../utils/logger.js'

/**
 * Removes the file if its removal is still scheduled, which proves that no version refers to it.
 * After a failure it stays scheduled, and the cleanup job tries again.
 */
export const removeUnreferencedFile = async (
  { database, fileStore, logger }: Dependencies,
  storagePath: string,
): Promise<void> => {
  try {
    await database.runSystemTransaction(async (transaction) => {
      if (await deleteFileRemoval(transaction, storagePath)) await fileStore.removeFile(storagePath)
    })
  } catch (error) {
    logger.warn('File removal failed', { storagePath, error: describeError(error) })
  }
}

/** Removes the files of deleted versions and of abandoned uploads. */
export const removeDueFiles = async (dependencies: Dependencies, now: Date): Promise<void> => {
  for (const { storagePath } of await selectDueFileRemovals(dependencies.database.system, now)) {
    await removeUnreferencedFile(dependencies, storagePath)
  }
}
