import type { UserContext } from '../context.js'
import { selectFormerUploads } from '../models/ownUploads.js'
import {
  createPage,
  encodeTimeCursor,
  type Page,
  type TimePageQuery,
} from '../schemas/pagination.js'
import type { FormerUpload } from '../schemas/privacy.js'
import { removeOwnVersions } from '../services/documentRemoval.js'
import { removeDueFiles } from '../services/fileRemoval.js'
import { writeSettlementIfEverMember } from '../services/settlementScope.js'

export const listFormerUploads = async (
  { database, userId }: UserContext,
  query: TimePageQuery,
): Promise<Page<FormerUpload>> =>
  createPage(
    await selectFormerUploads(database.system, userId, query),
    query.limit,
    ({ uploadedAt, id }) => encodeTimeCursor(uploadedAt, id),
    (upload) => upload,
  )

/** Succeeds without effect for a document that holds no version of the caller's. */
export const deleteFormerUpload = async (context: UserContext, id: string): Promise<void> => {
  await context.database.runSystemTransaction((transaction) =>
    writeSettlementIfEverMember(context, transaction, { kind: 'Document', id }, (scope) =>
      removeOwnVersions(scope, id),
    ),
  )
  await removeDueFiles(context, context.getNow())
}
