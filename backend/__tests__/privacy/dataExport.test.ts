import type { DataExport } from '../../src/schemas/privacy.js'
import type { Account } from '../support/accounts.js'
import { registerAccount } from '../support/auth.js'
import {
  postReview,
  postVersion,
  SAMPLE_FILE,
  UPDATE_REQUIRED,
  uploadDocument,
} from '../support/documents.js'
import { revokeMember } from '../support/members.js'
import { openQuery, postReply } from '../support/propertyQueries.js'
import { createTask, requestDocument } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

const exportData = async (account: Account): Promise<DataExport> =>
  (await account.get('/me/export').expect(200)).body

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

it('holds only the ended membership of a settlement that the user was revoked from', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  await uploadDocument(lawyer, settlement, { type: 'Contract' })

  await revokeMember(buyer, settlement, lawyer)

  expect(await exportData(lawyer)).toMatchObject({
    memberships: [{ settlementId: settlement.id, address: null, active: false }],
    documents: [],
    events: [],
  })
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
