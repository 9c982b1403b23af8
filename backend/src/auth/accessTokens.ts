import { subtle } from 'node:crypto'

import { addMinutes } from 'date-fns'
import { errors, jwtVerify, SignJWT } from 'jose'

import { ACCESS_TOKEN_LIFETIME_MINUTES } from '../config/durations.js'

export interface Identity {
  userId: string
  sessionId: string
}

export interface AccessTokens {
  sign: (identity: Identity, now: Date) => Promise<string>
  /** Returns undefined for a malformed, forged or expired token. */
  verify: (token: string, now: Date) => Promise<Identity | undefined>
}

export const createAccessTokens = async (secret: string): Promise<AccessTokens> => {
  const key = await subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  )

  return {
    sign: ({ userId, sessionId }, now) =>
      new SignJWT({ sub: userId, sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(addMinutes(now, ACCESS_TOKEN_LIFETIME_MINUTES))
        .sign(key),

    verify: async (token, now) => {
      try {
        const { payload } = await jwtVerify<{ sub: string; sid: string }>(token, key, {
          algorithms: ['HS256'],
          currentDate: now,
        })
        return { userId: payload.sub, sessionId: payload.sid }
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined
        throw error
      }
    },
  }
}
