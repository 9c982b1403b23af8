import type { Queryable } from '../database/queryable.js'
import type { Role } from '../schemas/common.js'
import type { Document, DocumentListQuery } from '../schemas/documents.js'
import { getUpperBound } from './cursors.js'
import { createExportSelect } from './exportPaging.js'
import { getViewerIdsSql } from './recordViewers.js'

export type DocumentRow = Omit<Document, 'withheldFromIds' | 'verifierIds' | 'permissions'> & {
  versionUploaderId: string
  /** The active members who can see the document. */
  viewerIds: string[]
  /** True once any version has a review. */
  isReviewed: boolean
}

export type NewDocument = Pick<
  DocumentRow,
  | 'id'
  | 'settlementId'
  | 'type'
  | 'title'
  | 'uploaderId'
  | 'uploaderRole'
  | 'visibleRoles'
  | 'isPersonal'
>

/** A deleted document has no version, so the join leaves it out. */
const SELECT_DOCUMENTS = `SELECT id, settlement_id, type, title, documents.uploader_id,
    uploader_role, visible_roles, status, documents.version, review_comment, documents.created_at,
    updated_at, file_name, size_bytes, mime_type, versions.uploader_id AS version_uploader_id,
    is_personal, ${getViewerIdsSql('documents')} AS viewer_ids,
    EXISTS (SELECT FROM document_reviews WHERE document_id = documents.id OFFSET 0) AS is_reviewed
  FROM documents
  JOIN document_versions AS versions ON (document_id, versions.version) = (id, documents.version)`

export const findDocument = (
  client: Queryable,
  documentId: string,
): Promise<DocumentRow | undefined> =>
  client.queryOptionalRow(`${SELECT_DOCUMENTS} WHERE id = $1`, [documentId])

export const selectDocuments = (
  client: Queryable,
  { settlementId, cursor, limit }: DocumentListQuery,
): Promise<DocumentRow[]> =>
  client.queryRows(
    `${SELECT_DOCUMENTS} WHERE settlement_id = $1 AND (documents.created_at, id) < ($2, $3)
     ORDER BY documents.created_at DESC, id DESC LIMIT $4`,
    [settlementId, ...getUpperBound(cursor), limit + 1],
  )

type VersionFile = Pick<DocumentRow, 'version' | 'fileName' | 'sizeBytes' | 'mimeType'>

/** The documents of which the user uploaded a version, each with the newest such version. */
export const selectUserDocuments = createExportSelect<DocumentRow & { ownFile: VersionFile }>(
  `SELECT * FROM (${SELECT_DOCUMENTS}) AS documents, LATERAL (
     SELECT json_build_object(
       'version', version, 'fileName', file_name, 'sizeBytes', size_bytes, 'mimeType', mime_type
     ) AS own_file
     FROM document_versions WHERE document_id = documents.id AND uploader_id = $1
     ORDER BY version DESC LIMIT 1
   ) AS own_version
   WHERE settlement_id = ANY ($2)`,
)

export const countDocuments = async (client: Queryable, settlementId: string): Promise<number> => {
  const { count } = await client.queryRow<{ count: number }>(
    'SELECT count(*)::int FROM documents WHERE settlement_id = $1 AND deleted_at IS NULL',
    [settlementId],
  )
  return count
}

/** Whether a document is visible to `role` but hidden from `userId`, who holds that role. */
export const hasWithheldDocument = async (
  client: Queryable,
  settlementId: string,
  userId: string,
  role: Role,
): Promise<boolean> => {
  const rowCount = await client.execute(
    `SELECT FROM documents
     WHERE settlement_id = $1 AND deleted_at IS NULL AND $3 = ANY (visible_roles)
       AND $2 <> ALL (get_viewer_ids(settlement_id, 'Document', id))
     LIMIT 1`,
    [settlementId, userId, role],
  )
  return rowCount > 0
}

/** Returns false if the id exists. */
export const insertDocument = async (
  client: Queryable,
  {
    id,
    settlementId,
    type,
    title,
    uploaderId,
    uploaderRole,
    visibleRoles,
    isPersonal,
  }: NewDocument,
  now: Date,
): Promise<boolean> => {
  const rowCount = await client.execute(
    `INSERT INTO documents (
       id, settlement_id, type, title, uploader_id, uploader_role, visible_roles,
       is_personal, last_membership_id, created_at, updated_at
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, get_last_membership_id($2), $9, $9)
     ON CONFLICT DO NOTHING`,
    [id, settlementId, type, title, uploaderId, uploaderRole, visibleRoles, isPersonal, now],
  )
  return rowCount > 0
}

export const saveDocument = async (
  client: Queryable,
  { id, title, visibleRoles, status, version, reviewComment, type, isPersonal }: DocumentRow,
  now: Date,
): Promise<void> => {
  await client.execute(
    `UPDATE documents
     SET title = $2, visible_roles = $3, status = $4, version = $5, review_comment = $6,
       type = $7, is_personal = $8, updated_at = $9
     WHERE id = $1`,
    [id, title, visibleRoles, status, version, reviewComment, type, isPersonal, now],
  )
}

/** Deletes the versions and reviews. Returns the files, whose removal a trigger has scheduled. */
export const markDocumentDeleted = async (
  client: Queryable,
  documentId: string,
  now: Date,
): Promise<{ storagePath: string }[]> => {
  await client.execute('UPDATE documents SET deleted_at = $2 WHERE id = $1', [documentId, now])
  return client.queryRows(
    'DELETE FROM document_versions WHERE document_id = $1 RETURNING storage_path',
    [documentId],
  )
}
