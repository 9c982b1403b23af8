import { dispatchAlertsAtHour, listAlertThresholds } from '../support/alerts.js'
import { addChecklist, buildItem, buildRequestItem } from '../support/checklists.js'
import { listItems } from '../support/lists.js'
import { addMember, leaveSettlement, transferOwnership } from '../support/members.js'
import { createTask, getTask, updateTask } from '../support/tasks.js'
import { createSingleMemberSettlement, listTasks } from './fixtures.js'

it('leaves an item for a vacant role with whoever added it', async () => {
  const { owner, settlement } = await createSingleMemberSettlement()

  await addChecklist(owner, settlement, [buildRequestItem()])

  expect(await listTasks(owner, settlement)).toMatchObject([
    { assigneeId: owner.id, vacantRole: 'Buyer' },
  ])
})

it("marks the task in its holder's deadlines", async () => {
  const { owner, settlement } = await createSingleMemberSettlement()

  await createTask(owner, settlement, { vacantRole: 'Buyer' })

  expect((await listItems(owner, '/me/deadlines', {}))[0]).toMatchObject({ vacantRole: 'Buyer' })
})

it('alerts the member who holds the task', async () => {
  const { owner, settlement } = await createSingleMemberSettlement()
  const task = await createTask(owner, settlement, { vacantRole: 'Buyer' })

  await dispatchAlertsAtHour(25)

  expect(await listAlertThresholds(owner, task)).toEqual(['Due48h'])
})

it('gives a task to the member who has filled its role since the form opened', async () => {
  const { owner, settlement } = await createSingleMemberSettlement()
  const buyer = await addMember(owner, settlement, 'Buyer')

  const task = await createTask(owner, settlement, { vacantRole: 'Buyer' })

  expect(task).toMatchObject({ assigneeId: buyer.id, vacantRole: null })
})

describe('when a member joins', () => {
  it.each([
    ['a task', buildItem({ role: 'Adviser' })],
    ['a private task', buildItem({ role: 'Adviser', isPrivate: true })],
    ['a document request', buildRequestItem({ role: 'Adviser' })],
  ])('passes %s to the first one in its role', async (_description, item) => {
    const { owner, settlement } = await createSingleMemberSettlement()
    await addChecklist(owner, settlement, [item])

    await addMember(owner, settlement, 'Agent')
    const adviser = await addMember(owner, settlement, 'Adviser')
    await addMember(owner, settlement, 'Adviser')

    expect(await listTasks(adviser, settlement)).toMatchObject([
      { assigneeId: adviser.id, vacantRole: null, seenAt: null },
    ])
    expect(await listItems(adviser, '/me/deadlines', {})).toMatchObject([
      { title: item.title },
      { kind: 'Settlement' },
    ])
  })

  it('leaves a done task with its holder', async () => {
    const { owner, settlement } = await createSingleMemberSettlement()
    const task = await createTask(owner, settlement, { vacantRole: 'Buyer' })
    await updateTask(owner, task, { done: true })

    await addMember(owner, settlement, 'Buyer')

    expect(await getTask(owner, task)).toMatchObject({ assigneeId: owner.id, vacantRole: null })
  })

  it("lets the holder's colleague take over a private task that was done at that time", async () => {
    const { owner, settlement } = await createSingleMemberSettlement()
    const task = await createTask(owner, settlement, { vacantRole: 'Agent', isPrivate: true })
    await updateTask(owner, task, { done: true })
    await addMember(owner, settlement, 'Agent')
    const colleague = await addMember(owner, settlement, 'Lawyer')
    await updateTask(owner, task, { done: false })

    await colleague.post(`/settlements/${settlement.id}/members/${owner.id}/take-over`).expect(204)

    expect(await getTask(colleague, task)).toMatchObject({
      assigneeId: colleague.id,
      visibleRoles: ['Buyer', 'Lawyer'],
    })
  })

  it('leaves a task that was reassigned by hand', async () => {
    const { owner, settlement } = await createSingleMemberSettlement()
    const agent = await addMember(owner, settlement, 'Agent')
    const task = await createTask(owner, settlement, { vacantRole: 'Buyer' })
    await updateTask(owner, task, { assigneeId: agent.id })

    await addMember(owner, settlement, 'Buyer')

    expect(await getTask(owner, task)).toMatchObject({ assigneeId: agent.id })
  })

  it('passes a task that was edited meanwhile', async () => {
    const { owner, settlement } = await createSingleMemberSettlement()
    const task = await createTask(owner, settlement, { vacantRole: 'Buyer' })
    await updateTask(owner, task, { title: 'Insure the home', assigneeId: owner.id })

    const buyer = await addMember(owner, settlement, 'Buyer')

    expect(await getTask(owner, task)).toMatchObject({ assigneeId: buyer.id })
  })
})

describe('when the holder leaves first', () => {
  const privateItems = [
    buildItem({ role: 'Adviser', isPrivate: true }),
    buildRequestItem({ role: 'Adviser' }),
  ]

  it('keeps private items for the role with a member who can see them', async () => {
    const { owner: agent, settlement } = await createSingleMemberSettlement('Agent')
    await addMember(agent, settlement, 'Buyer')
    const lawyer = await addMember(agent, settlement, 'Lawyer')
    await addChecklist(lawyer, settlement, privateItems)

    await leaveSettlement(lawyer, settlement).expect(204)
    const adviser = await addMember(agent, settlement, 'Adviser')

    expect(await listTasks(adviser, settlement)).toMatchObject([
      { assigneeId: adviser.id },
      { assigneeId: adviser.id },
    ])
    expect(await listTasks(agent, settlement)).toEqual([])
  })

  it('keeps a shared item, and deletes those that no member can see', async () => {
    const { owner: lawyer, settlement } = await createSingleMemberSettlement()
    const agent = await addMember(lawyer, settlement, 'Agent')
    await addChecklist(lawyer, settlement, [
      ...privateItems,
      buildItem({ title: 'Shared', role: 'Adviser' }),
    ])
    await transferOwnership(lawyer, settlement, agent).expect(200)

    await leaveSettlement(lawyer, settlement).expect(204)
    const adviser = await addMember(agent, settlement, 'Adviser')

    expect(await listTasks(adviser, settlement)).toMatchObject([
      { title: 'Shared', assigneeId: adviser.id },
    ])
  })
})
