import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { IncomingMessage } from 'node:http'

import { jest } from '@jest/globals'

import {
  MAX_CONCURRENT_UPLOAD_COUNT,
  MAX_DAILY_UPLOAD_BYTES,
  STALL_TIMEOUT_MS,
} from '../../src/config/transfers.js'
import { addUploadedBytes } from '../../src/models/recentUploads.js'
import { getTimeInHours } from '../support/clock.js'
import { postDocument, postVersion, SAMPLE_FILE, uploadDocument } from '../support/documents.js'
import { startPartialUpload } from '../support/partialUpload.js'
import { pollUntil } from '../support/polling.js'
import { createTeam, type Team } from '../support/team.js'
import { database } from '../support/testServer.js'

let team: Team

beforeEach(async () => {
  team = await createTeam()
})

describe('a document with 50 versions', () => {
  const lastUpload = { id: randomUUID() }
  let document: { id: string }

  beforeEach(async () => {
    document = await uploadDocument(team.buyer, team.settlement)
    await database.system.execute(
      `INSERT INTO document_versions
       SELECT copy.* FROM document_versions AS first, generate_series(2, 49) AS number,
         json_populate_record(
           first, json_build_object('version', number, 'storage_path', first.storage_path || number)
         ) AS copy
       WHERE first.document_id = $1`,
      [document.id],
    )
    await database.system.execute('UPDATE documents SET version = 49 WHERE id = $1', [document.id])
    await postVersion(team.buyer, document, lastUpload).expect(201)
  })

  it('refuses another, and names the limit', async () => {
    const { body } = await postVersion(team.buyer, document).expect(409)

    expect(body).toEqual({
      code: 'VERSION_LIMIT_REACHED',
      message: expect.stringContaining('up to 50 versions'),
    })
  })

  it('accepts a retry of the last upload', async () => {
    const { body } = await postVersion(team.buyer, document, lastUpload).expect(201)

    expect(body.version).toBe(50)
  })
})

describe('the daily allowance', () => {
  /** Leaves the Buyer exactly enough for one sample file. */
  const consumeAllowance = (hoursAgo: number) =>
    addUploadedBytes(
      database.system,
      { userId: team.buyer.id, uploadId: randomUUID() },
      MAX_DAILY_UPLOAD_BYTES - SAMPLE_FILE.content.length,
      getTimeInHours(-hoursAgo),
    )

  it('refuses an upload above 1 GB, also after a deletion', async () => {
    await consumeAllowance(23)
    const document = await uploadDocument(team.buyer, team.settlement)
    await team.buyer.delete(`/documents/${document.id}`).expect(204)

    const { body } = await postDocument(team.buyer, team.settlement).expect(409)

    expect(body).toEqual({
      code: 'DAILY_UPLOAD_LIMIT_REACHED',
      message: expect.stringContaining('1 GB in 24 hours'),
    })
  })

  it('does not count another member’s uploads', async () => {
    await consumeAllowance(0)
    await uploadDocument(team.buyer, team.settlement)

    await postDocument(team.adviser, team.settlement).expect(201)
  })

  it('does not count uploads older than 24 hours', async () => {
    await consumeAllowance(25)
    await uploadDocument(team.buyer, team.settlement)

    await postDocument(team.buyer, team.settlement).expect(201)
  })
})

it('refuses one user’s sixth concurrent upload until another ends', async () => {
  const uploads = []
  for (let index = 0; index < MAX_CONCURRENT_UPLOAD_COUNT; index += 1) {
    uploads.push(await startPartialUpload(team.buyer, team.settlement))
  }

  const buyerResponse = await postDocument(team.buyer, team.settlement)
  const adviserResponse = await postDocument(team.adviser, team.settlement)
  await Promise.all(uploads.map((upload) => upload.sendRemainder()))

  expect(buyerResponse.body.code).toBe('TOO_MANY_UPLOADS')
  expect(adviserResponse.status).toBe(201)
  await postDocument(team.buyer, team.settlement).expect(201)
})

it('drops a stalled upload and its partial file', async () => {
  const setTimeoutSpy = jest.spyOn(IncomingMessage.prototype, 'setTimeout')
  const upload = await startPartialUpload(team.buyer, team.settlement)
  expect(setTimeoutSpy).toHaveBeenCalledWith(STALL_TIMEOUT_MS)
  const [request] = setTimeoutSpy.mock.contexts as IncomingMessage[]

  request!.socket.emit('timeout')

  await pollUntil(() => !existsSync(upload.filePath))
})
