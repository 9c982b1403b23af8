import { DATE_DUE_AT_HOUR_80, dispatchAlertsAtHour } from '../support/alerts.js'
import { listUnreadNotifications } from '../support/feeds.js'
import { listItems } from '../support/lists.js'
import { openQuery } from '../support/propertyQueries.js'
import { patchStage } from '../support/stages.js'
import { createTask, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

describe('a kind that is switched off', () => {
  const createNotifiedBuyer = async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    await buyer.patch('/me', { notifPrefs: { TaskUpdate: false } }).expect(200)
    await createTask(lawyer, settlement, { assigneeId: buyer.id })
    await openQuery(lawyer, settlement)
    return buyer
  }

  it('is left out of the unread count', async () => {
    const buyer = await createNotifiedBuyer()

    await buyer.get('/notifications/unread-count').expect(200, { count: 1 })
  })

  it("is left out of the settlement card's count", async () => {
    const buyer = await createNotifiedBuyer()

    expect(await listItems(buyer, '/settlements')).toMatchObject([{ unreadCount: 1 }])
  })

  it('stays in the inbox', async () => {
    expect(await listUnreadNotifications(await createNotifiedBuyer())).toHaveLength(2)
  })
})

describe('completing an item', () => {
  it("reads the actor's notifications about that task only", async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    const task = await createTask(lawyer, settlement, { assigneeId: buyer.id })
    await dispatchAlertsAtHour(24)
    const otherTask = await createTask(lawyer, settlement, { assigneeId: buyer.id })

    await updateTask(buyer, task, { done: true })

    expect(await listUnreadNotifications(buyer)).toMatchObject([{ refId: otherTask.id }])
  })

  it("reads the actor's notifications about a stage", async () => {
    const { adviser, agent, settlement } = await createTeam()
    await patchStage(agent, settlement, 'PreApproval', { dueDate: DATE_DUE_AT_HOUR_80 }).expect(200)
    await dispatchAlertsAtHour(80)

    await patchStage(adviser, settlement, 'PreApproval', { status: 'Complete' }).expect(200)

    expect(await listUnreadNotifications(adviser)).toEqual([])
  })

  it("leaves another member's alert unread, so that reopening the task loses nothing", async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    const task = await createTask(lawyer, settlement)
    await dispatchAlertsAtHour(24)

    await updateTask(buyer, task, { done: true })

    expect(await listUnreadNotifications(lawyer)).toMatchObject([
      { type: 'TaskCompleted' },
      { threshold: 'Due48h' },
    ])
  })
})
