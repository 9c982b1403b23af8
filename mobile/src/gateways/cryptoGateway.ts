import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto'

import type { CryptoGateway } from '@/gateways/types'

/** The 12-byte nonce encodes to 16 base64 characters, with no padding. */
const NONCE_BASE64_LENGTH = 16
const TAG_BYTES = 16

export const cryptoGateway: CryptoGateway = {
  createId: () => randomUUID(),

  generateKey: async () => (await AESEncryptionKey.generate()).encoded('base64'),

  encrypt: async (key, plaintext) => {
    const aesKey = await AESEncryptionKey.import(key, 'base64')
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), aesKey)
    return sealedData.combined('base64')
  },

  decrypt: async (key, ciphertext) => {
    const aesKey = await AESEncryptionKey.import(key, 'base64')
    // On Android, `fromParts` accepts base64 and `fromCombined` does not.
    const sealedData = AESSealedData.fromParts(
      ciphertext.slice(0, NONCE_BASE64_LENGTH),
      ciphertext.slice(NONCE_BASE64_LENGTH),
      TAG_BYTES,
    )
    return new TextDecoder().decode(await aesDecryptAsync(sealedData, aesKey))
  },
}
