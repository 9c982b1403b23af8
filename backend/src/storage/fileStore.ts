import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto'
import { createReadStream, createWriteStream } from 'node:fs'
import { mkdir, rm } from 'node:fs/promises'
import { constants } from 'node:os'
import path from 'node:path'
import { Writable } from 'node:stream'
import { pipeline } from 'node:stream/promises'

import { ApiError } from '../utils/ApiError.js'
import { unwrapFileKey, wrapFileKey, type MasterKeys, type WrappedKey } from './keyWrapping.js'

/** What decrypts a file. The file on disk holds the ciphertext alone. */
export interface StoredFile extends WrappedKey {
  storagePath: string
  iv: Buffer
  authTag: Buffer
}

export type PlaintextWriter = (destination: Writable) => Promise<void>

export interface FileStore {
  /** Encrypts `content` with a new key, and resolves once the file is flushed to disk. */
  writeFile: (storagePath: string, content: AsyncIterable<Buffer>) => Promise<StoredFile>
  /** Authenticates the whole file first, so that no byte of a damaged one is ever written out. */
  openFile: (file: StoredFile) => Promise<PlaintextWriter>
  removeFile: (storagePath: string) => Promise<void>
}

const ALGORITHM = 'aes-256-gcm'
const KEY_BYTES = 32
const IV_BYTES = 12

export const createStoragePath = (): string => `${randomUUID()}.enc`

const createDiscardingStream = (): Writable =>
  new Writable({ write: (_chunk, _encoding, callback) => callback() })

const toWriteError = (cause: NodeJS.ErrnoException): Error => {
  if (!cause.syscall) return cause

  // Node has no `code` name for an exceeded disk quota.
  const isFull = cause.code === 'ENOSPC' || cause.errno === -constants.errno.EDQUOT
  return new ApiError(isFull ? 'STORAGE_FULL' : 'STORAGE_UNAVAILABLE', { cause })
}

const toReadError = (cause: NodeJS.ErrnoException): ApiError => {
  if (cause.code === 'ENOENT') return new ApiError('FILE_MISSING', { cause })
  // Any other failed system call is a fault of the storage volume, and the file may be intact.
  return new ApiError(cause.syscall ? 'STORAGE_UNAVAILABLE' : 'FILE_CORRUPT', { cause })
}

/** `activeKeyVersion` keeps new files on an older master key until every process has the newest. */
export const createFileStore = async (
  directory: string,
  masterKeys: MasterKeys,
  activeKeyVersion?: number,
): Promise<FileStore> => {
  await mkdir(directory, { recursive: true, mode: 0o700 })
  const resolvePath = (storagePath: string): string => path.join(directory, storagePath)

  return {
    writeFile: async (storagePath, content) => {
      const fileKey = randomBytes(KEY_BYTES)
      const iv = randomBytes(IV_BYTES)
      const cipher = createCipheriv(ALGORITHM, fileKey, iv)
      await pipeline(
        content,
        cipher,
        createWriteStream(resolvePath(storagePath), { flags: 'wx', mode: 0o600, flush: true }),
      ).catch((cause) => {
        throw toWriteError(cause)
      })
      return {
        storagePath,
        iv,
        authTag: cipher.getAuthTag(),
        ...wrapFileKey(masterKeys, fileKey, activeKeyVersion),
      }
    },

    openFile: async (file) => {
      const fileKey = unwrapFileKey(masterKeys, file)
      const writePlaintext: PlaintextWriter = (destination) =>
        pipeline(
          createReadStream(resolvePath(file.storagePath)),
          createDecipheriv(ALGORITHM, fileKey, file.iv).setAuthTag(file.authTag),
          destination,
        )

      await writePlaintext(createDiscardingStream()).catch((cause: NodeJS.ErrnoException) => {
        throw toReadError(cause)
      })
      return writePlaintext
    },

    removeFile: (storagePath) => rm(resolvePath(storagePath), { force: true }),
  }
}
