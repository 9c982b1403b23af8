import { randomBytes } from 'node:crypto'
import { crc32, deflateSync } from 'node:zlib'

export const MEGABYTE = 1024 * 1024

/** A PDF header followed by random bytes, so that no two files are equal. */
export const createPdf = (sizeBytes = 1024) =>
  Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(sizeBytes)], sizeBytes)

const encodeUint32 = (value: number) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex')

export const createPngChunk = (type: string, data: Buffer) => {
  const body = Buffer.concat([Buffer.from(type), data])
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))])
}

/** One grey pixel. `ancillaryChunks` come before the image data. */
export const createPng = (...ancillaryChunks: Buffer[]) =>
  Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    createPngChunk('IHDR', Buffer.from('00000001000000010800000000', 'hex')),
    ...ancillaryChunks,
    createPngChunk('IDAT', deflateSync(Buffer.from([0, 128]))),
    createPngChunk('IEND', Buffer.alloc(0)),
  ])

/** The start marker, a JFIF segment and the end marker. */
export const JPEG_CONTENT = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex')

/** The file type box with which an iPhone photo starts. */
export const HEIC_CONTENT = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')
