import { readdir, stat } from 'node:fs/promises'
import http from 'node:http'
import path from 'node:path'

import type { Account } from './accounts.js'
import { createFilePart, createTextPart, FORM_CONTENT_TYPE, FORM_END } from './multipartBodies.js'
import { pollUntil } from './polling.js'
import { CHILD_APPLICATION_NAME, type ServerProcess } from './serverProcess.js'
import { database, settings } from './testServer.js'

export const UPLOAD_CONTENT = '%PDF-1.4'.padEnd(256 * 1024, 'content')

/** The connections of child processes to this test file's database, and no others. */
const CHILD_CONNECTIONS = `pg_stat_activity
  WHERE datname = current_database() AND application_name = '${CHILD_APPLICATION_NAME}'`

export const terminateChildConnections = () =>
  database.system.execute(`SELECT pg_terminate_backend(pid) FROM ${CHILD_CONNECTIONS}`)

const isChildWaitingForLock = async () =>
  (await database.system.execute(`SELECT FROM ${CHILD_CONNECTIONS} AND wait_event_type = 'Lock'`)) >
  0

/** Runs `action` while `request` waits for the settlement's write lock. Returns the response. */
export const runDuringWrite = async <Response>(
  settlement: { id: string },
  request: PromiseLike<Response>,
  action: () => Promise<unknown>,
) => {
  const { response } = await database.runSystemTransaction(async (transaction) => {
    await transaction.execute('SELECT FROM settlements WHERE id = $1 FOR UPDATE', [settlement.id])
    const response = Promise.resolve(request)
    await Promise.race([response, pollUntil(isChildWaitingForLock)])
    await action()
    return { response }
  })
  return response
}

/** Sends all of an upload but its closing boundary, and waits until its bytes reach the disk. */
export const startUpload = async (
  server: ServerProcess,
  uploader: Account,
  settlement: { id: string },
) => {
  const existingFileNames = await readdir(settings.STORAGE_DIRECTORY)
  const findNewFile = async () =>
    (await readdir(settings.STORAGE_DIRECTORY)).find((name) => !existingFileNames.includes(name))

  const request = http.request(`${server.url}/settlements/${settlement.id}/documents`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${uploader.accessToken}`, 'Content-Type': FORM_CONTENT_TYPE },
  })
  const statusOrError = new Promise((resolve) => {
    request.on('response', (response) => resolve(response.resume().statusCode)).on('error', resolve)
  })
  request.write(createTextPart('type', 'Contract') + createTextPart('title', 'Contract'))
  request.write(createFilePart('contract.pdf', UPLOAD_CONTENT))

  await pollUntil(async () => Boolean(await findNewFile()))
  const filePath = path.join(settings.STORAGE_DIRECTORY, (await findNewFile())!)
  await pollUntil(async () => (await stat(filePath)).size > 0)

  const finishUpload = () => {
    request.end(FORM_END)
    return statusOrError
  }
  return { filePath, finishUpload }
}
