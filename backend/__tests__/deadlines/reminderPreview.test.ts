import type { Account } from '../support/accounts.js'
import { dispatchAlertsAtHour, listAlerts } from '../support/alerts.js'
import { getTimeInHours } from '../support/clock.js'
import { createTask, requestDocument, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

const formatHour = (hourCount: number) => getTimeInHours(hourCount).toISOString()

const getPreview = async (member: Account, { id }: { id: string }, query: object) =>
  (await member.get(`/settlements/${id}/reminder-preview`).query(query).expect(200)).body

/** The Adviser has had the 24 h alert, and the task is now the Lawyer's. */
const createReassignedTask = async () => {
  const team = await createTeam()
  const fields = { assigneeId: team.adviser.id, dueAt: formatHour(5) }
  const task = await createTask(team.buyer, team.settlement, fields)
  await dispatchAlertsAtHour(0)
  await updateTask(team.buyer, task, { assigneeId: team.lawyer.id })
  return { ...team, task, query: { ...fields, taskId: task.id } }
}

it('lists exactly the alerts that a new task is then sent', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  const fields = { assigneeId: buyer.id, dueAt: formatHour(72) }
  const { recipients, upcomingAlerts } = await getPreview(lawyer, settlement, fields)

  await createTask(lawyer, settlement, fields)
  for (let hour = 0; hour <= 96; hour += 12) await dispatchAlertsAtHour(hour)

  expect(recipients).toMatchObject([{ id: buyer.id, hasAlertsOn: true, isRemindedNow: true }])
  expect((await listAlerts(buyer)).map(({ createdAt }) => createdAt).reverse()).toEqual([
    formatHour(0),
    ...upcomingAlerts.map(({ scheduledAt }) => scheduledAt),
  ])
})

it('includes the creator of an inspection', async () => {
  const { buyer, agent, settlement } = await createTeam()

  const preview = await getPreview(agent, settlement, { kind: 'Inspection', assigneeId: buyer.id })

  expect(preview.recipients).toMatchObject([{ id: buyer.id }, { id: agent.id }])
})

it('does not remind a member again of an alert that they had', async () => {
  const { buyer, settlement, query } = await createReassignedTask()

  const { recipients } = await getPreview(buyer, settlement, query)

  expect(recipients).toMatchObject([{ isRemindedNow: false }])
})

it('reminds that member again for a new due time', async () => {
  const { buyer, settlement, query } = await createReassignedTask()

  const { recipients } = await getPreview(buyer, settlement, { ...query, dueAt: formatHour(6) })

  expect(recipients).toMatchObject([{ isRemindedNow: true }])
})

it('has no recipient for a done task', async () => {
  const { buyer, settlement, task, query } = await createReassignedTask()
  await updateTask(buyer, task, { done: true })

  expect((await getPreview(buyer, settlement, query)).recipients).toEqual([])
})

it('reports a recipient who has switched deadline alerts off', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  await buyer.patch('/me', { notifPrefs: { Deadline: false } }).expect(200)

  const { recipients } = await getPreview(lawyer, settlement, { assigneeId: buyer.id })

  expect(recipients).toMatchObject([{ hasAlertsOn: false }])
})

it('answers for a hidden request as for a new task', async () => {
  const { buyer, lawyer, agent, settlement } = await createTeam()
  const request = await requestDocument(lawyer, settlement, buyer)
  await updateTask(buyer, request, { done: true })
  const query = { assigneeId: buyer.id, dueAt: request.dueAt }

  expect(await getPreview(agent, settlement, { ...query, taskId: request.id })).toEqual(
    await getPreview(agent, settlement, query),
  )
})
