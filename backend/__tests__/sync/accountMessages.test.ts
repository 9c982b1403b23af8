import { markRead } from '../support/feeds.js'
import { collectLiveMessages } from '../support/sockets.js'
import { createTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

it("tells the reader's devices which record's notifications were read", async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  const task = await createTask(lawyer, settlement, { assigneeId: buyer.id })

  const messages = await collectLiveMessages(buyer, () => markRead(buyer, { refId: task.id }))

  expect(messages).toEqual([{ type: 'NotificationsRead', refId: task.id }])
})

it('sends nothing when no notification was unread', async () => {
  const { buyer } = await createTeam()

  expect(await collectLiveMessages(buyer, () => markRead(buyer))).toEqual([])
})

it.each([
  ['Buyer', [{ type: 'AccountChanged' }]],
  ['Lawyer', []],
] as const)("sends the %s %j for the Buyer's changed setting", async (role, expectedMessages) => {
  const { buyer, members } = await createTeam()

  const messages = await collectLiveMessages(members[role], () =>
    buyer.patch('/me', { emailOptIn: false }).expect(200),
  )

  expect(messages).toEqual(expectedMessages)
})

it('tells the other members of a rename', async () => {
  const { buyer, lawyer, settlement } = await createTeam()

  const messages = await collectLiveMessages(lawyer, () =>
    buyer.patch('/me', { displayName: 'Erin Walsh' }).expect(200),
  )

  expect(messages).toMatchObject([{ refKind: 'Member', settlementId: settlement.id }])
})
