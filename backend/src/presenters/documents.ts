import type { ReviewRow } from '../models/documentReviews.js'
import type { DocumentRow } from '../models/documents.js'
import type { VersionRow } from '../models/documentVersions.js'
import type { Access } from '../rules/access.js'
import { getDocumentPermissions, getVerifierIds, getWithheldFromIds } from '../rules/documents.js'
import type { Document, DocumentDetail } from '../schemas/documents.js'
import { presentPerson } from './people.js'

export const presentDocument = (access: Access, document: DocumentRow): Document => ({
  withheldFromIds: getWithheldFromIds(access, document),
  verifierIds: getVerifierIds(access, document),
  permissions: getDocumentPermissions(access, document),
  ...document,
})

export const presentDocumentDetail = (
  access: Access,
  document: DocumentRow,
  versions: VersionRow[],
  reviews: ReviewRow[],
): DocumentDetail => ({
  ...presentDocument(access, document),
  versions: versions.map((version) => ({
    ...version,
    uploader: presentPerson(
      version.uploaderId,
      version.uploaderName,
      access.settlement.namesakeIds,
    ),
  })),
  reviews: reviews.map((review) => ({
    ...review,
    reviewer: presentPerson(review.reviewerId, review.reviewerName, access.settlement.namesakeIds),
  })),
})
