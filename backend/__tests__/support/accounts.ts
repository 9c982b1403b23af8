import { randomUUID } from 'node:crypto'

import { addYears } from 'date-fns'

import { createSecretToken, hashPassword, hashToken } from '../../src/auth/secrets.js'
import { saveEmailState } from '../../src/models/emailAddresses.js'
import { insertSession } from '../../src/models/sessions.js'
import { insertUser } from '../../src/models/users.js'
import { readClock } from './clock.js'
import { anonymous, database, dependencies } from './testServer.js'

export const PASSWORD = 'correct horse battery'
const passwordHash = await hashPassword(PASSWORD)

export const createEmail = () => `${randomUUID()}@example.com`

/** Each method returns a supertest request that carries `accessToken`. */
export const createClient = (accessToken: string) => {
  const createMethod =
    (method: 'get' | 'post' | 'patch' | 'delete') => (path: string, body?: object) => {
      const request = anonymous[method](path).auth(accessToken, { type: 'bearer' })
      return body ? request.send(body) : request
    }

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  }
}

/** A confirmed user without consents, whose access token outlasts any move of the clock. */
export const createAccount = async (displayName = 'Erin Byrne') => {
  const now = readClock()
  const email = createEmail()
  const user = await insertUser(database.system, {
    email,
    displayName,
    passwordHash,
    createdAt: now,
  })
  await saveEmailState(database.system, user!.id, { ...user!, isEmailConfirmed: true })

  const refreshToken = createSecretToken()
  const identity = await insertSession(database.system, user!.id, hashToken(refreshToken), now)
  const accessToken = await dependencies.accessTokens.sign(identity, addYears(now, 1))

  return { id: identity.userId, email, accessToken, refreshToken, ...createClient(accessToken) }
}

export type Account = Awaited<ReturnType<typeof createAccount>>
