import {
  ALL_THRESHOLDS,
  dispatchAlertsAtHour,
  dispatchAlertsAtHours,
  listAlertThresholds,
} from '../support/alerts.js'
import { getTimeInHours, setClock } from '../support/clock.js'
import { postReview, postVersion, UPDATE_REQUIRED, uploadDocument } from '../support/documents.js'
import { listUnreadNotifications } from '../support/feeds.js'
import { createFulfilledRequest } from '../support/fulfilledRequest.js'
import { revokeMember } from '../support/members.js'
import { completeStages } from '../support/stages.js'
import { getTask, requestDocument } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

describe('RequiresUpdate', () => {
  it('reopens the request with the reviewer’s due date', async () => {
    const { buyer, adviser, request, document } = await createFulfilledRequest()
    const dueAt = getTimeInHours(200).toISOString()

    await postReview(adviser, document, { ...UPDATE_REQUIRED, dueAt }).expect(201)

    expect(await getTask(buyer, request)).toMatchObject({ done: false, dueAt })
  })

  it('reopens the request 3 days ahead when the reviewer gives no date', async () => {
    const { buyer, adviser, request, document } = await createFulfilledRequest()
    setClock(new Date('2027-01-18T12:00:00Z'))

    await postReview(adviser, document, UPDATE_REQUIRED).expect(201)

    expect((await getTask(buyer, request)).dueAt).toContain('2027-01-21T12:00')
  })

  it('notifies the assignee of the review and the reopening, and not of a move', async () => {
    const { buyer, adviser, document } = await createFulfilledRequest()

    await postReview(adviser, document, { ...UPDATE_REQUIRED, dueAt: getTimeInHours(200) })

    expect(await listUnreadNotifications(buyer)).toMatchObject([
      { type: 'DocumentUpdateRequired' },
      { type: 'TaskReopened' },
    ])
  })

  it('starts the request’s alerts again', async () => {
    const { buyer, adviser, request, document } = await createFulfilledRequest()
    await postReview(adviser, document, { ...UPDATE_REQUIRED, dueAt: getTimeInHours(200) })

    await dispatchAlertsAtHour(152)

    expect(await listAlertThresholds(buyer, request)).toEqual(['Due48h'])
  })

  it('moves an open request to the due date of a second review', async () => {
    const { buyer, adviser, request, document } = await createFulfilledRequest()
    await postReview(adviser, document, UPDATE_REQUIRED).expect(201)
    const dueAt = getTimeInHours(200).toISOString()
    const review = { status: 'RequiresUpdate', comment: 'Page 3 is missing too', dueAt }

    await postReview(adviser, document, review).expect(201)

    expect(await getTask(buyer, request)).toMatchObject({ done: false, dueAt })
  })

  it('reopens a request that the reviewer cannot see', async () => {
    const { buyer, adviser, request, document } = await createFulfilledRequest('Lawyer')
    await buyer.patch(`/documents/${document.id}`, { addedRoles: ['Lawyer'] }).expect(200)

    await postReview(adviser, document, UPDATE_REQUIRED).expect(201)

    expect((await getTask(buyer, request)).done).toBe(false)
  })

  it('lets the next version complete the request again', async () => {
    const { buyer, adviser, request, document } = await createFulfilledRequest()
    await postReview(adviser, document, UPDATE_REQUIRED).expect(201)

    await postVersion(buyer, document).expect(201)

    expect((await getTask(buyer, request)).done).toBe(true)
  })

  it('does not reopen a request whose assignee has departed', async () => {
    const { buyer, adviser, lawyer, settlement } = await createTeam()
    const request = await requestDocument(adviser, settlement, lawyer)
    const document = await uploadDocument(lawyer, settlement, { requestId: request.id })
    await revokeMember(buyer, settlement, lawyer)

    await postReview(adviser, document, UPDATE_REQUIRED).expect(201)

    expect((await getTask(buyer, request)).done).toBe(true)
  })
})

describe('Verified', () => {
  it('completes the request that RequiresUpdate reopened for the same version', async () => {
    const { buyer, adviser, request, document } = await createFulfilledRequest()
    await postReview(adviser, document, UPDATE_REQUIRED).expect(201)

    await postReview(adviser, document, { status: 'Verified' }).expect(201)

    expect((await getTask(buyer, request)).done).toBe(true)
  })

  it('leaves a request open that its requester reopened', async () => {
    const { buyer, adviser, lawyer, request, document } = await createFulfilledRequest('Lawyer')
    await lawyer.patch(`/tasks/${request.id}`, { done: false }).expect(200)

    await postReview(adviser, document, { status: 'Verified' }).expect(201)

    expect((await getTask(buyer, request)).done).toBe(false)
  })
})

describe('deleting the document', () => {
  it('before its review resumes the request’s alerts', async () => {
    const { buyer, request, document } = await createFulfilledRequest()

    await buyer.delete(`/documents/${document.id}`).expect(204)
    await dispatchAlertsAtHours(24, 48, 72)

    expect(await listAlertThresholds(buyer, request)).toEqual(ALL_THRESHOLDS)
  })

  it('once it is Verified leaves the request done', async () => {
    const { buyer, adviser, request, document } = await createFulfilledRequest()
    await postReview(adviser, document).expect(201)

    await buyer.delete(`/documents/${document.id}`).expect(204)

    expect((await getTask(buyer, request)).done).toBe(true)
  })

  it('once the purchase is Settled leaves the request done', async () => {
    const { buyer, settlement, request, document } = await createFulfilledRequest()
    await completeStages(buyer, settlement, 9)

    await buyer.delete(`/documents/${document.id}`).expect(204)

    expect((await getTask(buyer, request)).done).toBe(true)
  })
})
