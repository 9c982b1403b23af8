import { createAccount, type Account } from '../support/accounts.js'
import { dispatchAlertsAtHour } from '../support/alerts.js'
import { selectVisibleRows } from '../support/catalog.js'
import {
  downloadFile,
  getDocument,
  listDocuments,
  postReview,
  postVersion,
  SAMPLE_FILE,
  UPDATE_REQUIRED,
  uploadDocument,
} from '../support/documents.js'
import { listUnreadNotifications, markRead } from '../support/feeds.js'
import {
  addMember,
  createInvite,
  joinSettlement,
  redeemInvite,
  revokeMember,
  transferOwnership,
} from '../support/members.js'
import { readMemberView } from '../support/memberView.js'
import { createSettlement } from '../support/settlements.js'
import { collectLiveMessages } from '../support/sockets.js'
import { requestDocument } from '../support/tasks.js'
import { createTeam } from '../support/team.js'
import { database } from '../support/testServer.js'

const PASSPORT = { type: 'Identity', title: 'Passport' }

const approveMember = (caller: Account, settlement: { id: string }, member: Account) =>
  caller.post(`/settlements/${settlement.id}/members/${member.id}/approve`)

/** The Agent owns the settlement, and the Buyer has uploaded a passport. */
const createPassport = async () => {
  const team = await createTeam('Agent')
  return { ...team, passport: await uploadDocument(team.buyer, team.settlement, PASSPORT) }
}

/** A second Adviser then joins on the Agent's invite. */
const createUnapprovedAdviser = async () => {
  const records = await createPassport()
  return { ...records, invitee: await addMember(records.owner, records.settlement, 'Adviser') }
}

describe('a member whom the Buyer did not invite', () => {
  it('cannot download an earlier personal document', async () => {
    const { invitee, passport } = await createUnapprovedAdviser()

    await invitee.get(`/documents/${passport.id}/file`).expect(403)
  })

  it('finds no trace of it, its request or its review, in any response or row', async () => {
    const { owner, buyer, adviser, settlement } = await createTeam('Agent')
    const request = await requestDocument(adviser, settlement, buyer, {
      linkedDocType: 'Identity',
      title: 'Passport',
    })
    const passport = await uploadDocument(buyer, settlement, { ...PASSPORT, requestId: request.id })
    const statement = await uploadDocument(buyer, settlement)
    await postReview(adviser, statement, UPDATE_REQUIRED).expect(201)

    const invitee = await addMember(owner, settlement, 'Adviser')

    const traces = [passport, statement, request].flatMap(({ id, title }) => [id, title])
    expect(JSON.stringify(await readMemberView(invitee, settlement))).not.toMatch(
      new RegExp([...traces, UPDATE_REQUIRED.comment, 'MemberApprovalRequested'].join('|')),
    )
  })

  it('learns nothing of its later versions and reviews', async () => {
    const { buyer, adviser, invitee, settlement, passport } = await createUnapprovedAdviser()
    const initialView = await readMemberView(invitee, settlement)

    const messages = await collectLiveMessages(invitee, async () => {
      await postReview(adviser, passport, UPDATE_REQUIRED).expect(201)
      await postVersion(buyer, passport).expect(201)
    })

    expect(messages).toEqual([])
    expect(await readMemberView(invitee, settlement)).toEqual(initialView)
  })

  it.each([
    ['Buyer', 'DepositProof', 0],
    ['Adviser', 'LoanOffer', 0],
    ['Buyer', 'Other', 0],
    ['Lawyer', 'Other', 1],
    ['Buyer', 'Contract', 1],
  ] as const)('lists the %s’s earlier %s %i times', async (role, type, expectedCount) => {
    const { owner, members, settlement } = await createTeam('Agent')
    await uploadDocument(members[role], settlement, { type, visibleRoles: 'Adviser' })

    const invitee = await addMember(owner, settlement, 'Adviser')

    expect(await listDocuments(invitee, settlement)).toHaveLength(expectedCount)
  })

  it('reviews a personal document that is uploaded after they joined', async () => {
    const { buyer, invitee, settlement } = await createUnapprovedAdviser()

    const statement = await uploadDocument(buyer, settlement)

    await postReview(invitee, statement).expect(201)
  })

  it('is listed as withheld, and not as a verifier', async () => {
    const { buyer, adviser, invitee, passport } = await createUnapprovedAdviser()

    expect(await getDocument(buyer, passport)).toMatchObject({
      verifierIds: [adviser.id],
      withheldFromIds: [invitee.id],
    })
  })

  it('loses an earlier document, with its notifications, when its type becomes personal', async () => {
    const { owner, buyer, settlement } = await createTeam('Agent')
    const document = await uploadDocument(buyer, settlement, { type: 'Contract' })
    const invitee = await addMember(owner, settlement, 'Lawyer')
    await postVersion(buyer, document).expect(201)

    await buyer.patch(`/documents/${document.id}`, { type: 'Identity' }).expect(200)

    expect(JSON.stringify(await readMemberView(invitee, settlement))).not.toContain(document.id)
  })

  it('cannot approve themselves as the database role', async () => {
    const { invitee } = await createUnapprovedAdviser()

    const update = database.runUserTransaction(invitee.id, (transaction) =>
      transaction.execute('UPDATE memberships SET is_approved = true'),
    )

    await expect(update).rejects.toMatchObject({ code: '42501' })
  })
})

describe('approval is needed', () => {
  it('again after rejoining, and earlier update requests stop alerting', async () => {
    const { owner, buyer, adviser, settlement, passport } = await createPassport()
    await approveMember(buyer, settlement, adviser).expect(200)
    await postReview(adviser, passport, UPDATE_REQUIRED).expect(201)
    await revokeMember(owner, settlement, adviser)

    await joinSettlement(owner, settlement, 'Adviser', adviser)
    await dispatchAlertsAtHour(100)

    const { documents, tasks, notifications } = await selectVisibleRows(adviser)
    expect([documents, tasks, notifications]).toEqual([[], [], []])
  })

  it('before a request that the member completed can be reopened for them', async () => {
    const { owner, buyer, adviser, lawyer, settlement } = await createTeam('Agent')
    const request = await requestDocument(lawyer, settlement, adviser)
    await uploadDocument(adviser, settlement, { requestId: request.id })
    await revokeMember(owner, settlement, adviser)
    await joinSettlement(owner, settlement, 'Adviser', adviser)

    const { body } = await buyer.patch(`/tasks/${request.id}`, { done: false })

    expect(body.code).toBe('MEMBER_INACTIVE')
  })

  it('while the Buyer is revoked', async () => {
    const { owner, buyer, settlement } = await createPassport()
    await revokeMember(owner, settlement, buyer)

    const invitee = await addMember(owner, settlement, 'Adviser')

    expect(await listDocuments(invitee, settlement)).toEqual([])
  })

  it('with the Buyer’s own code once a later owner could read it', async () => {
    const { buyer, agent, settlement } = await createTeam()
    await uploadDocument(buyer, settlement, PASSPORT)
    const invite = await createInvite(buyer, settlement, 'Adviser')
    await transferOwnership(buyer, settlement, agent).expect(200)
    const invitee = await createAccount()

    await redeemInvite(invitee, invite).expect(200)

    expect(await listDocuments(invitee, settlement)).toEqual([])
  })
})

it('admits no second account as Buyer in place of the one whom the owner revoked', async () => {
  const { owner, buyer, settlement } = await createPassport()
  await revokeMember(owner, settlement, buyer)
  const secondAccount = await createAccount()

  await redeemInvite(secondAccount, await createInvite(owner, settlement, 'Buyer')).expect(409)

  expect((await selectVisibleRows(secondAccount)).documents).toEqual([])
})

describe('no approval is needed', () => {
  it('on the Buyer’s invite', async () => {
    const { buyer, settlement } = await createTeam()
    await uploadDocument(buyer, settlement, PASSPORT)

    const invitee = await addMember(buyer, settlement, 'Adviser')

    expect(await listDocuments(invitee, settlement)).toHaveLength(1)
  })

  it('before any Buyer has joined', async () => {
    const owner = await createAccount()
    const settlement = await createSettlement(owner, { role: 'Adviser' })
    await uploadDocument(owner, settlement, PASSPORT)

    const invitee = await addMember(owner, settlement, 'Lawyer')
    await addMember(owner, settlement, 'Buyer')

    expect(await listDocuments(invitee, settlement)).toHaveLength(1)
  })

  it('for the Buyer who returns', async () => {
    const { owner, buyer, settlement } = await createPassport()
    await revokeMember(owner, settlement, buyer)

    await joinSettlement(owner, settlement, 'Buyer', buyer)

    expect(await listDocuments(buyer, settlement)).toHaveLength(1)
  })
})

describe('the prompt', () => {
  it('notifies the Buyer', async () => {
    const { buyer } = await createUnapprovedAdviser()

    expect((await listUnreadNotifications(buyer))[0]).toMatchObject({
      kind: 'Critical',
      summary: 'Tom Keane needs your approval to see your earlier personal documents',
    })
  })

  it('is read once the Buyer approves that member', async () => {
    const { owner, buyer, settlement, invitee } = await createUnapprovedAdviser()
    await joinSettlement(owner, settlement, 'Lawyer', await createAccount('Nora Walsh'))

    await approveMember(buyer, settlement, invitee).expect(200)

    const summaries = (await listUnreadNotifications(buyer)).map(({ summary }) => summary)
    expect(summaries.filter((summary) => summary.includes('approval'))).toEqual([
      'Nora needs your approval to see your earlier personal documents',
    ])
  })

  it('is not sent when approval would show the member nothing', async () => {
    const { owner, buyer, settlement } = await createPassport()

    await addMember(owner, settlement, 'Agent')

    expect(await listUnreadNotifications(buyer)).toMatchObject([{ type: 'MemberJoined' }])
  })

  it('is hidden from the owner', async () => {
    const { owner, settlement } = await createUnapprovedAdviser()

    const view = await readMemberView(owner, settlement)

    expect(JSON.stringify(view)).not.toContain('MemberApprovalRequested')
  })
})

describe('approving', () => {
  it('opens the earlier documents to the member', async () => {
    const { buyer, invitee, settlement, passport } = await createUnapprovedAdviser()

    await approveMember(buyer, settlement, invitee).expect(200)

    expect(await downloadFile(invitee, passport)).toEqual(SAMPLE_FILE.content)
  })

  it('opens nothing that is hidden from the member’s role', async () => {
    const { buyer, agent, settlement } = await createPassport()

    await approveMember(buyer, settlement, agent).expect(200)

    expect((await selectVisibleRows(agent)).documents).toEqual([])
  })

  it('notifies the member once when it is sent twice', async () => {
    const { buyer, invitee, settlement } = await createUnapprovedAdviser()
    await markRead(invitee)

    await approveMember(buyer, settlement, invitee).expect(200)
    await approveMember(buyer, settlement, invitee).expect(200)

    expect(await listUnreadNotifications(invitee)).toMatchObject([
      { summary: 'Erin approved you as Adviser' },
    ])
  })

  it.each(['owner', 'adviser', 'invitee'] as const)('is refused to the %s', async (callerName) => {
    const records = await createUnapprovedAdviser()

    await approveMember(records[callerName], records.settlement, records.invitee).expect(403)
  })
})
