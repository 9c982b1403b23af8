import { getTimeInHours, setClock } from '../support/clock.js'
import { getIds, listItems, listPagedIds } from '../support/lists.js'
import { revokeMember } from '../support/members.js'
import { cancelSettlement, createSettlement } from '../support/settlements.js'
import { patchStage } from '../support/stages.js'
import { createTask, requestDocument, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

describe('GET /me/deadlines', () => {
  it('lists tasks, stages and settlement dates across settlements by due time', async () => {
    const { lawyer, agent, settlement } = await createTeam()
    const otherSettlement = await createSettlement(lawyer, {
      address: '3 Mill Lane',
      targetDate: '2027-03-01',
    })
    await patchStage(agent, settlement, 'TitleSearch', { dueDate: '2027-02-01' }).expect(200)
    await createTask(lawyer, otherSettlement, { title: 'Order searches' })

    expect(await listItems(lawyer, '/me/deadlines')).toMatchObject([
      { kind: 'Task', title: 'Order searches', settlementAddress: '3 Mill Lane', dueDate: null },
      { kind: 'Stage', title: 'Title search', stageOrder: 5, dueDate: '2027-02-01' },
      { kind: 'Settlement', title: 'Settlement date', dueAt: '2027-03-01T17:00:00.000Z' },
      { kind: 'Settlement', title: 'Settlement date', dueAt: '2027-09-30T16:00:00.000Z' },
    ])
  })

  it('omits the tasks and stages of other members', async () => {
    const { buyer, lawyer, agent, settlement } = await createTeam()
    await patchStage(agent, settlement, 'TitleSearch', { dueDate: '2027-02-01' }).expect(200)
    await createTask(buyer, settlement, { assigneeId: lawyer.id })

    expect(await listPagedIds(buyer, '/me/deadlines')).toEqual([settlement.id])
  })

  it('omits a done task', async () => {
    const { buyer, settlement } = await createTeam()
    await updateTask(buyer, await createTask(buyer, settlement), { done: true })

    expect(await listPagedIds(buyer, '/me/deadlines')).toEqual([settlement.id])
  })

  it('omits a Cancelled settlement', async () => {
    const { buyer, settlement } = await createTeam()
    await createTask(buyer, settlement)
    await cancelSettlement(buyer, settlement)

    expect(await listItems(buyer, '/me/deadlines')).toEqual([])
  })

  it('is empty for a revoked member', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    await createTask(lawyer, settlement)
    await revokeMember(buyer, settlement, lawyer)

    expect(await listItems(lawyer, '/me/deadlines')).toEqual([])
  })

  it('lists as Waiting only the open tasks that the caller created for others', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    const openTask = await createTask(lawyer, settlement, { assigneeId: buyer.id })
    const doneTask = await createTask(lawyer, settlement, { assigneeId: buyer.id })
    await updateTask(buyer, doneTask, { done: true })
    await createTask(lawyer, settlement)

    expect(await listItems(lawyer, '/me/deadlines', { involvement: 'Waiting' })).toMatchObject([
      { id: openTask.id, assignee: { displayName: 'Erin Byrne' } },
    ])
  })

  it('lists as Waiting for the owner every task of others that they can see', async () => {
    const { owner, buyer, lawyer, settlement } = await createTeam('Agent')
    const task = await createTask(lawyer, settlement)
    await requestDocument(lawyer, settlement, buyer)

    expect(await listItems(owner, '/me/deadlines', { involvement: 'Waiting' })).toMatchObject([
      { id: task.id },
    ])
  })

  it('lists as Waiting a stage whose overdue alert the caller gets as the owner', async () => {
    const { buyer, agent, settlement } = await createTeam()
    await patchStage(agent, settlement, 'TitleSearch', { dueDate: '2027-02-01' }).expect(200)

    expect(await listItems(buyer, '/me/deadlines', { involvement: 'Waiting' })).toMatchObject([
      { kind: 'Stage', title: 'Title search' },
    ])
  })

  it('pages through deadlines with one due time, each once', async () => {
    const { buyer, settlement } = await createTeam()
    const tasks = await Promise.all(Array.from({ length: 5 }, () => createTask(buyer, settlement)))

    expect(await listPagedIds(buyer, '/me/deadlines')).toEqual([
      ...getIds(tasks).sort(),
      settlement.id,
    ])
  })
})

describe('GET /me/deadline-counts', () => {
  it('counts a deadline within 48 hours as due soon', async () => {
    const { buyer, settlement } = await createTeam()
    for (const hourCount of [-1, 1, 47, 48, 49]) {
      await createTask(buyer, settlement, { dueAt: getTimeInHours(hourCount) })
    }

    const { body } = await buyer.get('/me/deadline-counts').expect(200)

    expect(body).toEqual({ overdue: 1, dueSoon: 3, later: 2 })
  })

  it('counts a Monday deadline as due soon on Friday, and a Tuesday one as later', async () => {
    const { buyer, settlement } = await createTeam('Buyer', { targetDate: '2027-01-12' })
    await createTask(buyer, settlement, { dueAt: '2027-01-11T17:00:00Z' })

    const { body } = await buyer.get('/me/deadline-counts').expect(200)

    expect(body).toEqual({ overdue: 0, dueSoon: 1, later: 1 })
  })

  it('counts Waiting tasks at the current time', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    await createTask(lawyer, settlement, { assigneeId: buyer.id, dueAt: getTimeInHours(72) })
    setClock(getTimeInHours(73))

    const { body } = await lawyer.get('/me/deadline-counts?involvement=Waiting').expect(200)

    expect(body).toEqual({ overdue: 1, dueSoon: 0, later: 0 })
  })
})
