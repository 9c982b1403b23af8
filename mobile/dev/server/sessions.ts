import type { Session, User } from '@/types/api'

import { createId } from './builders/ids'
import type { Records, SessionRecord } from './records'
import { HttpError } from './types'

const getSessionUser = (records: Records, session?: SessionRecord): User => {
  const user = records.users.find(({ id }) => id === session?.userId)
  if (!user) throw new HttpError(401, { code: 'UNAUTHENTICATED', message: 'Please sign in again' })
  return user
}

export const findSession = (records: Records, accessToken = ''): SessionRecord | undefined =>
  records.sessions.find(({ accessTokens }) => accessTokens.includes(accessToken))

export const authenticateToken = (records: Records, accessToken?: string): User =>
  getSessionUser(records, findSession(records, accessToken))

export const issueAccessToken = (records: Records, refreshToken: string): Session => {
  const session = records.sessions.find((candidate) => candidate.refreshToken === refreshToken)
  const accessToken = createId()
  session?.accessTokens.push(accessToken)
  return { user: getSessionUser(records, session), accessToken, refreshToken }
}

export const createSession = (records: Records, userId: string): Session => {
  const refreshToken = createId()
  records.sessions.push({ userId, refreshToken, accessTokens: [] })
  return issueAccessToken(records, refreshToken)
}
