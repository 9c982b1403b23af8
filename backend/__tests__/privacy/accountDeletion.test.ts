import { createAccount } from '../support/accounts.js'
import {
  deleteAccount,
  postLogin,
  postRefresh,
  postResetConfirmation,
  registerAccount,
  requestResetToken,
} from '../support/auth.js'
import { readDatabaseText } from '../support/catalog.js'
import { getDocument, postReview, uploadDocument } from '../support/documents.js'
import { listEvents, listUnreadNotifications } from '../support/feeds.js'
import { listMessages, openQuery } from '../support/propertyQueries.js'
import { createTask, getTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

const FORMER_MEMBER = { displayName: 'Former member' }

it('keeps the account when the password is wrong', async () => {
  const account = await createAccount()

  await account.delete('/me', { password: 'wrong password' }).expect(403, /WRONG_PASSWORD/)

  await account.get('/me').expect(200)
})

it('refuses the access token, refresh token, reset token and password at once', async () => {
  const account = await createAccount()
  const resetToken = await requestResetToken(account)

  await deleteAccount(account)

  await account.get('/settlements').expect(401)
  await postRefresh(account).expect(401)
  await postResetConfirmation(resetToken).expect(400)
  await postLogin(account.email).expect(401)
})

it('lets the email register again, with none of the former settlements', async () => {
  const { lawyer } = await createTeam()
  await deleteAccount(lawyer)

  const account = await registerAccount({ email: lawyer.email })

  await account.get('/settlements').expect(200, { items: [], nextCursor: null })
})

describe('the records of a deleted owner', () => {
  const createDeletedOwner = async () => {
    const { buyer, lawyer, settlement } = await createTeam('Lawyer')
    await lawyer.patch('/me', { displayName: 'Zofia Quill', pushOptIn: true }).expect(200)
    await requestResetToken(lawyer)
    const task = await createTask(lawyer, settlement, { assigneeId: buyer.id })
    const query = await openQuery(lawyer, settlement)
    const document = await uploadDocument(lawyer, settlement, { type: 'Contract' })
    await postReview(lawyer, document).expect(201)
    await deleteAccount(lawyer)
    return { buyer, lawyer, settlement, task, query, document }
  }

  it('say "Former member" in the feed', async () => {
    const { buyer, settlement } = await createDeletedOwner()

    expect((await listEvents(buyer, settlement)).at(-1)).toMatchObject({
      actor: FORMER_MEMBER,
      summary: 'Former member created the settlement',
    })
  })

  it('say "Former member" in notifications', async () => {
    const { buyer } = await createDeletedOwner()

    expect((await listUnreadNotifications(buyer)).at(-1)).toMatchObject({
      actor: FORMER_MEMBER,
      summary: 'New task from Former member',
    })
  })

  it('say "Former member" in messages', async () => {
    const { buyer, query } = await createDeletedOwner()

    expect(await listMessages(buyer, query)).toMatchObject([{ author: FORMER_MEMBER }])
  })

  it('say "Former member" in tasks', async () => {
    const { buyer, task } = await createDeletedOwner()

    expect((await getTask(buyer, task)).creator).toMatchObject(FORMER_MEMBER)
  })

  it('say "Former member" in a document’s history', async () => {
    const { buyer, document } = await createDeletedOwner()

    expect(await getDocument(buyer, document)).toMatchObject({
      versions: [{ uploader: FORMER_MEMBER }],
      reviews: [{ reviewer: FORMER_MEMBER }],
    })
  })

  it('hold neither the name nor the email in any table', async () => {
    const { lawyer } = await createDeletedOwner()

    expect(await readDatabaseText()).not.toMatch(new RegExp(`Zofia|Quill|${lawyer.email}`))
  })
})
