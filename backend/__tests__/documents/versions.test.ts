import { randomUUID } from 'node:crypto'

import {
  downloadFile,
  getDocument,
  postReview,
  postVersion,
  SAMPLE_FILE,
  UPDATE_REQUIRED,
  uploadDocument,
} from '../support/documents.js'
import { listUnreadNotifications } from '../support/feeds.js'
import { createPdf, HEIC_CONTENT } from '../support/fileContents.js'
import { addMember } from '../support/members.js'
import { createTeam } from '../support/team.js'

it.each([{ status: 'Verified' }, UPDATE_REQUIRED])(
  'makes a $status document version 2, Under Review',
  async (review) => {
    const { buyer, adviser, settlement } = await createTeam()
    const document = await uploadDocument(buyer, settlement)
    await postReview(adviser, document, review).expect(201)

    const response = await postVersion(buyer, document).expect(201)

    expect(response.body).toMatchObject({ version: 2, status: 'UnderReview', reviewComment: null })
  },
)

it('lists each version with its file name and uploader, newest first', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  const document = await uploadDocument(lawyer, settlement, { type: 'Contract' })

  await postVersion(buyer, document).expect(201)

  expect((await getDocument(lawyer, document)).versions).toMatchObject([
    { version: 2, fileName: 'corrected.pdf', uploader: { id: buyer.id } },
    { version: 1, fileName: 'statement.pdf', uploader: { id: lawyer.id } },
  ])
})

it('downloads the newest version by default, and an earlier one by number', async () => {
  const { buyer, settlement } = await createTeam()
  const document = await uploadDocument(buyer, settlement)
  const newContent = createPdf()

  await postVersion(buyer, document, {}, newContent).expect(201)

  expect(await downloadFile(buyer, document)).toEqual(newContent)
  expect(await downloadFile(buyer, document, { version: 1 })).toEqual(SAMPLE_FILE.content)
})

it('notifies the verifying role', async () => {
  const { buyer, adviser, settlement } = await createTeam()
  const document = await uploadDocument(buyer, settlement)

  await postVersion(buyer, document).expect(201)

  const [notification] = await listUnreadNotifications(adviser)
  expect(notification).toMatchObject({ kind: 'Approval', type: 'DocumentVersionUploaded' })
})

it.each([
  ['Buyer', 201],
  ['Lawyer', 201],
  ['Agent', 403],
  ['Adviser', 403],
] as const)('answers the %s’s version of a Lawyer’s Contract with %i', async (role, status) => {
  const { members, settlement } = await createTeam('Agent')
  const document = await uploadDocument(members.Lawyer, settlement, { type: 'Contract' })

  await postVersion(members[role], document).expect(status)
})

it('accepts a version from another member of the uploader’s role', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  const document = await uploadDocument(lawyer, settlement, { type: 'Contract' })
  const secondLawyer = await addMember(buyer, settlement, 'Lawyer')

  await postVersion(secondLawyer, document).expect(201)
})

it('stores one version for an upload that is sent twice', async () => {
  const { buyer, settlement } = await createTeam()
  const document = await uploadDocument(buyer, settlement)
  const fields = { id: randomUUID() }
  await postVersion(buyer, document, fields).expect(201)

  const response = await postVersion(buyer, document, fields).expect(201)

  expect(response.body.version).toBe(2)
})

it('numbers concurrent versions consecutively', async () => {
  const { buyer, settlement } = await createTeam()
  const document = await uploadDocument(buyer, settlement)

  const responses = await Promise.all([1, 2, 3].map(() => postVersion(buyer, document)))

  expect(responses.map(({ body }) => body.version).sort()).toEqual([2, 3, 4])
})

it('leaves a document Verified when its new file is refused', async () => {
  const { buyer, adviser, settlement } = await createTeam()
  const document = await uploadDocument(buyer, settlement)
  await postReview(adviser, document).expect(201)

  await postVersion(buyer, document, {}, HEIC_CONTENT).expect(415)

  expect(await getDocument(buyer, document)).toMatchObject({ version: 1, status: 'Verified' })
})
