import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { stat } from 'node:fs/promises'
import http from 'node:http'
import path from 'node:path'
import { json } from 'node:stream/consumers'

import type { Account } from './accounts.js'
import { createPdf, MEGABYTE } from './fileContents.js'
import { createFilePart, createTextPart, FORM_CONTENT_TYPE, FORM_END } from './multipartBodies.js'
import { pollUntil } from './polling.js'
import { listStoredFiles } from './storedFiles.js'
import { serverUrl, settings } from './testServer.js'

/** Returns the path of the first file that is not in `existingNames`, once it has content. */
const waitForNewFile = async (existingNames: string[]) => {
  const findNewName = async () =>
    (await listStoredFiles()).find((name) => !existingNames.includes(name))

  await pollUntil(async () => Boolean(await findNewName()))
  const filePath = path.join(settings.STORAGE_DIRECTORY, (await findNewName())!)
  await pollUntil(async () => (await stat(filePath)).size > 0)
  return filePath
}

/** Sends half of a DepositProof upload, and resolves once its first bytes reach the disk. */
export const startPartialUpload = async (
  uploader: Account,
  settlement: { id: string },
  { url = serverUrl, content = createPdf(MEGABYTE), id = String(randomUUID()) } = {},
) => {
  const body = [
    createTextPart('id', id),
    createTextPart('type', 'DepositProof'),
    createTextPart('title', 'Savings statement'),
    createFilePart('statement.pdf', content.toString('latin1')),
    FORM_END,
  ].join('')
  const splitIndex = Math.floor(body.length / 2)
  const existingNames = await listStoredFiles()

  const request = http.request(`${url}/settlements/${settlement.id}/documents`, {
    method: 'POST',
    agent: new http.Agent({ keepAlive: true }),
    headers: { Authorization: `Bearer ${uploader.accessToken}`, 'Content-Type': FORM_CONTENT_TYPE },
  })
  // Aborting the request or killing the server resets the connection.
  request.on('error', () => {})
  request.write(body.slice(0, splitIndex), 'latin1')
  const filePath = await waitForNewFile(existingNames)

  return {
    content,
    filePath,
    sendRemainder: async () => {
      const [response] = await once(request.end(body.slice(splitIndex), 'latin1'), 'response')
      return { status: response.statusCode, body: (await json(response)) as { id: string } }
    },
    /** Resolves once the server has removed the partial file. */
    abortRequest: () => {
      request.destroy()
      return pollUntil(() => !existsSync(filePath))
    },
  }
}
