import type { RescheduleItem } from '../../src/schemas/reschedule.js'
import type { Account } from '../support/accounts.js'
import { addChecklist, buildItem, buildRequestItem, buildStageItem } from '../support/checklists.js'
import { listEvents, listUnreadNotifications } from '../support/feeds.js'
import { patchStage } from '../support/stages.js'
import { updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'
import { createSingleMemberSettlement, getFirstTask, IRISH_PURCHASE } from './fixtures.js'

/** Friday 26 February, until the settlement date moves. */
const RULE = { anchor: 'SettlementDate', offset: -5, unit: 'WorkingDays' } as const
/** Two weeks later. Five working days before it skip St Patrick's Day. */
const NEW_DATE = '2027-03-19'

const previewMove = async (
  member: Account,
  { id }: { id: string },
  targetDate = NEW_DATE,
): Promise<RescheduleItem[]> =>
  (await member.get(`/settlements/${id}/reschedule-preview`).query({ targetDate }).expect(200)).body
    .items

const moveAllDeadlines = async (
  member: Account,
  settlement: { id: string },
  targetDate = NEW_DATE,
) => {
  const deadlineIds = (await previewMove(member, settlement, targetDate)).map(({ id }) => id)
  const body = { targetDate, reason: 'Lender delay', deadlineIds }
  await member.post(`/settlements/${settlement.id}/reschedule`, body).expect(200)
}

it.each([
  ['task', buildItem(RULE)],
  ['stage date', buildStageItem('StatementIssued', RULE)],
])('recounts a %s by its rule at each move', async (_description, item) => {
  const { owner, settlement } = await createSingleMemberSettlement()
  await addChecklist(owner, settlement, [item])

  await moveAllDeadlines(owner, settlement)

  expect(await previewMove(owner, settlement, '2027-04-16')).toMatchObject([
    { dueRule: RULE, dueDate: '2027-03-11', newDueAt: '2027-04-09T16:00:00.000Z' },
  ])
})

it('records no move for a task whose recounted date is the same', async () => {
  const { owner, settlement } = await createSingleMemberSettlement()
  await addChecklist(owner, settlement, [buildItem({ ...RULE, offset: 5 })])
  const nextSaturday = '2027-03-06'

  await moveAllDeadlines(owner, settlement, nextSaturday)

  expect((await listEvents(owner, settlement)).map(({ type }) => type)).toEqual([
    'SettlementRescheduled',
    'ChecklistAdded',
    'SettlementCreated',
  ])
})

it('treats a task that was moved by hand as an ordinary one', async () => {
  const { owner, settlement } = await createSingleMemberSettlement()
  await addChecklist(owner, settlement, [buildItem(RULE)])

  await updateTask(owner, await getFirstTask(owner, settlement), { dueAt: '2027-02-24T17:00:00Z' })

  expect(await previewMove(owner, settlement)).toMatchObject([
    { dueRule: null, newDueDate: '2027-03-10' },
  ])
})

it('drops the rule of a stage that was moved by hand', async () => {
  const { owner, settlement } = await createSingleMemberSettlement()
  await addChecklist(owner, settlement, [buildStageItem('StatementIssued', RULE)])

  await patchStage(owner, settlement, 'StatementIssued', { dueDate: '2027-02-24' }).expect(200)

  expect(await previewMove(owner, settlement)).toMatchObject([{ dueRule: null }])
})

it('keeps the rule through edits of other fields', async () => {
  const { owner, settlement } = await createSingleMemberSettlement()
  await addChecklist(owner, settlement, [buildItem(RULE), buildStageItem('StatementIssued', RULE)])

  await updateTask(owner, await getFirstTask(owner, settlement), { title: 'Request the funds' })
  await patchStage(owner, settlement, 'StatementIssued', { note: 'Drafted' }).expect(200)

  expect(await previewMove(owner, settlement)).toMatchObject([{ dueRule: RULE }, { dueRule: RULE }])
})

it('shifts a selected item of the contract date by the same number of days', async () => {
  const { owner, settlement } = await createSingleMemberSettlement()
  await addChecklist(owner, settlement, [buildItem()])

  await moveAllDeadlines(owner, settlement)

  expect(await previewMove(owner, settlement)).toMatchObject([
    { dueRule: null, dueDate: '2027-02-16' },
  ])
})

describe('with deadlines that the mover cannot see', () => {
  const moveAsAgent = async () => {
    const team = await createTeam('Agent', IRISH_PURCHASE)
    await addChecklist(team.lawyer, team.settlement, [
      buildRequestItem(RULE),
      buildItem({ ...RULE, isPrivate: true }),
    ])
    await moveAllDeadlines(team.agent, team.settlement)
    return team
  }

  it('prompts their creator once', async () => {
    const { lawyer } = await moveAsAgent()

    expect(await listUnreadNotifications(lawyer)).toMatchObject([
      { type: 'DeadlineCheckRequested' },
      { type: 'SettlementRescheduled' },
    ])
  })

  it('hides the prompt from the mover', async () => {
    const { agent, settlement } = await moveAsAgent()

    expect((await listEvents(agent, settlement))[0]).toMatchObject({
      type: 'SettlementRescheduled',
    })
  })
})
