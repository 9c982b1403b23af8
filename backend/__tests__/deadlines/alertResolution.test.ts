import type { Account } from '../support/accounts.js'
import { DATE_DUE_AT_HOUR_80, dispatchAlertsAtHour, listAlerts } from '../support/alerts.js'
import { getTimeInHours } from '../support/clock.js'
import { transferOwnership } from '../support/members.js'
import { cancelSettlement, reactivateSettlement } from '../support/settlements.js'
import { completeStages, patchStage } from '../support/stages.js'
import { createTask, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

const listResolutions = async (member: Account) =>
  (await listAlerts(member)).map(({ resolution }) => resolution)

describe('a task alert', () => {
  const createAlertedTask = async () => {
    const team = await createTeam()
    const task = await createTask(team.buyer, team.settlement, { assigneeId: team.adviser.id })
    await dispatchAlertsAtHour(24)
    return { ...team, task }
  }

  it.each([
    [null, { title: 'Compare insurers' }],
    ['Done', { done: true }],
    ['Moved', { dueAt: getTimeInHours(200) }],
  ])('has the resolution %s after %j', async (expected, changes) => {
    const { buyer, adviser, task } = await createAlertedTask()

    await updateTask(buyer, task, changes)

    expect(await listResolutions(adviser)).toEqual([expected])
  })

  it('stays Moved beside the new alert once the task moves away and back', async () => {
    const { buyer, adviser, task } = await createAlertedTask()
    await updateTask(buyer, task, { dueAt: getTimeInHours(200) })
    await updateTask(buyer, task, { dueAt: task.dueAt })

    await dispatchAlertsAtHour(24)

    expect(await listResolutions(adviser)).toEqual([null, 'Moved'])
  })

  it('is Deleted with its task', async () => {
    const { buyer, adviser, task } = await createAlertedTask()

    await buyer.delete(`/tasks/${task.id}`).expect(204)

    expect(await listResolutions(adviser)).toEqual(['Deleted'])
  })

  it('is Reassigned for the previous assignee', async () => {
    const { buyer, adviser, lawyer, task } = await createAlertedTask()

    await updateTask(buyer, task, { assigneeId: lawyer.id })

    expect(await listResolutions(adviser)).toEqual(['Reassigned'])
  })

  it('is Cancelled with its settlement', async () => {
    const { buyer, adviser, settlement } = await createAlertedTask()

    await cancelSettlement(buyer, settlement)

    expect(await listResolutions(adviser)).toEqual(['Cancelled'])
  })

  it('applies again once the task is reopened', async () => {
    const { buyer, adviser, task } = await createAlertedTask()
    await updateTask(buyer, task, { done: true })

    await updateTask(buyer, task, { done: false })

    expect(await listResolutions(adviser)).toEqual([null])
  })

  it('is Reassigned, not Done, once the task is reopened for another member', async () => {
    const { buyer, adviser, lawyer, task } = await createAlertedTask()
    await updateTask(buyer, task, { done: true })

    await updateTask(buyer, task, { done: false, assigneeId: lawyer.id })

    expect(await listResolutions(adviser)).toEqual(['Reassigned'])
  })
})

describe('a stage alert', () => {
  const createOverdueStage = async () => {
    const team = await createTeam()
    const { agent, settlement } = team
    await patchStage(agent, settlement, 'PreApproval', { dueDate: DATE_DUE_AT_HOUR_80 }).expect(200)
    await dispatchAlertsAtHour(80)
    return team
  }

  it('is Done once the stage is Complete', async () => {
    const { buyer, adviser, settlement } = await createOverdueStage()

    await completeStages(buyer, settlement, 1)

    expect(await listResolutions(adviser)).toEqual(['Done'])
  })

  it.each(['2027-02-01', null])('is Moved once the due date is %s', async (dueDate) => {
    const { adviser, agent, settlement } = await createOverdueStage()

    await patchStage(agent, settlement, 'PreApproval', { dueDate }).expect(200)

    expect(await listResolutions(adviser)).toEqual(['Moved'])
  })

  it('is Reassigned, not Cancelled, once a new owner reactivates the settlement', async () => {
    const { buyer, lawyer, settlement } = await createOverdueStage()
    await cancelSettlement(buyer, settlement)
    await transferOwnership(buyer, settlement, lawyer).expect(200)

    await reactivateSettlement(lawyer, settlement)

    expect(await listResolutions(buyer)).toEqual(['Reassigned'])
  })
})
