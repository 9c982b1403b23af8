import type { Dependencies } from '../context.js'
import { isSessionLive, type Identity } from '../models/sessions.js'
import { ApiError } from '../utils/ApiError.js'

/** Checks the session as well as the signature, so that ending a session takes effect at once. */
export const authenticateToken = async (
  { accessTokens, database, getNow }: Dependencies,
  accessToken: string,
): Promise<Identity> => {
  const now = getNow()
  const identity = await accessTokens.verify(accessToken, now)
  if (!identity || !(await isSessionLive(database.system, identity.sessionId, now))) {
    throw new ApiError('UNAUTHENTICATED')
  }
  return identity
}
