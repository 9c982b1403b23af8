import { parseDigestLines, sendDigestsAtMinutes } from '../support/digests.js'
import { postReview, uploadDocument } from '../support/documents.js'
import { collectNotificationKinds, listUnreadNotifications } from '../support/feeds.js'
import { createFulfilledRequest } from '../support/fulfilledRequest.js'
import { listMail } from '../support/mailbox.js'
import { createTeam } from '../support/team.js'

it('tells the Buyer who uploaded a document, without asking for a review', async () => {
  const { buyer, lawyer, settlement } = await createTeam()

  await uploadDocument(lawyer, settlement, { type: 'Contract' })

  expect(await listUnreadNotifications(buyer)).toMatchObject([
    { summary: 'Priya uploaded a document' },
  ])
})

it('tells a requester who was left out that the document was not shared', async () => {
  const { lawyer } = await createFulfilledRequest('Lawyer')

  expect(await listUnreadNotifications(lawyer)).toMatchObject([
    { summary: 'Erin uploaded a document, but did not share it with you' },
  ])
})

it('emails a requester who was left out that the document was not shared', async () => {
  const { lawyer } = await createFulfilledRequest('Lawyer')

  await sendDigestsAtMinutes([0, 2])

  expect(listMail(lawyer).flatMap(parseDigestLines)).toMatchObject([
    { headline: 'A document you asked for was uploaded, but not shared with you' },
  ])
})

it('tells a role, and the Buyer, that a personal document is newly shared with it', async () => {
  const team = await createTeam()
  const { id } = await uploadDocument(team.adviser, team.settlement)

  const kindsByRole = await collectNotificationKinds(team, () =>
    team.adviser.patch(`/documents/${id}`, { addedRoles: ['Lawyer'] }).expect(200),
  )

  expect(kindsByRole).toEqual({ Buyer: ['Approval'], Lawyer: ['Approval'] })
})

it('asks the verifier of a corrected type for a review', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  const { id } = await uploadDocument(buyer, settlement, { type: 'Identity' })

  await buyer.patch(`/documents/${id}`, { type: 'Contract' }).expect(200)

  expect(await listUnreadNotifications(lawyer)).toMatchObject([{ summary: 'Contract to review' }])
})

describe('deleting a document', () => {
  it('tells its verifier after a review', async () => {
    const team = await createTeam()
    const document = await uploadDocument(team.buyer, team.settlement, { type: 'Identity' })
    await postReview(team.adviser, document).expect(201)

    const kindsByRole = await collectNotificationKinds(team, () =>
      team.buyer.delete(`/documents/${document.id}`).expect(204),
    )

    expect(kindsByRole).toEqual({ Adviser: ['Approval'] })
  })

  it('tells nobody before a review', async () => {
    const team = await createTeam()
    const { id } = await uploadDocument(team.buyer, team.settlement)

    const kindsByRole = await collectNotificationKinds(team, () =>
      team.buyer.delete(`/documents/${id}`).expect(204),
    )

    expect(kindsByRole).toEqual({})
  })
})
