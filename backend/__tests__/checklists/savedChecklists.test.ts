import { MAX_CHECKLISTS_PER_USER } from '../../src/config/limits.js'
import { createAccount, PASSWORD, type Account } from '../support/accounts.js'
import { selectStoredRows } from '../support/catalog.js'
import { addChecklist, buildItem, buildRequestItem } from '../support/checklists.js'
import { exportData } from '../support/dataExport.js'
import { leaveSettlement } from '../support/members.js'
import { createTeam } from '../support/team.js'

const postSavedChecklist = (user: Account, fields = {}) =>
  user.post('/me/checklists', { name: 'My purchase', items: [buildItem()], ...fields })

const saveChecklist = async (user: Account, fields = {}) =>
  (await postSavedChecklist(user, fields).expect(200)).body

const listSavedChecklists = async (user: Account) =>
  (await user.get('/me/checklists?role=Lawyer').expect(200)).body.savedChecklists

it('replaces the name and items of the checklist with the same id', async () => {
  const user = await createAccount()
  const { id } = await saveChecklist(user)

  await saveChecklist(user, { id, name: 'Apartment', items: [buildRequestItem()] })

  expect(await listSavedChecklists(user)).toMatchObject([
    { id, name: 'Apartment', items: [buildRequestItem()] },
  ])
})

it('deletes a checklist, also on a repeat', async () => {
  const user = await createAccount()
  const { id } = await saveChecklist(user)

  await user.delete(`/me/checklists/${id}`).expect(204)
  await user.delete(`/me/checklists/${id}`).expect(204)

  expect(await listSavedChecklists(user)).toEqual([])
})

it('lets no other user list, replace or delete it', async () => {
  const [user, otherUser] = [await createAccount(), await createAccount()]
  const checklist = await saveChecklist(user)

  await saveChecklist(otherUser, { id: checklist.id, name: 'Other' })
  await otherUser.delete(`/me/checklists/${checklist.id}`).expect(204)

  expect(await listSavedChecklists(otherUser)).toEqual([])
  expect(await listSavedChecklists(user)).toEqual([checklist])
})

it('refuses a second checklist with the same name', async () => {
  const user = await createAccount()
  await saveChecklist(user)

  const { body } = await postSavedChecklist(user, { name: ' my  Purchase' }).expect(409)

  expect(body.code).toBe('CHECKLIST_NAME_TAKEN')
})

it('refuses a new checklist at the limit, but not an update', async () => {
  const user = await createAccount()
  const { id } = await saveChecklist(user)
  for (let index = 1; index < MAX_CHECKLISTS_PER_USER; index++) {
    await saveChecklist(user, { name: `Checklist ${index}` })
  }

  const { body } = await postSavedChecklist(user, { name: 'One more' }).expect(409)

  expect(body.code).toBe('CHECKLIST_LIMIT_REACHED')
  await postSavedChecklist(user, { id }).expect(200)
})

it('exports saved checklists', async () => {
  const user = await createAccount()
  const checklist = await saveChecklist(user)

  expect((await exportData(user)).checklists).toEqual([checklist])
})

it('exports the titles that a former member added from a checklist', async () => {
  const { lawyer, settlement } = await createTeam()
  await addChecklist(lawyer, settlement, [buildItem()])
  await leaveSettlement(lawyer, settlement).expect(204)

  expect((await exportData(lawyer)).formerSettlementTexts).toMatchObject([
    { title: 'Book a survey' },
  ])
})

it("deletes an account's checklists and submissions", async () => {
  const { lawyer, settlement } = await createTeam()
  await saveChecklist(lawyer)
  await addChecklist(lawyer, settlement, [buildItem()])

  await lawyer.delete('/me').send({ password: PASSWORD }).expect(204)

  const rows = await selectStoredRows()
  expect([...rows.saved_checklists!, ...rows.checklist_submissions!].join()).not.toContain(
    lawyer.id,
  )
})
