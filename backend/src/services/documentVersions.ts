import { randomUUID } from 'node:crypto'

import { subHours } from 'date-fns'

import {
  MAX_DAILY_UPLOAD_BYTES,
  MAX_VERSION_COUNT,
  RECENT_UPLOAD_HOURS,
} from '../config/transfers.js'
import type { DocumentRow } from '../models/documents.js'
import { countVersions, insertVersion } from '../models/documentVersions.js'
import { addUploadedBytes, sumUploadedBytes } from '../models/recentUploads.js'
import { selectVersionAccesses } from '../models/versionEvents.js'
import type { UploadVersionFields } from '../schemas/documents.js'
import { ApiError } from '../utils/ApiError.js'
import { cancelFileRemoval, type Upload } from './fileUpload.js'
import type { SettlementScope } from './settlementScope.js'

/** Skips the number of a cancelled version that a member opened, so a review names one file. */
export const getNextVersion = async (
  { transaction }: SettlementScope,
  document: DocumentRow,
): Promise<number> => {
  const accesses = await selectVersionAccesses(transaction, document.id)
  return Math.max(document.version, ...accesses.map(({ version }) => version)) + 1
}

/** Counts the upload against the user's daily allowance. Throws if it is cancelled or too large. */
const admitUpload = async (
  { transaction, userId, now }: SettlementScope,
  uploadId: string,
  sizeBytes: number,
): Promise<void> => {
  // The statements run in order, so the sum includes this upload.
  const [isAdded, uploadedBytes] = await transaction.bypassRowSecurity(() =>
    Promise.all([
      addUploadedBytes(transaction, { userId, uploadId }, sizeBytes, now),
      sumUploadedBytes(transaction, userId, subHours(now, RECENT_UPLOAD_HOURS)),
    ]),
  )
  if (!isAdded) throw new ApiError('UPLOAD_CANCELLED')
  if (uploadedBytes > MAX_DAILY_UPLOAD_BYTES) {
    const limit = MAX_DAILY_UPLOAD_BYTES / 1024 ** 3
    throw new ApiError('DAILY_UPLOAD_LIMIT_REACHED', { values: { limit } })
  }
}

/** Stores the upload as `version`, unless it is cancelled or exceeds a limit. */
export const saveVersion = async (
  scope: SettlementScope,
  documentId: string,
  version: number,
  { fields, file }: Upload<UploadVersionFields>,
): Promise<void> => {
  const { transaction, userId, now } = scope
  if ((await countVersions(transaction, documentId)) >= MAX_VERSION_COUNT) {
    throw new ApiError('VERSION_LIMIT_REACHED', { values: { limit: MAX_VERSION_COUNT } })
  }

  const uploadId = fields.id ?? randomUUID()
  await admitUpload(scope, uploadId, file.sizeBytes)
  await cancelFileRemoval(transaction, file)
  await insertVersion(transaction, {
    ...file,
    documentId,
    version,
    uploadId,
    uploaderId: userId,
    createdAt: now,
  })
}
