import { createCipheriv, createDecipheriv } from 'node:crypto'

/** 256-bit keys by version. By default the highest version wraps new file keys. */
export type MasterKeys = ReadonlyMap<number, Buffer>

export interface WrappedKey {
  wrappedKey: Buffer
  masterKeyVersion: number
}

// AES key wrap, with the initial value that RFC 3394 prescribes.
const ALGORITHM = 'id-aes256-wrap'
const INITIAL_VALUE = Buffer.alloc(8, 0xa6)

export const getNewestKeyVersion = (masterKeys: MasterKeys): number =>
  Math.max(...masterKeys.keys())

const getMasterKey = (masterKeys: MasterKeys, version: number): Buffer => {
  const masterKey = masterKeys.get(version)
  if (!masterKey) throw new Error(`MASTER_KEYS has no key with version ${version}`)
  return masterKey
}

export const wrapFileKey = (
  masterKeys: MasterKeys,
  fileKey: Buffer,
  masterKeyVersion = getNewestKeyVersion(masterKeys),
): WrappedKey => {
  const masterKey = getMasterKey(masterKeys, masterKeyVersion)
  const cipher = createCipheriv(ALGORITHM, masterKey, INITIAL_VALUE)
  return { wrappedKey: Buffer.concat([cipher.update(fileKey), cipher.final()]), masterKeyVersion }
}

export const unwrapFileKey = (
  masterKeys: MasterKeys,
  { wrappedKey, masterKeyVersion }: WrappedKey,
): Buffer => {
  const masterKey = getMasterKey(masterKeys, masterKeyVersion)
  const decipher = createDecipheriv(ALGORITHM, masterKey, INITIAL_VALUE)
  return Buffer.concat([decipher.update(wrappedKey), decipher.final()])
}
