import { PASSWORD } from '../support/accounts.js'
import { exportData } from '../support/dataExport.js'
import { listItems } from '../support/lists.js'
import { revokeMember } from '../support/members.js'
import { readListResponses } from '../support/memberView.js'
import { createTask, getTask } from '../support/tasks.js'
import {
  createBuyerTask,
  EXTENSION_REQUEST,
  postComment,
  postExtensionRequest,
} from '../support/taskUpdates.js'

const createDiscussedTask = async () => {
  const team = await createBuyerTask()
  await postComment(team.buyer, team.task, { body: 'Who can witness?' }).expect(201)
  await postComment(team.lawyer, team.task, { body: 'Any adult' }).expect(201)
  await postExtensionRequest(team.buyer, team.task).expect(200)
  return team
}

it.each([
  { membership: 'current', isRevoked: false },
  { membership: 'former', isRevoked: true },
])("exports a $membership member's own comments and extension requests", async ({ isRevoked }) => {
  const { buyer, owner, settlement, task } = await createDiscussedTask()
  if (isRevoked) await revokeMember(owner, settlement, buyer)

  const data = await exportData(buyer)

  expect(data).toMatchObject({
    taskComments: [{ taskId: task.id, body: 'Who can witness?' }],
    extensionRequests: [{ taskId: task.id, ...EXTENSION_REQUEST }],
  })
  expect(data.formerSettlementTexts).toEqual([])
})

it('exports the instructions that a former member wrote', async () => {
  const { adviser, owner, settlement } = await createBuyerTask()
  await createTask(adviser, settlement, { description: 'Use the lender’s form' })
  await revokeMember(owner, settlement, adviser)

  expect((await exportData(adviser)).formerSettlementTexts).toMatchObject([
    { description: 'Use the lender’s form' },
  ])
})

it("keeps a deleted account's comments without its name, and closes its request", async () => {
  const { buyer, lawyer, settlement, task } = await createDiscussedTask()

  await buyer.delete('/me', { password: PASSWORD }).expect(204)

  expect(await listItems(lawyer, `/tasks/${task.id}/comments`)).toMatchObject([
    { body: 'Any adult' },
    { body: 'Who can witness?', author: { displayName: 'Former member' } },
  ])
  expect((await getTask(lawyer, task)).extensionRequest).toBeNull()
  expect(JSON.stringify(await readListResponses(lawyer, settlement))).not.toContain('Erin')
})
