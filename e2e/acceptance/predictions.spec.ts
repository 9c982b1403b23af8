// Everything that the app predicts while an edit is queued, compared with what the server then does.
import { randomUUID } from 'node:crypto'

import { buildUpdateStageEdit, type StageChanges } from '@/offline/edits/stageEdits'
import {
  buildCreateTaskEdit,
  buildDeleteTaskEdit,
  buildUpdateTaskEdit,
} from '@/offline/edits/taskEdits'
import type { Edit } from '@/offline/edits/types'
import { applyEditsToAlerts } from '@/offline/predictions/alertPredictions'
import { applyEditsToDeadlines, countDeadlines } from '@/offline/predictions/deadlinePredictions'
import { needsAnswer, needsReview } from '@/offline/predictions/pendingPredictions'
import {
  applyEditsToCards,
  applyEditsToSettlement,
} from '@/offline/predictions/settlementPredictions'
import { applyEditsToOpenTasks } from '@/offline/predictions/taskPredictions'
import type {
  CreateTaskBody,
  Deadline,
  DeadlineCounts,
  Document,
  PendingItem,
  PropertyQuery,
  ScheduledAlert,
  Settlement,
  SettlementSummary,
  StageKey,
  Task,
  TaskFields,
} from '@/types/api'
import { searchCards } from '@/utils/search'

import {
  addProfessionals,
  createPropertyQuery,
  completeFirstStages,
  createPurchase,
  createSettlement,
  expect,
  getDateInDays,
  getTimestampInHours,
  registerAccount,
  sendRequest,
  test,
  uploadDocument,
  type Account,
} from '../support'

const listItems = async <Item>(user: Account, path: string) =>
  (await sendRequest<{ items: Item[] }>(user, 'GET', path)).items

const fetchState = async (user: Account, settlementId: string) => ({
  settlement: await sendRequest<Settlement>(user, 'GET', `/settlements/${settlementId}`),
  cards: [
    ...(await listItems<SettlementSummary>(user, '/settlements')),
    ...(await listItems<SettlementSummary>(user, '/settlements?status=Closed')),
  ],
  tasks: await listItems<Task>(user, `/tasks?settlementId=${settlementId}&done=false`),
  ownDeadlines: await listItems<Deadline>(user, '/me/deadlines'),
  otherDeadlines: await listItems<Deadline>(user, '/me/deadlines?involvement=Waiting'),
  counts: await sendRequest<DeadlineCounts>(user, 'GET', '/me/deadline-counts'),
  alerts: await listItems<ScheduledAlert>(user, '/me/scheduled-alerts'),
})
type State = Awaited<ReturnType<typeof fetchState>>

const predictState = (state: State, edits: Edit[]): State => {
  const ownDeadlines = applyEditsToDeadlines(state.ownDeadlines, edits, 'Responsible')
  return {
    settlement: applyEditsToSettlement(state.settlement, edits),
    cards: applyEditsToCards(state.cards, edits, [...state.ownDeadlines, ...state.otherDeadlines]),
    tasks: applyEditsToOpenTasks(state.tasks, edits),
    ownDeadlines,
    otherDeadlines: applyEditsToDeadlines(state.otherDeadlines, edits, 'Waiting'),
    counts: countDeadlines(ownDeadlines, new Date()),
    alerts: applyEditsToAlerts(state.alerts, edits),
  }
}

/** The app leaves to the server its clock, working days, access rules and read state. */
const UNPREDICTED_FIELDS = [
  'createdAt',
  'completedAt',
  'lastWorkingDayAlertAt',
  'visibleRoles',
  'permissions',
  'unreadCount',
  'followUp',
]

const omitUnpredicted = (state: State): unknown => {
  const alerts = state.alerts
    .flatMap(({ sendAt, deadlines }) => deadlines.map((deadline) => ({ sendAt, ...deadline })))
    .filter(({ threshold }) => threshold !== 'LastWorkingDay')

  return JSON.parse(
    JSON.stringify({ ...state, alerts }, (name, value) => {
      if (name === 'seenAt') return value !== null
      return UNPREDICTED_FIELDS.includes(name) ? undefined : value
    }),
  )
}

const createContext = (user: Account, { settlement, tasks }: State) => ({
  editId: randomUUID(),
  now: new Date(),
  user,
  userId: user.id,
  settlement,
  settlementAddress: settlement.address,
  ownerId: settlement.ownerId,
  members: settlement.members,
  tasks,
})
type EditBuilder = (context: ReturnType<typeof createContext>) => Edit | null

const addTask =
  (fields: Partial<CreateTaskBody>): EditBuilder =>
  (context) =>
    buildCreateTaskEdit(context, {
      settlementId: context.settlement.id,
      title: '  Book  the surveyor ',
      assigneeId: context.userId,
      dueAt: getTimestampInHours(10 * 24),
      ...fields,
    })

const changeTask =
  (fields: TaskFields): EditBuilder =>
  (context) =>
    buildUpdateTaskEdit(context, context.tasks[0]!, fields)

const changeStage =
  (stageKey: StageKey, fields: StageChanges): EditBuilder =>
  (context) =>
    buildUpdateStageEdit(
      context,
      context.settlement.stages.find(({ key }) => key === stageKey)!,
      fields,
    )

const sendEdit = (user: Account, { kind, recordId, body }: Edit): Promise<void> => {
  const routes: Record<Edit['kind'], ['POST' | 'PATCH' | 'DELETE', string]> = {
    createTask: ['POST', '/tasks'],
    updateTask: ['PATCH', `/tasks/${recordId}`],
    deleteTask: ['DELETE', `/tasks/${recordId}`],
    updateStage: ['PATCH', `/stages/${recordId}`],
  }
  return sendRequest(user, ...routes[kind], body)
}

const expectPredictions = async (
  user: Account,
  { id }: Settlement,
  steps: Record<string, EditBuilder>,
) => {
  let state = await fetchState(user, id)

  for (const [stepName, buildEdit] of Object.entries(steps)) {
    const edit = buildEdit(createContext(user, state))!
    const predictedState = predictState(state, [edit])
    await sendEdit(user, edit)
    state = await fetchState(user, id)

    expect
      .soft(omitUnpredicted(predictedState), `${user.displayName}: ${stepName}`)
      .toEqual(omitUnpredicted(state))
  }
}

/** The app predicts a stage's due time in the device's time zone, here that of this process. */
const createLocalPurchase = () =>
  createPurchase({ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone })

test('predicts the stage edits of a lone Buyer', async () => {
  const { buyer, settlement } = await createLocalPurchase()

  await expectPredictions(buyer, settlement, {
    date: changeStage('PreApproval', { dueDate: getDateInDays(15) }),
    note: changeStage('PreApproval', { note: ' Ask for the letter ' }),
    block: changeStage('PreApproval', { status: 'Blocked', blockedReason: 'Payslips are missing' }),
    complete: changeStage('PreApproval', { status: 'Complete' }),
    reopen: changeStage('PreApproval', { status: 'InProgress' }),
    clearDate: changeStage('PreApproval', { dueDate: null }),
  })
})

test('predicts the deadlines and alerts that the release of funds closes', async () => {
  const purchase = await createLocalPurchase()
  await completeFirstStages(purchase, 7)

  await expectPredictions(purchase.buyer, purchase.settlement, {
    task: addTask({}),
    start: changeStage('StatementIssued', { status: 'InProgress', dueDate: getDateInDays(15) }),
    release: changeStage('FundsReleased', { status: 'Complete' }),
  })
})

test('predicts the dates that an Agent gives their own and another role’s stage', async () => {
  const purchase = await createLocalPurchase()
  const { agent } = await addProfessionals(purchase)

  await expectPredictions(agent, purchase.settlement, {
    ownStage: changeStage('Inspection', { dueDate: getDateInDays(20) }),
    otherStage: changeStage('TitleSearch', { dueDate: getDateInDays(15) }),
  })
})

test('predicts the task edits of a creator, an assignee and the owner', async () => {
  const { buyer, settlement } = await createLocalPurchase()
  const { agent, lawyer } = await addProfessionals({ buyer, settlement })

  await expectPredictions(agent, settlement, {
    create: addTask({}),
    rename: changeTask({ title: 'Call  the surveyor ' }),
    move: changeTask({ dueAt: getTimestampInHours(12 * 24) }),
    reassign: changeTask({ assigneeId: lawyer.id }),
  })
  await expectPredictions(lawyer, settlement, { reassign: changeTask({ assigneeId: buyer.id }) })
  await expectPredictions(buyer, settlement, {
    reassign: changeTask({ assigneeId: lawyer.id }),
    move: changeTask({ dueAt: getTimestampInHours(50 * 24) }),
    complete: changeTask({ done: true }),
  })
  await expectPredictions(agent, settlement, {
    createInspection: addTask({ kind: 'Inspection', assigneeId: buyer.id, location: ' On site ' }),
    delete: (context) => buildDeleteTaskEdit(context, context.tasks[0]!),
  })
})

test('finds offline the settlements that the server finds', async () => {
  const user = await registerAccount('Priya Nair')
  for (const address of [
    'Hauptstraße 5, Köln',
    '12 O’Connell St.',
    'Søndergade 3/1',
    '東京都港区 1',
    '16 Mill Lane, Dublin 6',
    'Flat 6, 2 Mill Lane',
    '6 Mill Lane, Dublin 6',
  ]) {
    await createSettlement(user, { address })
  }
  const cards = await listItems<SettlementSummary>(user, '/settlements')

  for (const search of [
    'hauptstrasse',
    'STRAßE koln',
    "o'connell, 12",
    'sonder',
    '3/1',
    '港区',
    '6 Mill Lane',
    'nair 12',
    'quay',
    '%',
  ]) {
    const expectedCards = await listItems(user, `/settlements?search=${encodeURIComponent(search)}`)

    expect(searchCards(cards, search), search).toEqual(expectedCards)
  }
})

test('predicts the documents and queries that need each member', async () => {
  const { buyer, settlement } = await createPurchase()
  const professionals = await addProfessionals({ buyer, settlement })
  await uploadDocument(buyer, settlement)
  await uploadDocument(professionals.agent, settlement, { type: 'Contract' })
  await createPropertyQuery(buyer, settlement)
  await createPropertyQuery(professionals.lawyer, settlement)

  for (const user of [buyer, ...Object.values(professionals)]) {
    const view = await sendRequest<Settlement>(user, 'GET', `/settlements/${settlement.id}`)
    const documents = await listItems<Document>(user, `/documents?settlementId=${view.id}`)
    const queries = await listItems<PropertyQuery>(user, `/queries?settlementId=${view.id}`)
    const predictedItems = [
      ...documents.filter(needsReview),
      ...queries.filter((query) => needsAnswer(query, view)),
    ]

    expect([
      ...(await listItems<PendingItem>(user, '/me/pending-items?kind=Document')),
      ...(await listItems<PendingItem>(user, '/me/pending-items?kind=Query')),
    ]).toMatchObject(predictedItems.map(({ id }) => ({ id })))
  }
})
