import { ROLES } from '../../src/schemas/common.js'
import {
  buildItem,
  buildRequestItem,
  buildStageItem,
  postChecklist,
  previewChecklist,
} from '../support/checklists.js'
import { patchStage } from '../support/stages.js'
import { createTask, requestDocument, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'
import { createSingleMemberSettlement, IRISH_PURCHASE } from './fixtures.js'

it('counts working days in Ireland, and names the holiday that it skips', async () => {
  const { owner, settlement } = await createSingleMemberSettlement()

  const preview = await previewChecklist(owner, settlement, [
    buildItem({ offset: 5 }),
    buildItem({ offset: 10 }),
    buildItem({ anchor: 'SettlementDate', offset: -5 }),
  ])

  expect(preview).toMatchObject({
    skippedHolidays: [{ date: '2027-02-01', name: expect.stringContaining('Brigid') }],
    items: [
      { dueAt: '2027-02-02T17:00:00.000Z' },
      { dueDate: '2027-02-09' },
      { dueDate: '2027-02-26' },
    ],
  })
})

it.each([
  ['in the past', -18, { isPast: true }],
  ['due later today', -17, { isPast: false }],
  ['on a weekend', 5, { isWeekend: true }],
  ['on a holiday', 7, { holidayName: expect.stringContaining('Brigid') }],
  ['on the settlement date', 39, { isAfterSettlement: false }],
  ['after the settlement date', 42, { isAfterSettlement: true }],
])('describes a date %s', async (_description, offset, expected) => {
  const { owner, settlement } = await createSingleMemberSettlement()

  const { items } = await previewChecklist(owner, settlement, [
    buildItem({ offset, unit: 'CalendarDays' }),
  ])

  expect(items).toMatchObject([{ ...expected, exclusion: null }])
})

it.each(ROLES)('lets a sole %s add every item of their starter', async (role) => {
  const { owner, settlement } = await createSingleMemberSettlement(role)
  const { body } = await owner.get(`/me/checklists?role=${role}`).expect(200)

  const { items } = await previewChecklist(owner, settlement, body.starterItems)

  expect(items.length).toBeGreaterThan(10)
  expect(items.filter(({ exclusion }) => exclusion)).toEqual([])
})

it('excludes the kinds that the user may not create', async () => {
  const { buyer, settlement } = await createTeam('Buyer', IRISH_PURCHASE)

  const { items } = await previewChecklist(buyer, settlement, [
    buildRequestItem(),
    buildItem({ kind: 'Inspection' }),
    buildStageItem('TitleSearch'),
  ])

  expect(items.map(({ exclusion }) => exclusion)).toEqual(Array(3).fill('NotPermitted'))
})

it('excludes the title of a done task, whatever its case and apostrophe', async () => {
  const { owner, settlement } = await createSingleMemberSettlement()
  const task = await createTask(owner, settlement, { title: "ring the seller's lawyer" })
  await updateTask(owner, task, { done: true })

  const { items } = await previewChecklist(owner, settlement, [
    buildItem({ title: 'Ring the  seller’s lawyer' }),
  ])

  expect(items).toMatchObject([{ exclusion: 'TaskExists' }])
})

it('reveals no hidden request through an exclusion', async () => {
  const { buyer, lawyer, agent, settlement } = await createTeam('Buyer', IRISH_PURCHASE)
  await requestDocument(lawyer, settlement, buyer, { title: 'Photo ID' })

  const { items } = await previewChecklist(agent, settlement, [buildRequestItem()])

  expect(items).toMatchObject([{ exclusion: null }])
})

it.each([
  ['StageDated', { dueDate: '2027-02-10' }],
  ['StageComplete', { status: 'Complete' }],
])('excludes a stage date as %s', async (exclusion, changes) => {
  const { owner, settlement } = await createSingleMemberSettlement()
  await patchStage(owner, settlement, 'PreApproval', changes).expect(200)

  const { items } = await previewChecklist(owner, settlement, [buildStageItem('PreApproval')])

  expect(items).toMatchObject([{ exclusion }])
})

it('excludes a repeated item, but not its title for another role', async () => {
  const { owner, settlement } = await createSingleMemberSettlement()

  const { items } = await previewChecklist(owner, settlement, [
    buildItem(),
    buildItem(),
    buildItem({ role: 'Agent' }),
  ])

  expect(items.map(({ exclusion }) => exclusion)).toEqual([null, 'Repeated', null])
})

it.each([
  ['101 items', Array(101).fill(buildItem()), '2027-01-25', 'items'],
  ['a date after 2099', [buildItem()], '2099-12-31', 'items.0.offset'],
  [
    'a stage date without a stage',
    [buildItem({ kind: 'StageDate' })],
    '2027-01-25',
    'items.0.stageKey',
  ],
])('refuses %s', async (_description, items, contractDate, field) => {
  const { owner, settlement } = await createSingleMemberSettlement()

  const { body } = await postChecklist(owner, settlement, items, { contractDate }).expect(400)

  expect(body.fieldErrors).toMatchObject([{ field }])
})
