import type { UserContext } from '../context.js'
import { findDocument, markDocumentDeleted, type DocumentRow } from '../models/documents.js'
import {
  deleteVersion,
  findUploadedVersion,
  selectVersions,
  type UploadedVersionRow,
} from '../models/documentVersions.js'
import { markUploadCancelled } from '../models/recentUploads.js'
import { deleteVersionNotifications, selectVersionAccesses } from '../models/versionEvents.js'
import { toVisibleRoles } from '../rules/access.js'
import { saveDocumentAccess } from '../services/documentChanges.js'
import { recordDocumentEvent } from '../services/documentRecords.js'
import { restoreVersion } from '../services/documentRemoval.js'
import { reopenLinkedRequests } from '../services/documentRequests.js'
import { removeUnreferencedFile } from '../services/fileRemoval.js'
import { writeSettlement, type SettlementScope } from '../services/settlementScope.js'
import { requireRecord } from '../utils/ApiError.js'

/** Its events stay visible only to the Buyer and the roles of the uploader and `readerIds`. */
const withdrawDocument = async (
  scope: SettlementScope,
  document: DocumentRow,
  readerIds: string[],
): Promise<void> => {
  const { transaction, members, role, now } = scope
  const readerRoles = members
    .filter(({ userId }) => readerIds.includes(userId))
    .map((reader) => reader.role)
  const keptRoles = toVisibleRoles([document.uploaderRole, role, ...readerRoles])
  const visibleRoles = document.visibleRoles.filter((visibleRole) =>
    keptRoles.includes(visibleRole),
  )

  await saveDocumentAccess(scope, { ...document, visibleRoles })
  await markDocumentDeleted(transaction, document.id, now)
}

const removeVersion = async (scope: SettlementScope, upload: UploadedVersionRow): Promise<void> => {
  const { transaction } = scope
  const { documentId, version } = upload
  const document = requireRecord(await findDocument(transaction, documentId))
  const readerIds = (await selectVersionAccesses(transaction, documentId))
    .filter((access) => access.version === version)
    .map(({ actorId }) => actorId)

  await transaction.bypassRowSecurity(() =>
    deleteVersionNotifications(transaction, document, version),
  )
  await recordDocumentEvent(scope, document, {
    type: 'DocumentUploadCancelled',
    details: { version },
    notify: { kind: 'Approval', recipientIds: readerIds },
  })
  await deleteVersion(transaction, documentId, version)
  if (version !== document.version) return

  await reopenLinkedRequests(scope, documentId, upload.createdAt)
  const [previous] = await selectVersions(transaction, documentId)
  if (previous) await restoreVersion(scope, document, previous.version)
  else await withdrawDocument(scope, document, readerIds)
}

/** The settlement's lock orders this and the upload: it is either refused or found and removed. */
export const cancelUpload = async (
  context: UserContext,
  settlementId: string,
  uploadId: string,
): Promise<void> => {
  const ref = { kind: 'Settlement', id: settlementId } as const
  const removedVersion = await writeSettlement(context, ref, async (scope) => {
    const { transaction, userId, now } = scope
    await transaction.bypassRowSecurity(() =>
      markUploadCancelled(transaction, { userId, uploadId }, now),
    )

    const upload = await findUploadedVersion(transaction, { settlementId, userId, uploadId })
    if (upload) await removeVersion(scope, upload)
    return upload
  })

  if (removedVersion) await removeUnreferencedFile(context, removedVersion.storagePath)
}
