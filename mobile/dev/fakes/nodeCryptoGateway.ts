import { Buffer } from 'node:buffer'
import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto'

import type { CryptoGateway } from '@/gateways/types'

const ALGORITHM = 'aes-256-gcm'
const KEY_BYTES = 32
const NONCE_BYTES = 12
const TAG_BYTES = 16

/** Real AES-GCM for Jest, where expo-crypto has no native module. */
export const nodeCryptoGateway: CryptoGateway = {
  createId: () => randomUUID(),

  generateKey: async () => randomBytes(KEY_BYTES).toString('base64'),

  encrypt: async (key, plaintext) => {
    const nonce = randomBytes(NONCE_BYTES)
    const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'base64'), nonce)
    const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]
    return Buffer.concat(parts).toString('base64')
  },

  decrypt: async (key, ciphertext) => {
    const bytes = Buffer.from(ciphertext, 'base64')
    const nonce = bytes.subarray(0, NONCE_BYTES)
    const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, 'base64'), nonce)
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES))
    const parts = [decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]
    return Buffer.concat(parts).toString()
  },
}
