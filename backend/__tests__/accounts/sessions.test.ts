import { addMinutes } from 'date-fns'

import { createClient } from '../support/accounts.js'
import { postRefresh, registerAccount, startSession } from '../support/auth.js'
import { getTimeInHours, setClock, START_TIME } from '../support/clock.js'

const setClockToDay = (dayCount: number) => setClock(getTimeInHours(dayCount * 24))

describe('an access token', () => {
  it.each([
    [14, 200],
    [16, 401],
  ])('after %i minutes gets %i', async (minuteCount, expectedStatus) => {
    const account = await registerAccount()

    setClock(addMinutes(START_TIME, minuteCount))

    await account.get('/me').expect(expectedStatus)
  })

  it('is replaced by a refresh after it has expired', async () => {
    const account = await registerAccount()
    setClockToDay(1)

    const { body } = await postRefresh(account).expect(200)

    await createClient(body.accessToken).get('/me').expect(200)
  })
})

describe('a refresh token', () => {
  it('works again after a lost response', async () => {
    const account = await registerAccount()
    await postRefresh(account).expect(200)

    await postRefresh(account).expect(200)
  })

  it('is refused if it is unknown', async () => {
    await postRefresh({ refreshToken: 'unknown' }).expect(401)
  })

  it('is not accepted as an access token', async () => {
    const { refreshToken } = await registerAccount()

    await createClient(refreshToken).get('/me').expect(401)
  })

  it.each([
    [29.9, 200],
    [30.1, 401],
  ])('unused for %d days gets %i', async (dayCount, expectedStatus) => {
    const account = await registerAccount()

    setClockToDay(dayCount)

    await postRefresh(account).expect(expectedStatus)
  })

  it('expires after 180 days of regular use', async () => {
    const account = await registerAccount()
    for (const dayCount of [29, 58, 87, 116, 145, 174, 179.9]) {
      setClockToDay(dayCount)
      await postRefresh(account).expect(200)
    }

    setClockToDay(180.1)

    await postRefresh(account).expect(401)
  })
})

describe('signing out', () => {
  it('ends both tokens at once', async () => {
    const account = await registerAccount()

    await account.post('/auth/logout').expect(204)

    await account.get('/me').expect(401)
    await postRefresh(account).expect(401)
  })

  it('keeps the session of another device', async () => {
    const account = await registerAccount()
    const otherSession = await startSession(account)

    await account.post('/auth/logout').expect(204)

    await otherSession.get('/me').expect(200)
  })
})
