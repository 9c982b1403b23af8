import type { Queryable } from '../database/queryable.js'
import type { TimePageQuery } from '../schemas/pagination.js'
import type { FormerUpload } from '../schemas/privacy.js'
import { getUpperBound } from './cursors.js'

// These statements reach documents that the user cannot see, so `client` must bypass row-level
// security. They return only values that the user supplied.

/** The versions that the user $1 uploaded. */
const OWN_VERSIONS = `documents JOIN document_versions AS versions
  ON document_id = documents.id AND versions.uploader_id = $1`

/** The user's uploads that an ended membership has hidden from them, newest first. */
export const selectFormerUploads = (
  client: Queryable,
  userId: string,
  { cursor, limit }: TimePageQuery,
): Promise<FormerUpload[]> =>
  client.queryRows(
    `SELECT id, CASE WHEN documents.uploader_id = $1 THEN title END AS title,
       (array_agg(file_name ORDER BY versions.version DESC))[1] AS file_name,
       count(*)::int AS version_count, max(versions.created_at) AS uploaded_at
     FROM ${OWN_VERSIONS}
     WHERE settlement_id = ANY (
       ARRAY(SELECT settlement_id FROM memberships WHERE user_id = $1 AND NOT active)
     )
     GROUP BY id
     HAVING (max(versions.created_at), id) < ($2, $3)
       AND $1 <> ALL (get_viewer_ids(settlement_id, 'Document', id))
     ORDER BY uploaded_at DESC, id DESC LIMIT $4`,
    [userId, ...getUpperBound(cursor), limit + 1],
  )

/** The personal documents in `settlementIds` of which the user uploaded a version. */
export const selectPersonalUploadIds = async (
  client: Queryable,
  userId: string,
  settlementIds: string[],
): Promise<string[]> => {
  const rows = await client.queryRows<{ id: string }>(
    `SELECT DISTINCT id FROM ${OWN_VERSIONS} WHERE settlement_id = ANY ($2) AND is_personal`,
    [userId, settlementIds],
  )
  return rows.map(({ id }) => id)
}
