import { randomUUID } from 'node:crypto'

import { dispatchAlertsAtHour } from '../support/alerts.js'
import { getTimeInHours } from '../support/clock.js'
import {
  downloadFile,
  postReview,
  postVersion,
  UPDATE_REQUIRED,
  uploadDocument,
} from '../support/documents.js'
import { listEvents } from '../support/feeds.js'
import { readListResponses } from '../support/memberView.js'
import { collectLiveMessages } from '../support/sockets.js'
import { createTask, requestDocument } from '../support/tasks.js'
import { createTeam, type Team } from '../support/team.js'

/** Takes a DepositProof from its request to its deletion, and calls `onStep` after each step. */
const runLifecycle = async ({ buyer, adviser, settlement }: Team, onStep = async () => {}) => {
  const request = await requestDocument(adviser, settlement, buyer, { dueAt: getTimeInHours(47) })
  await dispatchAlertsAtHour(0)
  await onStep()
  const document = await uploadDocument(buyer, settlement, { requestId: request.id })
  await onStep()
  await postReview(adviser, document, UPDATE_REQUIRED).expect(201)
  await onStep()
  await postVersion(buyer, document).expect(201)
  await onStep()
  await downloadFile(adviser, document)
  await onStep()
  await buyer.delete(`/documents/${document.id}`).expect(204)
  await onStep()
}

describe('a DepositProof in a settlement that the Agent owns', () => {
  it('changes none of the Agent’s responses, from request to deletion', async () => {
    const team = await createTeam('Agent')
    const initialResponses = await readListResponses(team.agent, team.settlement)

    await runLifecycle(team, async () => {
      expect(await readListResponses(team.agent, team.settlement)).toEqual(initialResponses)
    })
  })

  it('sends the Agent no live message', async () => {
    const team = await createTeam('Agent')

    const messages = await collectLiveMessages(team.agent, () => runLifecycle(team))

    expect(messages).toEqual([])
  })

  it.each([
    ['get', '', undefined],
    ['get', '/file', undefined],
    ['patch', '', { title: 'Changed' }],
    ['delete', '', undefined],
    ['post', '/versions', undefined],
    ['post', '/reviews', { version: 1, status: 'Verified' }],
  ] as const)('answers %s /documents/{id}%s as for a missing id', async (method, suffix, body) => {
    const { buyer, agent, settlement } = await createTeam('Agent')
    const { id } = await uploadDocument(buyer, settlement)

    const missingResponse = await agent[method](`/documents/${randomUUID()}${suffix}`, body)

    await agent[method](`/documents/${id}${suffix}`, body).expect(403, missingResponse.body)
  })

  it.each([
    ['get', undefined],
    ['patch', { done: true }],
    ['delete', undefined],
  ] as const)('answers %s on its request as for a missing id', async (method, body) => {
    const { buyer, adviser, agent, settlement } = await createTeam('Agent')
    const { id } = await requestDocument(adviser, settlement, buyer)

    const missingResponse = await agent[method](`/tasks/${randomUUID()}`, body)

    await agent[method](`/tasks/${id}`, body).expect(403, missingResponse.body)
  })
})

it('shows no event of a hidden document through a task with the same id', async () => {
  const { buyer, agent, settlement } = await createTeam()
  const { id } = await uploadDocument(buyer, settlement)

  await createTask(agent, settlement, { id })

  expect(await listEvents(agent, settlement, { refId: id })).toMatchObject([{ kind: 'Task' }])
})
