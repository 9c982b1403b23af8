import { cryptoGateway } from '@/gateways/cryptoGateway'

import { nodeCryptoGateway } from '../../dev/fakes/nodeCryptoGateway'

// The part of expo-crypto's AES API that both native modules implement, on WebCrypto.
jest.mock('expo-crypto', () => {
  const { randomBytes, subtle } = jest.requireActual('node:crypto')
  const name = 'AES-GCM'

  return {
    AESEncryptionKey: {
      generate: async () => ({ encoded: async (encoding) => randomBytes(32).toString(encoding) }),
      import: (key, encoding) =>
        subtle.importKey('raw', Buffer.from(key, encoding), name, false, ['encrypt', 'decrypt']),
    },
    AESSealedData: {
      fromParts: (iv, data) => ({
        iv: Buffer.from(iv, 'base64'),
        data: Buffer.from(data, 'base64'),
      }),
    },
    aesEncryptAsync: async (plaintext, key) => {
      const iv = randomBytes(12)
      const data = Buffer.from(await subtle.encrypt({ name, iv }, key, plaintext))
      return { combined: async (encoding) => Buffer.concat([iv, data]).toString(encoding) }
    },
    aesDecryptAsync: async ({ iv, data }, key) =>
      Uint8Array.from(Buffer.from(await subtle.decrypt({ name, iv }, key, data))),
  }
})

describe.each([
  ['cryptoGateway', cryptoGateway],
  ['nodeCryptoGateway', nodeCryptoGateway],
])('%s', (_name, { generateKey, encrypt, decrypt }) => {
  it.each(['14 Harbour View', 'Договор Müller 🏠', ''])('round-trips %j', async (plaintext) => {
    const key = await generateKey()

    expect(await decrypt(key, await encrypt(key, plaintext))).toBe(plaintext)
  })

  it('rejects a ciphertext with one modified byte', async () => {
    const key = await generateKey()
    const bytes = Buffer.from(await encrypt(key, '14 Harbour View'), 'base64')

    bytes[15] ^= 1

    await expect(decrypt(key, bytes.toString('base64'))).rejects.toThrow()
  })

  it('rejects a ciphertext encrypted under another key', async () => {
    const ciphertext = await encrypt(await generateKey(), '14 Harbour View')

    await expect(decrypt(await generateKey(), ciphertext)).rejects.toThrow()
  })
})
