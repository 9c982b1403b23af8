import { randomUUID } from 'node:crypto'

import { createAccount } from '../support/accounts.js'
import { dispatchAlertsAtHour } from '../support/alerts.js'
import { getTimeInHours } from '../support/clock.js'
import { createInvite, redeemInvite } from '../support/members.js'
import { cancelSettlement } from '../support/settlements.js'
import { collectLiveMessages } from '../support/sockets.js'
import { completeStages, getStage } from '../support/stages.js'
import { createTask, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

const createChangeMessage = (
  settlement: { id: string },
  refKind: string,
  record: { id: string },
) => ({
  type: 'RecordChanged',
  settlementId: settlement.id,
  refKind,
  refId: record.id,
})

it.each(['Buyer', 'Lawyer'] as const)(
  "sends the %s only the ids of the Lawyer's new task",
  async (role) => {
    const { members, lawyer, settlement } = await createTeam()
    const task = { id: randomUUID() }

    const messages = await collectLiveMessages(members[role], () =>
      createTask(lawyer, settlement, task),
    )

    expect(messages).toEqual([createChangeMessage(settlement, 'Task', task)])
  },
)

it('announces an alert', async () => {
  const { buyer, settlement } = await createTeam()
  const task = await createTask(buyer, settlement, { dueAt: getTimeInHours(47) })

  const messages = await collectLiveMessages(buyer, () => dispatchAlertsAtHour(0))

  expect(messages).toEqual([createChangeMessage(settlement, 'Task', task)])
})

it('announces a stage change', async () => {
  const { buyer, agent, settlement } = await createTeam()

  const messages = await collectLiveMessages(agent, () => completeStages(buyer, settlement, 1))

  expect(messages).toEqual([
    createChangeMessage(settlement, 'Stage', getStage(settlement, 'PreApproval')),
  ])
})

it('announces a cancellation', async () => {
  const { buyer, agent, settlement } = await createTeam()

  const messages = await collectLiveMessages(agent, () => cancelSettlement(buyer, settlement))

  expect(messages).toEqual([createChangeMessage(settlement, 'Settlement', settlement)])
})

it('reaches a socket that connected before its user joined', async () => {
  const { owner, settlement } = await createTeam()
  const invite = await createInvite(owner, settlement, 'Lawyer')
  const invitee = await createAccount()

  const messages = await collectLiveMessages(invitee, () => redeemInvite(invitee, invite))

  expect(messages).toEqual([createChangeMessage(settlement, 'Member', settlement)])
})

it('sends one message for an edit of several fields', async () => {
  const { buyer, settlement } = await createTeam()
  const task = await createTask(buyer, settlement)

  const messages = await collectLiveMessages(buyer, () =>
    updateTask(buyer, task, { title: 'Compare insurers', done: true }),
  )

  expect(messages).toHaveLength(1)
})

it('sends nothing to a non-member', async () => {
  const { buyer, settlement } = await createTeam()

  const messages = await collectLiveMessages(await createAccount(), () =>
    createTask(buyer, settlement),
  )

  expect(messages).toEqual([])
})

it('sends nothing for a write that rolls back after its first event', async () => {
  const { buyer, settlement } = await createTeam()
  const movableTask = await createTask(buyer, settlement)
  const unmovableTask = await createTask(buyer, settlement, { dueAt: '2099-12-30T12:00:00Z' })
  const move = {
    targetDate: '2027-10-07',
    reason: 'Lender delay',
    deadlineIds: [movableTask.id, unmovableTask.id],
  }

  const messages = await collectLiveMessages(buyer, () =>
    buyer.post(`/settlements/${settlement.id}/reschedule`, move).expect(400),
  )

  expect(messages).toEqual([])
})
