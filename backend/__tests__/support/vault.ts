import { readdir } from 'node:fs/promises'
import path from 'node:path'

import type { Account } from './accounts.js'
import { listItems } from './feeds.js'
import { createPdf } from './fileContents.js'
import { createTask } from './tasks.js'
import { database, settings } from './testServer.js'

type Entity = { id: string }

export const UPDATE_REQUIRED = { status: 'RequiresUpdate', comment: 'Page 2 is missing' }

export const listDocuments = (member: Account, settlement: Entity) =>
  listItems(member, '/documents', { settlementId: settlement.id })

export const getDocument = async (member: Account, document: Entity) =>
  (await member.get(`/documents/${document.id}`).expect(200)).body

export const downloadFile = async (member: Account, document: Entity, query = {}) => {
  const request = member.get(`/documents/${document.id}/file`).query(query).responseType('blob')
  return (await request.expect(200)).body as Buffer
}

export const postVersion = (
  member: Account,
  document: Entity,
  fields = {},
  content = createPdf(),
) =>
  member
    .post(`/documents/${document.id}/versions`)
    .field(fields)
    .attach('file', content, 'corrected.pdf')

/** By default it verifies version 1. */
export const postReview = (member: Account, document: Entity, fields = {}) =>
  member.post(`/documents/${document.id}/reviews`, { version: 1, status: 'Verified', ...fields })

export const requestDocument = (
  requester: Account,
  settlement: Entity,
  assignee: Account,
  fields = {},
) =>
  createTask(requester, settlement, {
    kind: 'DocumentRequest',
    linkedDocType: 'DepositProof',
    title: 'Send the gift letter',
    assigneeId: assignee.id,
    ...fields,
  })

export const listStoredFiles = () => readdir(settings.STORAGE_DIRECTORY)

/** The absolute path of each version's encrypted file, oldest first. */
export const listFilePaths = async (document: Entity) => {
  const rows = await database.system.queryRows<{ storagePath: string }>(
    'SELECT storage_path FROM document_versions WHERE document_id = $1 ORDER BY version',
    [document.id],
  )
  return rows.map(({ storagePath }) => path.join(settings.STORAGE_DIRECTORY, storagePath))
}
