import { readdir } from 'node:fs/promises'
import path from 'node:path'

import { database, settings } from './testServer.js'

export const listStoredFiles = () => readdir(settings.STORAGE_DIRECTORY)

/** The absolute path of each version's encrypted file, oldest first. */
export const listFilePaths = async (document: { id: string }) => {
  const rows = await database.system.queryRows<{ storagePath: string }>(
    'SELECT storage_path FROM document_versions WHERE document_id = $1 ORDER BY version',
    [document.id],
  )
  return rows.map(({ storagePath }) => path.join(settings.STORAGE_DIRECTORY, storagePath))
}
