import { existsSync } from 'node:fs'

import { createAccount, PASSWORD, type Account } from '../support/accounts.js'
import { deleteAccount } from '../support/auth.js'
import {
  downloadFile,
  getDocument,
  listDocuments,
  postReview,
  postVersion,
  UPDATE_REQUIRED,
  uploadDocument,
} from '../support/documents.js'
import { listUnreadNotifications } from '../support/feeds.js'
import { getIds, listItems, listPagedIds } from '../support/lists.js'
import { joinSettlement, leaveSettlement, revokeMember } from '../support/members.js'
import { cancelSettlement } from '../support/settlements.js'
import { listFilePaths } from '../support/storedFiles.js'
import { createTeam } from '../support/team.js'

const CONTRACT = { type: 'Contract', title: 'Draft contract' }

const listFormerUploads = (account: Account) => listItems(account, '/me/former-uploads')

const deleteFormerUpload = (account: Account, { id }: { id: string }) =>
  account.delete(`/me/former-uploads/${id}`).expect(204)

it('lets an uploader delete their document in a Cancelled settlement', async () => {
  const { owner, buyer, settlement } = await createTeam('Agent')
  const { id } = await uploadDocument(buyer, settlement)
  await cancelSettlement(owner, settlement)

  await buyer.delete(`/documents/${id}`).expect(204)

  expect(await listDocuments(buyer, settlement)).toEqual([])
})

describe('the list of former uploads', () => {
  it('is empty for a current member', async () => {
    const { buyer, settlement } = await createTeam()
    await uploadDocument(buyer, settlement)

    expect(await listFormerUploads(buyer)).toEqual([])
  })

  it('holds only the revoked member’s own uploads', async () => {
    const { owner, buyer, lawyer, settlement } = await createTeam('Agent')
    const { id } = await uploadDocument(buyer, settlement)
    await uploadDocument(lawyer, settlement, CONTRACT)

    await revokeMember(owner, settlement, buyer)

    expect(await listFormerUploads(buyer)).toEqual([
      {
        id,
        title: 'Savings statement',
        fileName: 'statement.pdf',
        versionCount: 1,
        uploadedAt: expect.any(String),
      },
    ])
  })

  it('leaves out the title of a document that someone else created', async () => {
    const { buyer, lawyer, settlement } = await createTeam('Agent')
    await postVersion(buyer, await uploadDocument(lawyer, settlement, CONTRACT)).expect(201)

    await leaveSettlement(buyer, settlement).expect(204)

    expect(await listFormerUploads(buyer)).toMatchObject([
      { title: null, fileName: 'corrected.pdf' },
    ])
  })

  it('loses an upload that its uploader can see again', async () => {
    const { owner, lawyer, settlement } = await createTeam()
    await uploadDocument(lawyer, settlement, CONTRACT)
    await leaveSettlement(lawyer, settlement).expect(204)

    await joinSettlement(owner, settlement, 'Lawyer', lawyer)

    expect(await listFormerUploads(lawyer)).toEqual([])
  })

  it('is paged, newest first', async () => {
    const { lawyer, settlement } = await createTeam()
    const documents = []
    for (let index = 0; index < 3; index++) {
      documents.unshift(await uploadDocument(lawyer, settlement, CONTRACT))
    }

    await leaveSettlement(lawyer, settlement).expect(204)

    expect(await listPagedIds(lawyer, '/me/former-uploads')).toEqual(getIds(documents))
  })
})

describe('deleting a former upload', () => {
  const createFormerUpload = async () => {
    const team = await createTeam()
    const document = await uploadDocument(team.lawyer, team.settlement, CONTRACT)
    await revokeMember(team.owner, team.settlement, team.lawyer)
    return { ...team, document }
  }

  it('removes its file', async () => {
    const { lawyer, document } = await createFormerUpload()
    const filePaths = await listFilePaths(document)

    await deleteFormerUpload(lawyer, document)

    expect(filePaths.map(existsSync)).toEqual([false])
  })

  it('tells the Buyer once, also when it is repeated', async () => {
    const { buyer, lawyer, document } = await createFormerUpload()

    await deleteFormerUpload(lawyer, document)
    await deleteFormerUpload(lawyer, document)

    const notifications = await listUnreadNotifications(buyer)
    expect(notifications.filter(({ type }) => type === 'DocumentDeleted')).toHaveLength(1)
  })

  it('keeps a version that someone else uploaded', async () => {
    const { buyer, lawyer, document } = await createFormerUpload()
    await postVersion(buyer, document).expect(201)

    await deleteFormerUpload(lawyer, document)

    expect((await getDocument(buyer, document)).versions).toMatchObject([{ version: 2 }])
  })

  it('restores the earlier version of someone else, with its review', async () => {
    const { buyer, lawyer, settlement } = await createTeam('Agent')
    const document = await uploadDocument(lawyer, settlement, CONTRACT)
    await postReview(lawyer, document).expect(201)
    await postVersion(buyer, document).expect(201)
    await leaveSettlement(buyer, settlement).expect(204)

    await deleteFormerUpload(buyer, document)

    expect(await getDocument(lawyer, document)).toMatchObject({ version: 1, status: 'Verified' })
  })

  it('reopens the update request that it completed', async () => {
    const { buyer, lawyer, agent, settlement } = await createTeam('Agent')
    const document = await uploadDocument(agent, settlement, CONTRACT)
    await postReview(lawyer, document, UPDATE_REQUIRED).expect(201)
    await postVersion(buyer, document).expect(201)
    await leaveSettlement(buyer, settlement).expect(204)

    await deleteFormerUpload(buyer, document)

    expect(await listItems(agent, '/tasks', { settlementId: settlement.id })).toMatchObject([
      { assigneeId: agent.id, documentId: document.id, done: false },
    ])
  })

  it('never lets a review of its file apply to the next upload', async () => {
    const { buyer, lawyer, agent, settlement } = await createTeam('Agent')
    const document = await uploadDocument(agent, settlement, CONTRACT)
    await postVersion(buyer, document).expect(201)
    await downloadFile(lawyer, document)
    await leaveSettlement(buyer, settlement).expect(204)
    await deleteFormerUpload(buyer, document)
    await postVersion(agent, document).expect(201)

    await postReview(lawyer, document, { version: 2 }).expect(409)
  })

  it('changes nothing when anyone else asks', async () => {
    const { buyer, agent, settlement, document } = await createFormerUpload()

    await deleteFormerUpload(agent, document)
    await deleteFormerUpload(await createAccount(), document)

    expect(getIds(await listDocuments(buyer, settlement))).toEqual([document.id])
  })
})

describe('account deletion', () => {
  const createBuyerUploads = async () => {
    const team = await createTeam('Lawyer')
    const passport = await uploadDocument(team.buyer, team.settlement, { type: 'Identity' })
    const contract = await uploadDocument(team.buyer, team.settlement, CONTRACT)
    return { ...team, passport, contract }
  }

  const deleteWithDocuments = (account: Account) =>
    account.delete('/me', { password: PASSWORD, removePersonalDocuments: true }).expect(204)

  it('counts the personal documents that would stay', async () => {
    const { buyer } = await createBuyerUploads()

    const { body } = await buyer.get('/me/deletion-preview').expect(200)

    expect(body.personalDocumentCount).toBe(1)
  })

  it('counts those in a settlement that the user has left, without naming it', async () => {
    const { buyer, settlement } = await createBuyerUploads()
    await leaveSettlement(buyer, settlement).expect(204)

    const { body } = await buyer.get('/me/deletion-preview').expect(200)

    expect(body).toEqual({ settlements: [], personalDocumentCount: 1 })
  })

  it('keeps every document by default', async () => {
    const { buyer, lawyer, settlement } = await createBuyerUploads()

    await deleteAccount(buyer)

    expect(await listDocuments(lawyer, settlement)).toHaveLength(2)
  })

  it('removes only the personal documents on request', async () => {
    const { buyer, lawyer, settlement, contract } = await createBuyerUploads()

    await deleteWithDocuments(buyer)

    expect(getIds(await listDocuments(lawyer, settlement))).toEqual([contract.id])
  })

  it('removes those in a settlement that the user had left', async () => {
    const { buyer, settlement, passport } = await createBuyerUploads()
    const filePaths = await listFilePaths(passport)
    await leaveSettlement(buyer, settlement).expect(204)

    await deleteWithDocuments(buyer)

    expect(filePaths.map(existsSync)).toEqual([false])
  })
})
