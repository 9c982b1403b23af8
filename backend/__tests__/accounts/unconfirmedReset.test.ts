import { sendAccountMail } from '../../src/jobs/sendAccountMail.js'
import { matchesFirstLine } from '../../src/rules/propertyAddress.js'
import { NEW_PASSWORD, postLogin, registerAccount, requestResetToken } from '../support/auth.js'
import { getTimeInHours, readClock, setClock } from '../support/clock.js'
import { createSettlement } from '../support/settlements.js'
import { anonymous, dependencies } from '../support/testServer.js'

const FIRST_LINE = '14 Harbour View'

const postReset = (token: string, propertyAddress?: string) =>
  anonymous.post('/auth/reset-confirm').send({ token, password: NEW_PASSWORD, propertyAddress })

const startReset = async () => {
  const account = await registerAccount()
  await sendAccountMail(dependencies, readClock())
  return { account, token: await requestResetToken(account) }
}

const startMemberReset = async () => {
  const { account, token } = await startReset()
  await createSettlement(account, { address: `${FIRST_LINE}, Howth` })
  return { account, token }
}

const postWrongAddresses = async (token: string, attemptCount: number) => {
  const attempts = Array.from({ length: attemptCount }, () => postReset(token, '1 Mill Lane'))
  return (await Promise.all(attempts)).map(({ body }) => body.code)
}

it('asks nothing more of an account without a settlement', async () => {
  await postReset((await startReset()).token).expect(204)
})

it("keeps a member's password when the token comes alone", async () => {
  const { account, token } = await startMemberReset()

  expect((await postReset(token)).body.code).toBe('PROPERTY_ADDRESS_REQUIRED')

  await postLogin(account.email).expect(200)
})

it('accepts the first line on the fifth try, and confirms the email', async () => {
  const { account, token } = await startMemberReset()
  await postWrongAddresses(token, 4)

  await postReset(token, FIRST_LINE).expect(204)

  expect((await postLogin(account.email, NEW_PASSWORD)).body.user.isEmailConfirmed).toBe(true)
})

it('counts concurrent wrong answers', async () => {
  const codes = await postWrongAddresses((await startMemberReset()).token, 8)

  expect(codes.filter((code) => code === 'WRONG_PROPERTY_ADDRESS')).toHaveLength(4)
})

it.each([
  [23, 403],
  [25, 204],
])('answers a new token %d hours after five wrong answers with %d', async (hourCount, status) => {
  const { account, token } = await startMemberReset()
  await postWrongAddresses(token, 5)
  setClock(getTimeInHours(hourCount))

  await postReset(await requestResetToken(account), FIRST_LINE).expect(status)
})

it.each([
  ['14 Harbour View, Howth', ' 14 harbour  view. ', true],
  ['14 Harbour View, Howth', '14 Harbour View, Howth', true],
  ['14 Harbour View\nHowth', '14 Harbour View', true],
  ['12 Main Street, Cork', '12 Main St.', true],
  ['Hauptstraße 5, Köln', 'hauptstrasse 5', true],
  ['Apartment B, 12 Main Street, Cork', 'Apt B 12 Main Street', true],
  ['Flat 2/1, 40 Byres Road, Glasgow', '40 Byres Road', true],
  ['Flat 2/1, 40 Byres Road, Glasgow', 'Flat 2/1', false],
  ['14, Harbour View, Howth', '14', false],
  ['14, Main Street, Howth', 'Main Street', false],
  ['14 Harbour View, Howth', '14 Harbour', false],
  ['14 Harbour View, Howth', '4 Harbour View', false],
  ['14 Harbour View, Howth', 'Howth', false],
  ['14 Harbour View, Howth', '...', false],
])('compares %j with the answer %j as %s', (address, answer, isMatch) => {
  expect(matchesFirstLine(address, answer)).toBe(isMatch)
})
