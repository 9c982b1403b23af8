import { RATE_LIMITS } from '../../src/config/limits.js'
import { createAccount } from '../support/accounts.js'
import { registerAccount } from '../support/auth.js'
import { exportData } from '../support/dataExport.js'
import {
  postReview,
  postVersion,
  SAMPLE_FILE,
  UPDATE_REQUIRED,
  uploadDocument,
} from '../support/documents.js'
import { transferOwnership } from '../support/members.js'
import { openQuery, postReply } from '../support/propertyQueries.js'
import { createSettlement } from '../support/settlements.js'
import { createTask, requestDocument } from '../support/tasks.js'
import { createTeam } from '../support/team.js'
import { database } from '../support/testServer.js'

it('holds the user, their preferences and their consents', async () => {
  const account = await registerAccount()
  await account.patch('/me', { notifPrefs: { Query: false } }).expect(200)

  expect(await exportData(account)).toMatchObject({
    user: { email: account.email, displayName: 'Erin Byrne', notifPrefs: { Query: false } },
    consents: [{ kind: 'PrivacyNotice' }, { kind: 'Terms' }],
  })
})

it('holds the user’s memberships', async () => {
  const { lawyer, settlement } = await createTeam()

  expect((await exportData(lawyer)).memberships).toMatchObject([
    { settlementId: settlement.id, address: settlement.address, role: 'Lawyer', active: true },
  ])
})

it('holds the metadata of the user’s own uploads only', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  await uploadDocument(buyer, settlement)
  await uploadDocument(lawyer, settlement, { type: 'Contract' })

  expect((await exportData(buyer)).documents).toMatchObject([
    {
      type: 'DepositProof',
      title: 'Savings statement',
      fileName: SAMPLE_FILE.name,
      sizeBytes: SAMPLE_FILE.content.length,
    },
  ])
})

it('holds another member’s document of which the user uploaded a version', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  const contract = await uploadDocument(lawyer, settlement, { type: 'Contract' })
  await postVersion(buyer, contract).expect(201)

  expect((await exportData(buyer)).documents).toMatchObject([{ id: contract.id }])
})

it('holds the tasks that the user created or was assigned', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  await createTask(buyer, settlement, { title: 'Created', assigneeId: lawyer.id })
  await createTask(lawyer, settlement, { title: 'Assigned', assigneeId: buyer.id })
  await createTask(lawyer, settlement, { title: 'Unrelated' })

  const { tasks } = await exportData(buyer)

  expect(tasks.map(({ title }) => title)).toEqual(['Created', 'Assigned'])
})

it('holds the user’s own messages and events only', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  await postReply(lawyer, await openQuery(buyer, settlement)).expect(201)

  expect(await exportData(lawyer)).toMatchObject({
    messages: [{ body: 'The neighbour does.' }],
    events: [{ type: 'MemberJoined' }, { type: 'QueryReplied' }],
  })
})

it('holds every version that the user uploaded, and no newer one of another member', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  const contract = await uploadDocument(lawyer, settlement, { type: 'Contract', fileName: '1.pdf' })
  await postVersion(lawyer, contract, { fileName: '2.pdf' }).expect(201)
  await postVersion(buyer, contract, { fileName: '3.pdf' }).expect(201)

  expect(await exportData(lawyer)).toMatchObject({
    documents: [{ version: 2, fileName: '2.pdf' }],
    documentVersions: [
      { documentId: contract.id, version: 1, fileName: '1.pdf' },
      { documentId: contract.id, version: 2, fileName: '2.pdf' },
    ],
  })
})

it('holds the user’s notifications', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  await createTask(lawyer, settlement, { assigneeId: buyer.id })
  const { items } = (await buyer.get('/notifications').expect(200)).body

  expect((await exportData(buyer)).notifications).toEqual(items.toReversed())
})

it('holds a settlement for its creator, not for its later owner', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  await transferOwnership(buyer, settlement, lawyer).expect(200)
  const { id, address, price, targetDate } = settlement

  expect((await exportData(buyer)).settlements).toMatchObject([{ id, address, price, targetDate }])
  expect((await exportData(lawyer)).settlements).toEqual([])
})

it('holds each record once across pages and batches of settlements', async () => {
  const user = await createAccount()
  await Promise.all(Array.from({ length: 21 }, () => createSettlement(user)))
  const tasks = await database.system.queryRows<{ id: string }>(
    `INSERT INTO tasks
       (id, settlement_id, title, kind, assignee_id, creator_id, due_at, visible_roles, created_at)
     SELECT gen_random_uuid(), id, 'Sign', 'General', $1, $1, now(), '{Buyer}', now()
     FROM settlements, generate_series(1, 15) WHERE owner_id = $1 RETURNING id`,
    [user.id],
  )
  const listIds = (records: { id: string }[]) => records.map(({ id }) => id).toSorted()

  expect(listIds((await exportData(user)).tasks)).toEqual(listIds(tasks))
})

it('refuses the 21st export in 15 minutes', async () => {
  const user = await createAccount()
  await Promise.all(Array.from({ length: RATE_LIMITS.exportsPerUser }, () => exportData(user)))

  await user.get('/me/export').expect(429, /Too many data exports/)
})

it('gives an Agent no hidden document, other email, password hash or storage path', async () => {
  const { buyer, adviser, lawyer, agent, settlement } = await createTeam('Agent')
  const request = await requestDocument(adviser, settlement, buyer)
  const proof = await uploadDocument(buyer, settlement, { requestId: request.id })
  await postReview(adviser, proof, UPDATE_REQUIRED).expect(201)
  await uploadDocument(agent, settlement, { type: 'Other', title: 'Plan', fileName: 'plan.pdf' })
  await createTask(agent, settlement, { assigneeId: buyer.id })

  const exportText = JSON.stringify(await exportData(agent))

  const forbiddenValues = [
    ...[request.id, request.title, proof.id, proof.title, proof.fileName, UPDATE_REQUIRED.comment],
    ...[buyer.email, adviser.email, lawyer.email, '$argon2', 'storagePath', '.enc'],
  ]
  expect(exportText).toContain('plan.pdf')
  expect(forbiddenValues.filter((value) => exportText.includes(value))).toEqual([])
})
