import { MAX_OPEN_TASK_COUNT } from '../../src/config/limits.js'
import {
  addChecklist,
  buildItem,
  buildRequestItem,
  buildStageItem,
  postChecklist,
  previewChecklist,
} from '../support/checklists.js'
import { collectNotificationKinds, listEvents } from '../support/feeds.js'
import { listItems } from '../support/lists.js'
import { readMemberView } from '../support/memberView.js'
import { cancelSettlement, getSettlement } from '../support/settlements.js'
import { collectLiveMessages } from '../support/sockets.js'
import { getStage, patchStage } from '../support/stages.js'
import { createTask, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'
import {
  createSingleMemberSettlement,
  getFirstTask,
  IRISH_PURCHASE,
  listTasks,
} from './fixtures.js'

const buildItems = (itemCount: number, prefix = 'Item') =>
  Array.from({ length: itemCount }, (_, index) => buildItem({ title: `${prefix} ${index}` }))

it('creates each task and request for the member in its role', async () => {
  const { buyer, lawyer, settlement } = await createTeam('Lawyer', IRISH_PURCHASE)

  await addChecklist(lawyer, settlement, [
    buildRequestItem({ offset: 2, description: 'A passport' }),
    buildItem({ role: 'Lawyer' }),
  ])

  expect(await listTasks(buyer, settlement)).toMatchObject([
    {
      assigneeId: buyer.id,
      vacantRole: null,
      description: 'A passport',
      linkedDocType: 'Identity',
      visibleRoles: ['Buyer', 'Lawyer'],
      seenAt: null,
    },
    { assigneeId: lawyer.id, isPrivate: false, dueAt: '2027-02-02T17:00:00.000Z' },
  ])
})

it("puts tasks and stage dates in the members' deadlines", async () => {
  const { buyer, agent, settlement } = await createTeam('Agent', IRISH_PURCHASE)

  await addChecklist(agent, settlement, [
    buildItem(),
    buildStageItem('DepositPaid', { offset: 10 }),
  ])

  expect(await listItems(buyer, '/me/deadlines', {})).toMatchObject([
    { title: 'Book a survey' },
    { title: 'Deposit payment', dueDate: '2027-02-09' },
    { kind: 'Settlement' },
  ])
})

it('keeps a stage date that was set after the preview, and reports it', async () => {
  const { owner, settlement } = await createSingleMemberSettlement()
  await patchStage(owner, settlement, 'TitleSearch', { dueDate: '2027-02-17' }).expect(200)

  const result = await addChecklist(owner, settlement, [buildItem(), buildStageItem('TitleSearch')])

  expect(result).toEqual({ addedCount: 1, excludedItems: [{ index: 1, exclusion: 'StageDated' }] })
  expect(getStage(await getSettlement(owner, settlement), 'TitleSearch').dueDate).toBe('2027-02-17')
})

describe('announcing', () => {
  it('notifies each other member once', async () => {
    const team = await createTeam('Lawyer', IRISH_PURCHASE)

    const kinds = await collectNotificationKinds(team, () =>
      addChecklist(team.lawyer, team.settlement, buildItems(3)),
    )

    expect(kinds).toEqual({ Buyer: ['TaskUpdate'], Adviser: ['TaskUpdate'], Agent: ['TaskUpdate'] })
  })

  it('adds one feed entry, with no title or count', async () => {
    const { lawyer, agent, settlement } = await createTeam('Lawyer', IRISH_PURCHASE)
    const earlierEvents = await listEvents(agent, settlement)

    await addChecklist(lawyer, settlement, [buildItem(), buildRequestItem()])

    expect(await listEvents(agent, settlement)).toMatchObject([
      { summary: 'Priya added a checklist of deadlines', title: null, note: null },
      ...earlierEvents,
    ])
  })

  it("starts each task's own history", async () => {
    const { owner, settlement } = await createSingleMemberSettlement()
    await addChecklist(owner, settlement, [buildItem()])
    const task = await getFirstTask(owner, settlement)

    const events = await listEvents(owner, settlement, { refId: task.id })

    expect(events).toMatchObject([
      { summary: 'You created a task for the Buyer', isHistoryOnly: true },
    ])
  })

  it('sends one live message for 100 items', async () => {
    const { buyer, lawyer, settlement } = await createTeam('Lawyer', IRISH_PURCHASE)

    const messages = await collectLiveMessages(buyer, () =>
      addChecklist(lawyer, settlement, buildItems(100)),
    )

    expect(messages).toMatchObject([{ refKind: 'Settlement', refId: settlement.id }])
    expect(await listTasks(buyer, settlement)).toHaveLength(100)
  })

  it('leaves no trace for a member who can see none of the items', async () => {
    const { lawyer, agent, settlement } = await createTeam('Agent', IRISH_PURCHASE)
    const viewBefore = await readMemberView(agent, settlement)

    const messages = await collectLiveMessages(agent, () =>
      addChecklist(lawyer, settlement, [buildItem({ isPrivate: true }), buildRequestItem()]),
    )

    expect(messages).toEqual([])
    expect(await readMemberView(agent, settlement)).toEqual(viewBefore)
  })
})

describe('after a lost response', () => {
  const items = [buildItem(), buildStageItem('TitleSearch')]

  const addFirstAttempt = async () => {
    const { owner, settlement } = await createSingleMemberSettlement()
    const id = crypto.randomUUID()
    return { owner, settlement, id, result: await addChecklist(owner, settlement, items, { id }) }
  }

  it('returns the first result for a repeat, and restores no deleted task', async () => {
    const { owner, settlement, id, result } = await addFirstAttempt()
    await owner.delete(`/tasks/${(await getFirstTask(owner, settlement)).id}`).expect(204)

    expect(await addChecklist(owner, settlement, items, { id })).toEqual(result)
    expect(await listTasks(owner, settlement)).toEqual([])
  })

  it('previews a revision as if the first attempt had not arrived', async () => {
    const { owner, settlement, id } = await addFirstAttempt()

    const preview = await previewChecklist(owner, settlement, items, { id })

    expect(preview.items).toMatchObject([{ exclusion: null }, { exclusion: null }])
  })

  it('replaces the first attempt with a revision', async () => {
    const { owner, settlement, id } = await addFirstAttempt()

    await addChecklist(owner, settlement, [buildItem({ offset: 10 })], { id, revision: 2 })

    expect(await listItems(owner, '/me/deadlines', {})).toMatchObject([
      { title: 'Book a survey', dueAt: '2027-02-09T17:00:00.000Z' },
      { kind: 'Settlement' },
    ])
  })

  it('ignores a first attempt that arrives after its revision', async () => {
    const { owner, settlement } = await createSingleMemberSettlement()
    const id = crypto.randomUUID()
    await addChecklist(owner, settlement, [buildRequestItem()], { id, revision: 2 })

    await addChecklist(owner, settlement, items, { id })

    expect(await listTasks(owner, settlement)).toMatchObject([{ title: 'Photo ID' }])
  })

  it('refuses a revision once a member has acted', async () => {
    const { owner, settlement, id } = await addFirstAttempt()
    await updateTask(owner, await getFirstTask(owner, settlement), { done: true })

    const { body } = await postChecklist(owner, settlement, items, { id, revision: 2 }).expect(409)

    expect(body.code).toBe('ALREADY_SAVED')
  })
})

it('adds an item once when two members add it at the same moment', async () => {
  const { lawyer, agent, settlement } = await createTeam('Lawyer', IRISH_PURCHASE)

  await Promise.all(
    [lawyer, agent].map((member) => addChecklist(member, settlement, [buildItem()])),
  )

  expect(await listTasks(lawyer, settlement)).toHaveLength(1)
})

it('refuses dates that were previewed for another settlement date', async () => {
  const { owner, settlement } = await createSingleMemberSettlement()

  const { body } = await postChecklist(owner, settlement, [buildItem()], {
    expectedTargetDate: '2027-03-12',
  })

  expect(body.code).toBe('EDIT_CONFLICT')
})

it('refuses a cancelled settlement', async () => {
  const { owner, settlement } = await createSingleMemberSettlement()
  await cancelSettlement(owner, settlement)

  const { body } = await postChecklist(owner, settlement, [buildItem()])

  expect(body.code).toBe('SETTLEMENT_CANCELLED')
})

it('adds nothing if the tasks would pass the limit', async () => {
  const { owner, settlement } = await createSingleMemberSettlement()
  await createTask(owner, settlement)
  for (let taskCount = 100; taskCount < MAX_OPEN_TASK_COUNT; taskCount += 100) {
    await addChecklist(owner, settlement, buildItems(100, `Batch ${taskCount}`))
  }

  const { body } = await postChecklist(owner, settlement, buildItems(100))

  expect(body.code).toBe('TASK_LIMIT_REACHED')
  expect(await addChecklist(owner, settlement, buildItems(99))).toMatchObject({ addedCount: 99 })
})
