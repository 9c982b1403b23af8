import { gzipSync } from 'node:zlib'

import { MAX_FILE_BYTES, MAX_JSON_BYTES } from '../../src/config/limits.js'
import { createAccount } from '../support/accounts.js'
import {
  createFilePart,
  createTextPart,
  FORM_CONTENT_TYPE,
  FORM_END,
} from '../support/multipartBodies.js'
import { getBodySchema, operations, startRequest, type Operation } from '../support/openApi.js'
import { createPopulatedSettlement } from '../support/populatedSettlement.js'
import { listStoredFiles } from '../support/storedFiles.js'
import { createValidInput } from '../support/validInputs.js'

const records = await createPopulatedSettlement(await createAccount())

const sendRawBody = async (operation: Operation, content: string | Buffer, headers: object) => {
  const input = await createValidInput(operation, records)
  const { status, body } = await startRequest(operation, input, records.owner)
    .set({ ...headers })
    .serialize((bytes) => bytes)
    .send(Buffer.from(content))
  return `${status} ${body.message}`
}

const OVERSIZED_JSON = JSON.stringify({ text: 'x'.repeat(MAX_JSON_BYTES) })
const GZIP_HEADERS = { 'Content-Encoding': 'gzip' }

const requiresJsonBody = (operation: Operation) =>
  operation.requestBody?.required && getBodySchema(operation, 'json')

describe.each(operations.filter(requiresJsonBody))('$operationId', (operation) => {
  const sendJson = (content: string | Buffer, headers: object) =>
    sendRawBody(operation, content, { 'Content-Type': 'application/json', ...headers })

  it.each([
    ['truncated JSON', '{"title":', {}],
    ['null', 'null', {}],
    ['deeply nested arrays', `${'['.repeat(20_000)}${']'.repeat(20_000)}`, {}],
    ['binary data', Buffer.from([0xff, 0xfe, 0x00]), {}],
    ['a URL-encoded form', 'a=1', { 'Content-Type': 'application/x-www-form-urlencoded' }],
    ['a malformed media type', '{}', { 'Content-Type': ';;' }],
    ['an unknown charset', '{}', { 'Content-Type': 'application/json; charset=utf-99' }],
    ['an unknown encoding', '{}', { 'Content-Encoding': 'unknown' }],
    ['invalid gzip', '{}', GZIP_HEADERS],
  ])('names the body for %s', async (_description, content, headers) => {
    expect(await sendJson(content, headers)).toMatch(/^400 body: /)
  })

  it.each([
    ['an oversized body', OVERSIZED_JSON, {}],
    ['a body that is oversized once decompressed', gzipSync(OVERSIZED_JSON), GZIP_HEADERS],
  ])('names the limit for %s', async (_description, content, headers) => {
    expect(await sendJson(content, headers)).toBe('413 The request is larger than 100 KB.')
  })
})

describe.each(operations.filter((operation) => getBodySchema(operation, 'multipart')))(
  '$operationId',
  (operation) => {
    const fieldParts = createTextPart('type', 'Contract') + createTextPart('title', 'Contract')
    const filePart = createFilePart('contract.pdf', '%PDF-1.4')
    const createForm = (...parts: string[]) => [fieldParts, ...parts, FORM_END].join('')

    it.each([
      ['an empty body', '', /^400 (body|file): /],
      ['a form that ends inside the file', fieldParts + filePart, /^400 body: /],
      ['no file', createForm(), /^400 file: /],
      ['two files', createForm(filePart, filePart), /^400 (body|file): /],
      ['a NUL in the file name', createForm(createFilePart('a\0.pdf', '%PDF-')), /^400 body: /],
      ['a long file name', createForm(createFilePart('x'.repeat(256), '%PDF-')), /^400 fileName: /],
      ['a long field', createForm(createTextPart('id', 'x'.repeat(5000)), filePart), /^400 id: /],
      ['a field without a name', createForm(createTextPart('', 'x'), filePart), /^400 body: /],
      ['a nested field', createForm(createTextPart('id[a][b]', 'x'), filePart), /^400 id/],
      ['a huge index', createForm(createTextPart('id[4294967294]', 'x'), filePart), /^400 id/],
      ['100 fields', createForm(filePart, createTextPart('a', 'x').repeat(100)), /^400 body: /],
      [
        'an oversized file',
        createForm(createFilePart('contract.pdf', '%PDF-'.padEnd(MAX_FILE_BYTES + 1))),
        /^413 .* 20 MB/,
      ],
    ])('refuses %s and keeps no file', async (_description, content, expectedAnswer) => {
      const fileNames = await listStoredFiles()

      const answer = await sendRawBody(operation, content, { 'Content-Type': FORM_CONTENT_TYPE })

      expect(answer).toMatch(expectedAnswer)
      expect(await listStoredFiles()).toEqual(fileNames)
    })

    it.each([
      ['multipart/form-data', /^400 body: /],
      ['application/json', /^400 file: /],
    ])('refuses Content-Type %s', async (contentType, expectedAnswer) => {
      const answer = await sendRawBody(operation, '{}', { 'Content-Type': contentType })

      expect(answer).toMatch(expectedAnswer)
    })
  },
)

it.each(operations.filter(({ path }) => path.includes('{')))(
  '$operationId names the path for invalid percent-encoding',
  async ({ method, path }) => {
    const response = await records.owner[method](path.replace(/\{\w+\}/g, '%E0%A4%A')).expect(400)

    expect(response.body.message).toBe('path: must be valid percent-encoded UTF-8')
  },
)
