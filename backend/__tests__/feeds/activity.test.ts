import { getTimeInHours, setClock } from '../support/clock.js'
import { listEvents } from '../support/feeds.js'
import { getIds, listPagedIds } from '../support/lists.js'
import { addMember } from '../support/members.js'
import { completeStages, patchStage } from '../support/stages.js'
import { createTask, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

it("lists the newest event first, with its actor and the server's time", async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  setClock(getTimeInHours(5))
  const task = await createTask(lawyer, settlement)

  const [newestEvent] = await listEvents(buyer, settlement)

  expect(newestEvent).toMatchObject({
    kind: 'Task',
    refId: task.id,
    actor: { id: lawyer.id, displayName: 'Priya Nair' },
    createdAt: expect.stringMatching(/^2027-01-08T14:00/),
  })
})

it('filters by kind', async () => {
  const { buyer, settlement } = await createTeam()
  await completeStages(buyer, settlement, 2)
  await createTask(buyer, settlement)

  expect(await listEvents(buyer, settlement, { kind: 'Stage' })).toMatchObject([
    { title: 'Offer acceptance' },
    { title: 'Pre-approval' },
  ])
})

it("lists one record's history, with the title that it had at each event", async () => {
  const { buyer, settlement } = await createTeam()
  const task = await createTask(buyer, settlement, { title: 'Call the bank' })
  await createTask(buyer, settlement)
  await updateTask(buyer, task, { title: 'Visit the bank' })

  expect(await listEvents(buyer, settlement, { refId: task.id })).toMatchObject([
    { title: 'Visit the bank' },
    { title: 'Call the bank' },
  ])
})

it('pages through every event once', async () => {
  const { buyer, settlement } = await createTeam()

  const pagedIds = await listPagedIds(buyer, '/activity', { settlementId: settlement.id })

  expect(pagedIds).toHaveLength(7)
  expect(pagedIds).toEqual(getIds(await listEvents(buyer, settlement)))
})

it('shows a new member the events from before they joined', async () => {
  const { owner, settlement } = await createTeam()

  const newMember = await addMember(owner, settlement, 'Lawyer')

  expect((await listEvents(newMember, settlement)).at(-1)).toMatchObject({
    type: 'SettlementCreated',
  })
})

it('records nothing for a refused change', async () => {
  const { lawyer, settlement } = await createTeam()

  await patchStage(lawyer, settlement, 'TitleSearch', { status: 'Complete', note: 'Clear' }).expect(
    409,
  )

  expect(await listEvents(lawyer, settlement, { kind: 'Stage' })).toEqual([])
})
