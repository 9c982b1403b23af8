import { getTimeInHours } from '../support/clock.js'
import { exportData } from '../support/dataExport.js'
import { postReview, postVersion, UPDATE_REQUIRED, uploadDocument } from '../support/documents.js'
import { revokeMember, transferOwnership } from '../support/members.js'
import { openQuery } from '../support/propertyQueries.js'
import { patchStage } from '../support/stages.js'
import { createTask } from '../support/tasks.js'
import { createTeam, type Team } from '../support/team.js'

// The Lawyer creates the settlement. Their texts contain "Own", and the Buyer's contain "Foreign".

const createLawyerTeam = () => createTeam('Lawyer', { address: '1 Own Road', price: 100 })

const exportAfterRevocation = async ({ buyer, lawyer, settlement }: Team) => {
  await transferOwnership(lawyer, settlement, buyer).expect(200)
  await revokeMember(buyer, settlement, lawyer)
  return exportData(lawyer)
}

it('holds what the user wrote in a former settlement', async () => {
  const team = await createLawyerTeam()
  const { lawyer, settlement } = team
  await createTask(lawyer, settlement, { title: 'Own task' })
  await patchStage(lawyer, settlement, 'TitleSearch', { note: 'Own note' }).expect(200)
  const fields = { type: 'Contract', title: 'Own contract', fileName: 'Own.pdf' }
  const document = await uploadDocument(lawyer, settlement, fields)
  await postReview(lawyer, document, { comment: 'Own comment' }).expect(201)
  await openQuery(lawyer, settlement, { title: 'Own query', body: 'Own message' })

  expect(await exportAfterRevocation(team)).toMatchObject({
    memberships: [{ settlementId: settlement.id, address: null, active: false }],
    settlements: [{ address: '1 Own Road', price: 100, targetDate: settlement.targetDate }],
    documentVersions: [{ fileName: 'Own.pdf' }],
    reviews: [{ comment: 'Own comment' }],
    queries: [{ title: 'Own query' }],
    messages: [{ body: 'Own message' }],
    formerSettlementTexts: [
      { type: 'TaskCreated', title: 'Own task' },
      { type: 'StageNoteEdited', note: 'Own note' },
      { type: 'DocumentUploaded', title: 'Own contract' },
      { type: 'DocumentVerified', note: 'Own comment' },
      { type: 'QueryOpened', title: 'Own query' },
    ],
  })
})

it('holds no text of others from the records that the user acted on', async () => {
  const team = await createLawyerTeam()
  const { buyer, lawyer, settlement } = team
  await buyer.patch('/me', { displayName: 'Foreign Buyer' }).expect(200)
  const task = await createTask(buyer, settlement, { title: 'Foreign', assigneeId: lawyer.id })
  const fields = { type: 'Contract', title: 'Foreign', fileName: 'Foreign.pdf' }
  const document = await uploadDocument(buyer, settlement, fields)
  const query = await openQuery(buyer, settlement, { title: 'Foreign', body: 'Foreign' })

  await lawyer.patch(`/tasks/${task.id}`, { done: true, dueAt: getTimeInHours(9) }).expect(200)
  await postReview(lawyer, document, UPDATE_REQUIRED).expect(201)
  await lawyer.post(`/queries/${query.id}/messages`, { body: 'Own reply' }).expect(201)

  const exportText = JSON.stringify(await exportAfterRevocation(team))
  expect(exportText).toContain('Own reply')
  expect(exportText).not.toContain('Foreign')
})

it('holds nothing that others later wrote over the user’s records', async () => {
  const team = await createLawyerTeam()
  const { buyer, lawyer, settlement } = team
  const task = await createTask(lawyer, settlement, { title: 'Own task' })
  const document = await uploadDocument(lawyer, settlement, { type: 'Contract' })
  await exportAfterRevocation(team)

  await buyer.patch(`/settlements/${settlement.id}`, { address: '2 Foreign Road' }).expect(200)
  const move = { targetDate: '2027-10-29', reason: 'Foreign reason', deadlineIds: [] }
  await buyer.post(`/settlements/${settlement.id}/reschedule`, move).expect(200)
  await buyer.patch(`/tasks/${task.id}`, { title: 'Foreign' }).expect(200)
  await postVersion(buyer, document, { fileName: 'Foreign.pdf' }).expect(201)

  const exportText = JSON.stringify(await exportData(lawyer))
  expect(exportText).toContain('Own task')
  expect(exportText).not.toMatch(/Foreign|2027-10-29/)
})

it('holds the location of an inspection unless another member edited it', async () => {
  const { buyer, agent, settlement } = await createTeam()
  const fields = { kind: 'Inspection', location: 'Own gate' }
  await createTask(agent, settlement, { ...fields, title: 'Survey' })
  const editedTask = await createTask(agent, settlement, { ...fields, title: 'Valuation' })
  await revokeMember(buyer, settlement, agent)

  await buyer.patch(`/tasks/${editedTask.id}`, { location: 'Foreign gate' }).expect(200)

  expect((await exportData(agent)).formerSettlementTexts).toMatchObject([
    { title: 'Survey', location: 'Own gate' },
    { title: 'Valuation', location: null },
  ])
})
