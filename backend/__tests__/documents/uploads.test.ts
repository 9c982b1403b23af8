import { randomUUID } from 'node:crypto'

import { listDocuments, postDocument, uploadDocument } from '../support/documents.js'
import { listEvents, listUnreadNotifications } from '../support/feeds.js'
import { createPdf, MEGABYTE } from '../support/fileContents.js'
import { listStoredFiles } from '../support/storedFiles.js'
import { createTeam } from '../support/team.js'
import { database } from '../support/testServer.js'

it('lists a 2 MB DepositProof as version 1, Under Review', async () => {
  const { buyer, settlement } = await createTeam()
  const file = { name: 'savings.pdf', content: createPdf(2 * MEGABYTE) }

  await uploadDocument(buyer, settlement, {}, file)

  expect(await listDocuments(buyer, settlement)).toMatchObject([
    {
      type: 'DepositProof',
      title: 'Savings statement',
      uploaderId: buyer.id,
      status: 'UnderReview',
      version: 1,
      fileName: 'savings.pdf',
      sizeBytes: 2 * MEGABYTE,
      mimeType: 'application/pdf',
    },
  ])
})

it('notifies the verifying role, and no other role that sees the document', async () => {
  const { buyer, adviser, lawyer, settlement } = await createTeam()

  const document = await uploadDocument(buyer, settlement, { type: 'Identity' })

  expect(await listUnreadNotifications(adviser)).toMatchObject([
    { kind: 'Approval', refId: document.id },
  ])
  expect(await listUnreadNotifications(lawyer)).toEqual([])
})

it('accepts the fields after the file', async () => {
  const { buyer, settlement } = await createTeam()

  await buyer
    .post(`/settlements/${settlement.id}/documents`)
    .attach('file', createPdf(MEGABYTE), 'contract.pdf')
    .field({ type: 'Contract', title: 'Contract of sale' })
    .expect(201)
})

it('stores one document, file and event for an upload that is sent twice', async () => {
  const { buyer, settlement } = await createTeam()
  const fields = { id: randomUUID() }
  const document = await uploadDocument(buyer, settlement, fields)
  const storedFiles = await listStoredFiles()

  expect(await uploadDocument(buyer, settlement, fields)).toEqual(document)

  expect(await listStoredFiles()).toEqual(storedFiles)
  expect(await listEvents(buyer, settlement, { kind: 'Document' })).toHaveLength(1)
})

it('does not return a hidden document to an upload with its id', async () => {
  const { buyer, agent, settlement } = await createTeam()
  const { id } = await uploadDocument(buyer, settlement)

  await postDocument(agent, settlement, { id }).expect(403)
})

it.each([
  ['title', 'empty', ' '],
  ['title', '201 characters long', 't'.repeat(201)],
  ['type', 'unknown', 'Payslip'],
  ['visibleRoles', 'unknown', 'Seller'],
])('names the field when %s is %s', async (field, _description, value) => {
  const { buyer, settlement } = await createTeam()

  const response = await postDocument(buyer, settlement, { [field]: value }).expect(400)

  expect(response.body.message).toContain(field)
})

it('names the field when the file is missing', async () => {
  const { buyer, settlement } = await createTeam()

  const response = await buyer
    .post(`/settlements/${settlement.id}/documents`)
    .field({ type: 'Contract', title: 'Contract of sale' })
    .expect(400)

  expect(response.body.fieldErrors).toMatchObject([{ field: 'file' }])
})

it('refuses the 501st document, and names the limit', async () => {
  const { buyer, settlement } = await createTeam()
  await database.system.execute(
    `INSERT INTO documents (
       id, settlement_id, type, title, uploader_id, uploader_role, visible_roles,
       created_at, updated_at
     )
     SELECT gen_random_uuid(), $1, 'Other', 'Survey', $2, 'Buyer', '{Buyer}', now(), now()
     FROM generate_series(1, 499)`,
    [settlement.id, buyer.id],
  )
  await uploadDocument(buyer, settlement)

  await postDocument(buyer, settlement).expect(409, /up to 500 documents/)
})

it('pages the vault, newest first', async () => {
  const { buyer, settlement } = await createTeam()
  for (const title of ['First', 'Second', 'Third']) {
    await uploadDocument(buyer, settlement, { title })
  }
  const query = { settlementId: settlement.id, limit: 2 }

  const firstPage = (await buyer.get('/documents').query(query)).body
  const cursor = firstPage.nextCursor
  const secondPage = (await buyer.get('/documents').query({ ...query, cursor })).body

  expect(firstPage.items).toMatchObject([{ title: 'Third' }, { title: 'Second' }])
  expect(secondPage).toMatchObject({ items: [{ title: 'First' }], nextCursor: null })
})
