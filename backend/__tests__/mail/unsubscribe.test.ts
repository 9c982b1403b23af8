import { jest } from '@jest/globals'

import type { ReceivedMail } from '../../dev/smtpServer.js'
import { deleteAccount, requestResetToken } from '../support/auth.js'
import { sendDigestsAtMinutes } from '../support/digests.js'
import { listMail } from '../support/mailbox.js'
import { createTask } from '../support/tasks.js'
import { createTeam, type Team } from '../support/team.js'
import { anonymous, database, logLines, settings } from '../support/testServer.js'

let team: Team
let mail: ReceivedMail
let url: string
let path: string

const isSubscribed = async () => (await team.lawyer.get('/me').expect(200)).body.emailOptIn

beforeEach(async () => {
  team = await createTeam()
  await createTask(team.buyer, team.settlement, { assigneeId: team.lawyer.id })
  await sendDigestsAtMinutes([0, 1])
  mail = listMail(team.lawyer)[0]!
  url = /^<(https:\S+)>$/.exec(mail.headers['list-unsubscribe']!)![1]!
  path = url.replace(settings.PUBLIC_URL, '')
})

it('offers the URL for one click, and in the footer of both parts', () => {
  expect(mail.headers['list-unsubscribe-post']).toBe('List-Unsubscribe=One-Click')
  expect(mail.text).toContain(`Stop these emails:\n${url}`)
  expect(mail.html).toContain(`href="${url}"`)
})

it.each([
  ['URL-encoded', () => anonymous.post(path).send('List-Unsubscribe=One-Click')],
  ['multipart', () => anonymous.post(path).field('List-Unsubscribe', 'One-Click')],
])('turns email off on a %s one-click POST', async (_encoding, sendRequest) => {
  await sendRequest().expect(200)

  expect(await isSubscribed()).toBe(false)
})

it('changes nothing on a GET', async () => {
  await anonymous.get(path).expect(200, /<form method="post">/)

  expect(await isSubscribed()).toBe(true)
})

it('still sends a password reset, which has no unsubscribe link', async () => {
  await anonymous.post(path).expect(200)

  await requestResetToken(team.lawyer)

  expect(listMail(team.lawyer)[1]!.headers).not.toHaveProperty('list-unsubscribe')
})

it.each([
  ['names another user', () => path.replace(team.lawyer.id, team.buyer.id)],
  ['is cut off', () => path.slice(0, -1)],
  ['is malformed', () => '/unsubscribe?token=%00é'],
  ['is missing', () => '/unsubscribe'],
])('refuses a token that %s', async (_description, getPath) => {
  await anonymous.post(getPath()).expect(404, /This link no longer works/)
})

it('refuses the token of a deleted account', async () => {
  await deleteAccount(team.lawyer)

  await anonymous.post(path).expect(404)
})

it('refuses a token that was sent to the account’s previous address', async () => {
  await database.system.execute("UPDATE users SET email = 'new.' || email WHERE id = $1", [
    team.lawyer.id,
  ])

  await anonymous.post(path).expect(404)
})

it('shows a database failure as a page, and logs it without the token', async () => {
  jest.spyOn(database.system, 'queryOptionalRow').mockRejectedValueOnce(new Error('Outage'))

  await anonymous.post(path).expect(503, /That didn’t go through/)

  expect(logLines.at(-1)).toContain('Link page failed')
  expect(logLines.join()).not.toContain(path.slice(-64))
})
