import type { Database } from '../database/database.js'
import { saveFileKey, selectOutdatedFileKeys } from '../models/documentVersions.js'
import {
  getNewestKeyVersion,
  unwrapFileKey,
  wrapFileKey,
  type MasterKeys,
} from '../storage/keyWrapping.js'

const BATCH_SIZE = 1000

/**
 * Wraps every file key with the newest master key, and returns how many changed. The files are
 * untouched, and an interrupted run can be repeated.
 */
export const rotateMasterKey = async (
  { system }: Database,
  masterKeys: MasterKeys,
): Promise<number> => {
  const newestVersion = getNewestKeyVersion(masterKeys)
  let keyCount = 0

  while (true) {
    const rows = await selectOutdatedFileKeys(system, newestVersion, BATCH_SIZE)
    if (rows.length === 0) return keyCount

    for (const row of rows) {
      const fileKey = unwrapFileKey(masterKeys, row)
      await saveFileKey(system, { ...row, ...wrapFileKey(masterKeys, fileKey) })
    }
    keyCount += rows.length
  }
}
