import { createAccount } from '../support/accounts.js'
import {
  getDocument,
  postReview,
  postVersion,
  UPDATE_REQUIRED,
  uploadDocument,
} from '../support/documents.js'
import { listUnreadNotifications } from '../support/feeds.js'
import { createSettlement } from '../support/settlements.js'
import { createTeam } from '../support/team.js'

it('verifies a document without a comment', async () => {
  const { buyer, adviser, settlement } = await createTeam()
  const document = await uploadDocument(buyer, settlement)

  await postReview(adviser, document, { status: 'Verified' }).expect(201)

  expect((await getDocument(buyer, document)).status).toBe('Verified')
})

it('keeps a review that the next reviewer had not seen', async () => {
  const { buyer, adviser, settlement } = await createTeam()
  const document = await uploadDocument(buyer, settlement)
  await postReview(adviser, document, UPDATE_REQUIRED).expect(201)
  const review = { status: 'Verified', expectedStatus: 'UnderReview' }

  await postReview(adviser, document, review).expect(409)

  expect((await getDocument(buyer, document)).status).toBe('RequiresUpdate')
})

it('accepts a repeated review whose expectedStatus it changed itself', async () => {
  const { buyer, adviser, settlement } = await createTeam()
  const document = await uploadDocument(buyer, settlement)
  const review = { status: 'Verified', expectedStatus: 'UnderReview' }
  await postReview(adviser, document, review).expect(201)

  const response = await postReview(adviser, document, review).expect(201)

  expect(response.body.reviews).toHaveLength(1)
})

it.each([undefined, null, '', ' \n '])(
  'refuses RequiresUpdate with comment %j',
  async (comment) => {
    const { buyer, adviser, settlement } = await createTeam()
    const document = await uploadDocument(buyer, settlement)

    const response = await postReview(adviser, document, { ...UPDATE_REQUIRED, comment }).expect(
      400,
    )

    expect(response.body.fieldErrors).toMatchObject([{ field: 'comment' }])
  },
)

it('sets RequiresUpdate with its comment', async () => {
  const { buyer, adviser, settlement } = await createTeam()
  const document = await uploadDocument(buyer, settlement)

  await postReview(adviser, document, UPDATE_REQUIRED).expect(201)

  expect(await getDocument(buyer, document)).toMatchObject({
    status: 'RequiresUpdate',
    reviewComment: UPDATE_REQUIRED.comment,
  })
})

it.each([
  ['Agent', 1],
  ['Buyer', 1],
  ['Lawyer', 0],
  ['Adviser', 0],
] as const)(
  'sends the %s %i notification of a review of the Agent’s upload',
  async (role, count) => {
    const { members, settlement } = await createTeam()
    const document = await uploadDocument(members.Agent, settlement, { type: 'Identity' })

    await postReview(members.Adviser, document).expect(201)

    const notifications = await listUnreadNotifications(members[role])
    expect(notifications.filter(({ type }) => type === 'DocumentVerified')).toHaveLength(count)
  },
)

it('keeps the status history across versions, newest first', async () => {
  const { buyer, adviser, settlement } = await createTeam()
  const document = await uploadDocument(buyer, settlement)

  await postReview(adviser, document, UPDATE_REQUIRED).expect(201)
  await postVersion(buyer, document).expect(201)
  await postReview(adviser, document, { version: 2 }).expect(201)

  expect((await getDocument(buyer, document)).reviews).toMatchObject([
    { version: 2, status: 'Verified', comment: null, reviewer: { id: adviser.id } },
    { version: 1, ...UPDATE_REQUIRED, reviewer: { id: adviser.id } },
  ])
})

it('refuses a review of version 1 once version 2 has arrived, which stays Under Review', async () => {
  const { buyer, adviser, settlement } = await createTeam()
  const document = await uploadDocument(buyer, settlement)
  await postVersion(buyer, document).expect(201)

  const response = await postReview(adviser, document, { version: 1 }).expect(409)

  expect(response.body.code).toBe('DOCUMENT_VERSION_OUTDATED')
  expect(await getDocument(buyer, document)).toMatchObject({ version: 2, status: 'UnderReview' })
})

it('stores one review for a request that is sent twice', async () => {
  const { buyer, adviser, settlement } = await createTeam()
  const document = await uploadDocument(buyer, settlement)
  await postReview(adviser, document, UPDATE_REQUIRED).expect(201)

  const response = await postReview(adviser, document, UPDATE_REQUIRED).expect(201)

  expect(response.body.reviews).toHaveLength(1)
})

it.each([
  ['Adviser', 201],
  ['Lawyer', 201],
  ['Agent', 403],
  ['Buyer', 403],
] as const)('answers the %s’s review of a shared Other document with %i', async (role, status) => {
  const { buyer, members, settlement } = await createTeam()
  const fields = { type: 'Other', visibleRoles: 'Adviser,Lawyer,Agent' }
  const document = await uploadDocument(buyer, settlement, fields)

  await postReview(members[role], document).expect(status)
})

it('does not let the owner stand in for a missing verifier', async () => {
  const owner = await createAccount()
  const document = await uploadDocument(owner, await createSettlement(owner))

  await postReview(owner, document).expect(403)

  expect(document).toMatchObject({ verifierIds: [], permissions: { canReview: false } })
})
