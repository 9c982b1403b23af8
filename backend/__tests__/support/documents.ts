import { createSamplePdf } from '../../dev/samplePdf.js'
import type { Account } from './accounts.js'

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
