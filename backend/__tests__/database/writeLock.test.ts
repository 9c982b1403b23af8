import { deactivateMembership } from '../../src/models/memberships.js'
import { uploadDocument } from '../support/documents.js'
import { postTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'
import { runDuringWrite } from '../support/writeLock.js'

describe('a request that waits for the write lock is refused', () => {
  it('if its user is revoked meanwhile', async () => {
    const { lawyer, settlement } = await createTeam()

    const { body } = await runDuringWrite(settlement, postTask(lawyer, settlement), (transaction) =>
      deactivateMembership(transaction, settlement.id, lawyer.id),
    )

    expect(body.code).toBe('RECORD_UNAVAILABLE')
  })

  it('if its assignee is revoked meanwhile', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    const request = postTask(buyer, settlement, { assigneeId: lawyer.id })

    const { body } = await runDuringWrite(settlement, request, (transaction) =>
      deactivateMembership(transaction, settlement.id, lawyer.id),
    )

    expect(body.code).toBe('MEMBER_INACTIVE')
  })

  it('if the document that it downloads is hidden meanwhile', async () => {
    const { buyer, adviser, settlement } = await createTeam()
    const { id } = await uploadDocument(buyer, settlement)
    const request = adviser.get(`/documents/${id}/file`)

    const { body } = await runDuringWrite(settlement, request, (transaction) =>
      transaction.execute("UPDATE documents SET visible_roles = '{Buyer}' WHERE id = $1", [id]),
    )

    expect(body.code).toBe('RECORD_UNAVAILABLE')
  })
})
