import type { Queryable } from '../database/queryable.js'
import type { StoredFile } from '../storage/fileStore.js'
import type { WrappedKey } from '../storage/keyWrapping.js'

export interface VersionRow extends StoredFile {
  documentId: string
  version: number
  uploadId: string
  uploaderId: string
  uploaderName: string | null
  fileName: string
  sizeBytes: number
  mimeType: string
  createdAt: Date
}

export type UploadedVersionRow = Pick<
  VersionRow,
  'documentId' | 'version' | 'storagePath' | 'createdAt'
>

type FileKeyRow = WrappedKey & { storagePath: string }

/** Newest first. */
export const selectVersions = (client: Queryable, documentId: string): Promise<VersionRow[]> =>
  client.queryRows(
    `SELECT document_id, version, upload_id, uploader_id,
       get_display_name(uploader_id) AS uploader_name, file_name, size_bytes, mime_type,
       storage_path, iv, auth_tag, wrapped_key, master_key_version, created_at
     FROM document_versions WHERE document_id = $1 ORDER BY version DESC`,
    [documentId],
  )

/** The version that the user's upload created in the settlement, if the upload arrived. */
export const findUploadedVersion = (
  client: Queryable,
  upload: { settlementId: string; userId: string; uploadId: string },
): Promise<UploadedVersionRow | undefined> =>
  client.queryOptionalRow(
    `SELECT document_id, version, storage_path, created_at FROM document_versions
     WHERE document_id = ANY (ARRAY(SELECT id FROM documents WHERE settlement_id = $1))
       AND uploader_id = $2 AND upload_id = $3
     ORDER BY created_at DESC LIMIT 1`,
    [upload.settlementId, upload.userId, upload.uploadId],
  )

export const countVersions = (client: Queryable, documentId: string): Promise<number> =>
  client.execute('SELECT FROM document_versions WHERE document_id = $1', [documentId])

/** Also deletes its reviews. A trigger schedules the removal of its file. */
export const deleteVersion = async (
  client: Queryable,
  documentId: string,
  version: number,
): Promise<void> => {
  await client.execute('DELETE FROM document_versions WHERE document_id = $1 AND version = $2', [
    documentId,
    version,
  ])
}

export const insertVersion = async (
  client: Queryable,
  version: Omit<VersionRow, 'uploaderName'>,
): Promise<void> => {
  await client.execute(
    `INSERT INTO document_versions (
       document_id, version, upload_id, uploader_id, file_name, size_bytes, mime_type,
       storage_path, iv, auth_tag, wrapped_key, master_key_version, created_at
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)`,
    [
      version.documentId,
      version.version,
      version.uploadId,
      version.uploaderId,
      version.fileName,
      version.sizeBytes,
      version.mimeType,
      version.storagePath,
      version.iv,
      version.authTag,
      version.wrappedKey,
      version.masterKeyVersion,
      version.createdAt,
    ],
  )
}

export const selectOutdatedFileKeys = (
  client: Queryable,
  newestKeyVersion: number,
  limit: number,
): Promise<FileKeyRow[]> =>
  client.queryRows(
    `SELECT storage_path, wrapped_key, master_key_version FROM document_versions
     WHERE master_key_version < $1 ORDER BY master_key_version LIMIT $2`,
    [newestKeyVersion, limit],
  )

export const saveFileKey = async (
  client: Queryable,
  { storagePath, wrappedKey, masterKeyVersion }: FileKeyRow,
): Promise<void> => {
  await client.execute(
    'UPDATE document_versions SET wrapped_key = $2, master_key_version = $3 WHERE storage_path = $1',
    [storagePath, wrappedKey, masterKeyVersion],
  )
}
