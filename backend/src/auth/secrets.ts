import { createHash, randomBytes } from 'node:crypto'

import { hash, verify } from '@node-rs/argon2'

/** 160 random bits, in hex so that a double tap selects the whole token. */
export const createSecretToken = (): string => randomBytes(20).toString('hex')

export const hashToken = (token: string): string => createHash('sha256').update(token).digest('hex')

/** Salted Argon2id. */
export const hashPassword = (password: string): Promise<string> => hash(password)

/** Takes as long without a `passwordHash`, so that timing does not reveal unknown emails. */
export const verifyPassword = async (
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> => {
  if (passwordHash) return verify(passwordHash, password)

  await hashPassword(password)
  return false
}
