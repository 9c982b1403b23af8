import { createSamplePdf } from '../../dev/samplePdf.js'
import type { Account } from './accounts.js'
import { createPdf } from './fileContents.js'
import { listItems } from './lists.js'

export const SAMPLE_FILE = { name: 'statement.pdf', content: createSamplePdf('Savings statement') }

export const postDocument = (
  uploader: Account,
  settlement: { id: string },
  fields = {},
  file = SAMPLE_FILE,
) =>
  uploader
    .post(`/settlements/${settlement.id}/documents`)
    .field({ type: 'DepositProof', title: 'Savings statement', ...fields })
    .attach('file', file.content, file.name)

export const uploadDocument = async (...parameters: Parameters<typeof postDocument>) =>
  (await postDocument(...parameters).expect(201)).body

export const UPDATE_REQUIRED = { status: 'RequiresUpdate', comment: 'Page 2 is missing' }

export const listDocuments = (member: Account, settlement: { id: string }) =>
  listItems(member, '/documents', { settlementId: settlement.id })

export const getDocument = async (member: Account, document: { id: string }) =>
  (await member.get(`/documents/${document.id}`).expect(200)).body

export const downloadFile = async (member: Account, document: { id: string }, query = {}) => {
  const request = member.get(`/documents/${document.id}/file`).query(query).responseType('blob')
  return (await request.expect(200)).body as Buffer
}

export const postVersion = (
  member: Account,
  document: { id: string },
  fields = {},
  content = createPdf(),
) =>
  member
    .post(`/documents/${document.id}/versions`)
    .field(fields)
    .attach('file', content, 'corrected.pdf')

/** By default it verifies version 1. */
export const postReview = (member: Account, document: { id: string }, fields = {}) =>
  member.post(`/documents/${document.id}/reviews`, { version: 1, status: 'Verified', ...fields })
