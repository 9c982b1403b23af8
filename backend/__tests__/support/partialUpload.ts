import { once } from 'node:events'
import { request as createRequest } from 'node:http'
import { json } from 'node:stream/consumers'

import { jest } from '@jest/globals'

import type { Account } from './accounts.js'
import { createPdf, MEGABYTE } from './fileContents.js'
import { dependencies, serverUrl } from './testServer.js'

const { fileStore } = dependencies
const { writeFile, removeFile } = fileStore

const waitForWriteStart = () =>
  new Promise<void>((resolve) => {
    jest.spyOn(fileStore, 'writeFile').mockImplementationOnce((storagePath, content) => {
      resolve()
      return writeFile(storagePath, content)
    })
  })

const waitForFileRemoval = () =>
  new Promise<void>((resolve) => {
    jest
      .spyOn(fileStore, 'removeFile')
      .mockImplementationOnce((storagePath) => removeFile(storagePath).then(resolve))
  })

const encodeForm = async (content: Buffer<ArrayBuffer>) => {
  const form = new FormData()
  form.set('type', 'DepositProof')
  form.set('title', 'Savings statement')
  form.set('file', new Blob([content]), 'statement.pdf')

  const message = new Response(form)
  const body = Buffer.from(await message.arrayBuffer())
  return { contentType: message.headers.get('Content-Type')!, body }
}

/** Sends half of a DepositProof upload, and resolves once the server is writing its file. */
export const startPartialUpload = async (
  uploader: Account,
  settlement: { id: string },
  content = createPdf(MEGABYTE),
) => {
  const { contentType, body } = await encodeForm(content)
  const splitIndex = Math.floor(body.length / 2)
  const request = createRequest(`${serverUrl}/settlements/${settlement.id}/documents`, {
    method: 'POST',
    agent: false,
    headers: { Authorization: `Bearer ${uploader.accessToken}`, 'Content-Type': contentType },
  })
  request.write(body.subarray(0, splitIndex))
  await waitForWriteStart()

  return {
    sendRemainder: async () => {
      const [response] = await once(request.end(body.subarray(splitIndex)), 'response')
      return { status: response.statusCode, body: (await json(response)) as { id: string } }
    },
    /** Resolves once the server has handled the lost connection. */
    abortRequest: () => Promise.all([waitForFileRemoval(), once(request.destroy(), 'error')]),
  }
}
