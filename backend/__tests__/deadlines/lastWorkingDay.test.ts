import { dispatchDueAlerts } from '../../src/jobs/dispatchDueAlerts.js'
import { ALL_THRESHOLDS, getThresholdsByRole, listAlertThresholds } from '../support/alerts.js'
import { setClock } from '../support/clock.js'
import { listItems } from '../support/lists.js'
import { getStage, patchStage } from '../support/stages.js'
import { createTask, updateTask } from '../support/tasks.js'
import { createTeam, type Team } from '../support/team.js'
import { dependencies } from '../support/testServer.js'

// Monday 1 February 2027 is St Brigid's Day in Ireland.
const TUESDAY = '2027-02-02'
const DUE_AT = `${TUESDAY}T17:00:00.000Z`
const FRIDAY_MORNING = '2027-01-29T09:00:00.000Z'
const LATER_ALERT_TIMES = ['2027-01-31T17:00:00Z', '2027-02-01T17:00:00Z', DUE_AT]

const createIrishTeam = (fields = {}) =>
  createTeam('Buyer', { timeZone: 'Europe/Dublin', holidayRegion: 'IE', ...fields })

const createTuesdayTask = async (settlementFields = {}) => {
  const team = await createIrishTeam(settlementFields)
  const fields = { assigneeId: team.buyer.id, dueAt: DUE_AT }
  return { ...team, task: await createTask(team.lawyer, team.settlement, fields) }
}

const changeRegion = ({ owner, settlement }: Team, holidayRegion: string | null) =>
  owner.patch(`/settlements/${settlement.id}`, { holidayRegion }).expect(200)

const dispatchAlertsAt = async (...times: string[]) => {
  for (const time of times) {
    setClock(new Date(time))
    await dispatchDueAlerts(dependencies, new Date(time))
  }
}

it('alerts the assignee, and not the creator, on the Friday before a holiday weekend', async () => {
  const team = await createTuesdayTask()

  await dispatchAlertsAt(FRIDAY_MORNING, FRIDAY_MORNING, ...LATER_ALERT_TIMES)

  expect(await getThresholdsByRole(team, team.task)).toEqual({
    Buyer: ['LastWorkingDay', ...ALL_THRESHOLDS],
    Lawyer: ['Overdue'],
  })
})

it('sends nothing 1 ms before 09:00', async () => {
  const { buyer, task } = await createTuesdayTask()

  await dispatchAlertsAt('2027-01-29T08:59:59.999Z')

  expect(await listAlertThresholds(buyer, task)).toEqual([])
})

it('adds no alert when the 24 h alert falls on a working day', async () => {
  const { buyer, task } = await createTuesdayTask({ holidayRegion: null })

  await dispatchAlertsAt(FRIDAY_MORNING, ...LATER_ALERT_TIMES)

  expect(await listAlertThresholds(buyer, task)).toEqual(ALL_THRESHOLDS)
})

it('is skipped once a more urgent threshold has passed', async () => {
  const { buyer, task } = await createTuesdayTask()

  await dispatchAlertsAt(...LATER_ALERT_TIMES)

  expect(await listAlertThresholds(buyer, task)).toEqual(ALL_THRESHOLDS)
})

it('alerts every member about the settlement date', async () => {
  const team = await createIrishTeam({ targetDate: TUESDAY })

  await dispatchAlertsAt(FRIDAY_MORNING)

  expect(Object.values(await getThresholdsByRole(team, team.settlement))).toEqual(
    Array(4).fill(['LastWorkingDay']),
  )
})

it('alerts the owning role about a stage', async () => {
  const team = await createIrishTeam()
  await patchStage(team.agent, team.settlement, 'TitleSearch', { dueDate: TUESDAY }).expect(200)

  await dispatchAlertsAt(FRIDAY_MORNING)

  expect(await getThresholdsByRole(team, getStage(team.settlement, 'TitleSearch'))).toEqual({
    Lawyer: ['LastWorkingDay'],
  })
})

it('has the same time on the task, its deadline, its card and the schedule', async () => {
  const { buyer, task } = await createTuesdayTask()

  const [deadline] = await listItems(buyer, '/me/deadlines')
  const [card] = await listItems(buyer, '/settlements')
  const [alert] = await listItems(buyer, '/me/scheduled-alerts')

  expect([
    task.lastWorkingDayAlertAt,
    deadline.lastWorkingDayAlertAt,
    card.nextDeadline.lastWorkingDayAlertAt,
    alert.sendAt,
  ]).toEqual(Array(4).fill(FRIDAY_MORNING))
})

describe('a change of holiday region', () => {
  it('adds the alert to an existing deadline', async () => {
    const team = await createTuesdayTask({ holidayRegion: null })
    await changeRegion(team, 'IE')

    await dispatchAlertsAt(FRIDAY_MORNING)

    expect(await listAlertThresholds(team.buyer, team.task)).toEqual(['LastWorkingDay'])
  })

  it('removes an alert that is no longer needed', async () => {
    const team = await createTuesdayTask()
    await changeRegion(team, null)

    await dispatchAlertsAt(FRIDAY_MORNING)

    expect(await listAlertThresholds(team.buyer, team.task)).toEqual([])
  })

  it('applies to a task that is reopened later', async () => {
    const team = await createTuesdayTask({ holidayRegion: null })
    await updateTask(team.buyer, team.task, { done: true })
    await changeRegion(team, 'IE')
    await updateTask(team.buyer, team.task, { done: false })

    await dispatchAlertsAt(FRIDAY_MORNING)

    expect(await listAlertThresholds(team.buyer, team.task)).toEqual(['LastWorkingDay'])
  })

  it('repeats no alert', async () => {
    const team = await createTuesdayTask()
    await dispatchAlertsAt(FRIDAY_MORNING)
    await changeRegion(team, null)
    await changeRegion(team, 'IE')

    await dispatchAlertsAt('2027-01-29T10:00:00Z')

    expect(await listAlertThresholds(team.buyer, team.task)).toEqual(['LastWorkingDay'])
  })
})
