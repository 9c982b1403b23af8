import { uploadDocument } from './documents.js'
import { requestDocument } from './tasks.js'
import { createTeam } from './team.js'

/** The Buyer has uploaded a DepositProof for a request that was due in 72 hours. */
export const createFulfilledRequest = async (
  requesterRole: 'Adviser' | 'Lawyer' | 'Agent' = 'Adviser',
) => {
  const team = await createTeam()
  const request = await requestDocument(team.members[requesterRole], team.settlement, team.buyer)
  const document = await uploadDocument(team.buyer, team.settlement, { requestId: request.id })
  return { ...team, request, document }
}
