import { subtle } from 'node:crypto'

import { addMinutes, fromUnixTime } from 'date-fns'
import { errors, jwtVerify, SignJWT } from 'jose'
import { LRUCache } from 'lru-cache'

import { ACCESS_TOKEN_LIFETIME_MINUTES } from '../config/durations.js'
import type { Identity } from '../models/sessions.js'

export interface AccessTokens {
  sign: (identity: Identity, now: Date) => Promise<string>
  /** Returns undefined for a malformed, forged or expired token. */
  verify: (token: string, now: Date) => Promise<Identity | undefined>
}

type Claims = { sub: string; sid: string; exp: number }

const MAX_CACHED_TOKEN_COUNT = 10_000

export const createAccessTokens = async (secret: string): Promise<AccessTokens> => {
  const key = await subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  )

  // A phone repeats one token for 15 minutes, and checking its signature costs more than a query.
  const verifiedClaims = new LRUCache<string, Claims>({ max: MAX_CACHED_TOKEN_COUNT })

  const verifyClaims = async (token: string, now: Date): Promise<Claims | undefined> => {
    try {
      const options = { algorithms: ['HS256'], currentDate: now }
      const { payload } = await jwtVerify<Claims>(token, key, options)
      verifiedClaims.set(token, payload)
      return payload
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined
      throw error
    }
  }

  return {
    sign: ({ userId, sessionId }, now) =>
      new SignJWT({ sub: userId, sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(addMinutes(now, ACCESS_TOKEN_LIFETIME_MINUTES))
        .sign(key),

    verify: async (token, now) => {
      const claims = verifiedClaims.get(token) ?? (await verifyClaims(token, now))
      if (!claims || fromUnixTime(claims.exp) <= now) return undefined
      return { userId: claims.sub, sessionId: claims.sid }
    },
  }
}
