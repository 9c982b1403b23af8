import { createAccount } from '../support/accounts.js'
import { listEvents } from '../support/feeds.js'
import { createTeam } from '../support/team.js'

it('saves the display name without extra spaces', async () => {
  const account = await createAccount()

  await account.patch('/me', { displayName: ' Erin  Ní Bhroin ' }).expect(200)

  expect((await account.get('/me')).body.displayName).toBe('Erin Ní Bhroin')
})

it('shows other members the new name in past events', async () => {
  const { buyer, lawyer, settlement } = await createTeam()

  await buyer.patch('/me', { displayName: 'Maeve Byrne' }).expect(200)

  const [event] = await listEvents(lawyer, settlement, { kind: 'Settlement' })
  expect(event!.summary).toBe('Maeve created the settlement')
})

it('keeps the toggles that a change does not name', async () => {
  const account = await createAccount()
  await account.patch('/me', { emailOptIn: false, notifPrefs: { Deadline: false } }).expect(200)

  const response = await account.patch('/me', { notifPrefs: { Query: false } }).expect(200)

  expect(response.body).toMatchObject({
    emailOptIn: false,
    notifPrefs: { Deadline: false, Query: false, TaskUpdate: true },
  })
})

it.each([
  ['a toggle for Critical notifications', { notifPrefs: { Critical: false } }],
  ['a change of email', { email: 'other@example.com' }],
  ['an empty display name', { displayName: '' }],
])('refuses %s', async (_description, body) => {
  const account = await createAccount()

  await account.patch('/me', body).expect(400)
})
