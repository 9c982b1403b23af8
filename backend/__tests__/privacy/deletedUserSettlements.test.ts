import { existsSync } from 'node:fs'

import type { Role } from '../../src/schemas/common.js'
import { createAccount, type Account } from '../support/accounts.js'
import { dispatchAlertsAtHour, listAlertThresholds } from '../support/alerts.js'
import { deleteAccount } from '../support/auth.js'
import { readDatabaseText } from '../support/catalog.js'
import { downloadFile, postVersion, SAMPLE_FILE, uploadDocument } from '../support/documents.js'
import { addMember, createInvite, revokeMember } from '../support/members.js'
import { openQuery } from '../support/propertyQueries.js'
import { cancelSettlement, createSettlement, getSettlement } from '../support/settlements.js'
import { listFilePaths } from '../support/storedFiles.js'
import { createTask, getTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

const previewDeletion = async (account: Account) =>
  (await account.get('/me/deletion-preview').expect(200)).body.settlements

describe('a settlement with no other active member', () => {
  const createSoleOwner = async () => {
    const owner = await createAccount()
    const settlement = await createSettlement(owner)
    await revokeMember(owner, settlement, await addMember(owner, settlement, 'Lawyer'))
    return { owner, settlement }
  }

  it('is previewed as deleted', async () => {
    const { owner, settlement } = await createSoleOwner()

    expect(await previewDeletion(owner)).toEqual([
      { id: settlement.id, address: settlement.address, outcome: 'Deleted', newOwner: null },
    ])
  })

  it('is gone from the database with its records', async () => {
    const { owner, settlement } = await createSoleOwner()
    await createInvite(owner, settlement, 'Agent')
    const records = [
      settlement,
      await createTask(owner, settlement),
      await openQuery(owner, settlement),
      await uploadDocument(owner, settlement),
    ]
    await dispatchAlertsAtHour(30)

    await deleteAccount(owner)

    const databaseText = await readDatabaseText()
    expect(records.filter(({ id }) => databaseText.includes(id))).toEqual([])
  })

  it('has its files removed from the disk', async () => {
    const { owner, settlement } = await createSoleOwner()
    const document = await uploadDocument(owner, settlement)
    await postVersion(owner, document).expect(201)
    const filePaths = await listFilePaths(document)

    await deleteAccount(owner)

    expect(filePaths.map(existsSync)).toEqual([false, false])
  })
})

describe('a settlement with other members', () => {
  it.each<{ joinOrder: Role[]; successorIndex: number }>([
    { joinOrder: ['Agent', 'Lawyer', 'Buyer'], successorIndex: 2 },
    { joinOrder: ['Agent', 'Lawyer', 'Lawyer'], successorIndex: 1 },
    { joinOrder: ['Agent', 'Adviser'], successorIndex: 0 },
  ])(
    'passes, as previewed, to index $successorIndex of $joinOrder',
    async ({ joinOrder, successorIndex }) => {
      const owner = await createAccount()
      const settlement = await createSettlement(owner, { role: 'Adviser' })
      const members = []
      for (const role of joinOrder) members.push(await addMember(owner, settlement, role))
      const successor = members[successorIndex]!
      const preview = await previewDeletion(owner)

      await deleteAccount(owner)

      expect(preview).toMatchObject([{ outcome: 'Transferred', newOwner: { id: successor.id } }])
      expect((await getSettlement(successor, settlement)).ownerId).toBe(successor.id)
    },
  )

  it('passes on while it is Cancelled', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    await cancelSettlement(buyer, settlement)

    await deleteAccount(buyer)

    expect((await getSettlement(lawyer, settlement)).ownerId).toBe(lawyer.id)
  })

  it('gives the new owner the open tasks and their alerts', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    const task = await createTask(buyer, settlement)

    await deleteAccount(buyer)
    await dispatchAlertsAtHour(30)

    expect((await getTask(lawyer, task)).assigneeId).toBe(lawyer.id)
    expect(await listAlertThresholds(lawyer, task)).toEqual(['Due48h'])
  })

  it('keeps the deleted user’s documents', async () => {
    const { buyer, adviser, settlement } = await createTeam()
    const document = await uploadDocument(buyer, settlement)

    await deleteAccount(buyer)

    expect(await downloadFile(adviser, document)).toEqual(SAMPLE_FILE.content)
  })

  it('shows the new owner no document that was hidden from them', async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    const document = await uploadDocument(buyer, settlement)

    await deleteAccount(buyer)

    await lawyer.get(`/documents/${document.id}`).expect(403)
  })

  it('only loses the member, as previewed, when someone else owns it', async () => {
    const { buyer, agent, settlement } = await createTeam()
    const preview = await previewDeletion(agent)

    await deleteAccount(agent)

    expect(preview).toMatchObject([{ outcome: 'Left', newOwner: null }])
    expect(await getSettlement(buyer, settlement)).toMatchObject({
      ownerId: buyer.id,
      members: [{ role: 'Buyer' }, { role: 'Adviser' }, { role: 'Lawyer' }],
    })
  })

  it('is deleted when all of its members delete their accounts concurrently', async () => {
    const { members, settlement } = await createTeam()

    await Promise.all(Object.values(members).map(deleteAccount))

    expect(await readDatabaseText()).not.toContain(settlement.id)
  })
})
