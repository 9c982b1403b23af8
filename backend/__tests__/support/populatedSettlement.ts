import { createAccount, type Account } from './accounts.js'
import { dispatchAlertsAtHour } from './alerts.js'
import { addChecklist, buildItem } from './checklists.js'
import { getTimeInHours } from './clock.js'
import { postReview, uploadDocument } from './documents.js'
import { createInvite, redeemInvite, revokeMember, transferOwnership } from './members.js'
import { openQuery, postReply } from './propertyQueries.js'
import { createSettlement } from './settlements.js'
import { getStage } from './stages.js'
import { createTask, requestDocument } from './tasks.js'

/** Part of every text in a populated settlement, so that one search finds any leak. */
export const CONFIDENTIAL_TEXT = 'Confidential'

/** Its own settlement exposes a check that accepts a membership of any settlement. */
export const createAccountWithSettlement = async () => {
  const account = await createAccount('Priya Nair')
  await createSettlement(account, { role: 'Lawyer' })
  return account
}

/** A settlement with every kind of record. `owner`, its Lawyer, may do anything with each one. */
export const createPopulatedSettlement = async (owner: Account) => {
  const title = CONFIDENTIAL_TEXT
  const settlement = await createSettlement(owner, { role: 'Lawyer', address: `1 ${title} Road` })
  const buyer = await createAccount(`${title} Buyer`)
  const usedInvite = await createInvite(owner, settlement, 'Buyer')
  await redeemInvite(buyer, usedInvite).expect(200)
  const invite = await createInvite(owner, settlement, 'Agent')

  const stage = getStage(settlement, 'TitleSearch')
  await owner
    .patch(`/stages/${stage.id}`, { note: title, dueDate: '2027-01-10' })
    .set('Idempotency-Key', 'first-edit')
    .expect(200)
  const task = await createTask(owner, settlement, { title, dueAt: getTimeInHours(47) })
  const buyerTask = await createTask(owner, settlement, { title, assigneeId: buyer.id })
  await owner.post(`/tasks/${task.id}/comments`, { body: title }).expect(201)
  await addChecklist(owner, settlement, [buildItem({ title: `${title} item` })])
  await dispatchAlertsAtHour(0)

  const request = await requestDocument(owner, settlement, owner, {
    linkedDocType: 'Contract',
    title,
  })
  const document = await uploadDocument(owner, settlement, {
    type: 'Contract',
    title,
    requestId: request.id,
  })
  await postReview(owner, document, { comment: title }).expect(201)
  const propertyQuery = await openQuery(owner, settlement, { title, body: title })
  await postReply(buyer, propertyQuery, { body: title }).expect(201)

  return {
    owner,
    buyer,
    settlement,
    invite,
    usedInvite,
    stage,
    task,
    buyerTask,
    document,
    propertyQuery,
  }
}

export type PopulatedSettlement = Awaited<ReturnType<typeof createPopulatedSettlement>>

/** The Buyer takes over, revokes the author of every record, and replaces the deleted invite. */
export const revokeFirstOwner = async ({ owner, buyer, settlement }: PopulatedSettlement) => {
  await transferOwnership(owner, settlement, buyer).expect(200)
  await revokeMember(buyer, settlement, owner)
  await createInvite(buyer, settlement, 'Agent')
}

/** For `describe.each`: the ways to create a populated settlement that `user` has no access to. */
export const EXCLUSION_CASES = [
  {
    userKind: 'non-member',
    createInaccessibleSettlement: async () => createPopulatedSettlement(await createAccount()),
  },
  {
    userKind: 'revoked member',
    createInaccessibleSettlement: async (user: Account) => {
      const records = await createPopulatedSettlement(user)
      await revokeFirstOwner(records)
      return records
    },
  },
]
