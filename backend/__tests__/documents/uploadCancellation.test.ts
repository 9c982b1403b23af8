import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'

import type { Account } from '../support/accounts.js'
import { getTimeInHours, setClock } from '../support/clock.js'
import {
  downloadFile,
  getDocument,
  listDocuments,
  postDocument,
  postReview,
  postVersion,
  SAMPLE_FILE,
  UPDATE_REQUIRED,
  uploadDocument,
} from '../support/documents.js'
import { listEvents, listUnreadNotifications } from '../support/feeds.js'
import { startPartialUpload } from '../support/partialUpload.js'
import { listFilePaths } from '../support/storedFiles.js'
import { getTask, requestDocument } from '../support/tasks.js'
import { createTeam, type Team } from '../support/team.js'

let team: Team
let id: string

beforeEach(async () => {
  team = await createTeam()
  id = randomUUID()
})

const cancelUpload = (member: Account = team.buyer) =>
  member.delete(`/settlements/${team.settlement.id}/uploads/${id}`).expect(204)

const createRequest = () => requestDocument(team.adviser, team.settlement, team.buyer)

describe('cancelling the upload of a document', () => {
  it('refuses it when it arrives later', async () => {
    await cancelUpload()

    const response = await postDocument(team.buyer, team.settlement, { id }).expect(409)

    expect(response.body.code).toBe('UPLOAD_CANCELLED')
    expect(await listDocuments(team.buyer, team.settlement)).toEqual([])
  })

  it('refuses it when it is still streaming', async () => {
    const upload = await startPartialUpload(team.buyer, team.settlement, { id })
    await cancelUpload()

    expect((await upload.sendRemainder()).status).toBe(409)
    expect(existsSync(upload.filePath)).toBe(false)
  })

  it('removes it and its file when it has arrived', async () => {
    const filePaths = await listFilePaths(await uploadDocument(team.buyer, team.settlement, { id }))

    await cancelUpload()

    expect(await listDocuments(team.buyer, team.settlement)).toEqual([])
    expect(filePaths.map(existsSync)).toEqual([false])
  })

  it('leaves no document when both arrive together', async () => {
    await Promise.all([postDocument(team.buyer, team.settlement, { id }), cancelUpload()])

    expect(await listDocuments(team.buyer, team.settlement)).toEqual([])
  })

  it('leaves no trace for a member who did not open it', async () => {
    await uploadDocument(team.buyer, team.settlement, { id })

    await cancelUpload()

    expect(await listEvents(team.adviser, team.settlement, { refId: id })).toEqual([])
    expect(JSON.stringify(await listUnreadNotifications(team.adviser))).not.toContain(id)
  })

  it('tells a member who downloaded it', async () => {
    await downloadFile(team.adviser, await uploadDocument(team.buyer, team.settlement, { id }))

    await cancelUpload()

    const [notification] = await listUnreadNotifications(team.adviser)
    expect(notification!.summary).toBe('Erin cancelled the upload of version 1')
  })

  it('reopens the request that it completed', async () => {
    const request = await createRequest()
    await uploadDocument(team.buyer, team.settlement, { id, requestId: request.id })

    await cancelUpload()

    expect(await getTask(team.adviser, request)).toMatchObject({ done: false })
  })

  it('does nothing to another member’s upload', async () => {
    await cancelUpload(team.adviser)
    await uploadDocument(team.buyer, team.settlement, { id })

    await cancelUpload(team.adviser)

    expect(await listDocuments(team.buyer, team.settlement)).toMatchObject([{ id }])
  })
})

describe('cancelling the upload of a version', () => {
  it('refuses it when it arrives later', async () => {
    const document = await uploadDocument(team.buyer, team.settlement)
    await cancelUpload()

    await postVersion(team.buyer, document, { id }).expect(409)

    expect(await getDocument(team.buyer, document)).toMatchObject({ version: 1 })
  })

  it('restores the previous file and its review, also when repeated', async () => {
    const document = await uploadDocument(team.buyer, team.settlement)
    await postReview(team.adviser, document, UPDATE_REQUIRED).expect(201)
    await postVersion(team.buyer, document, { id }).expect(201)

    await cancelUpload()
    await cancelUpload()

    expect(await getDocument(team.adviser, document)).toMatchObject({
      status: 'RequiresUpdate',
      reviewComment: UPDATE_REQUIRED.comment,
      versions: [{ version: 1 }],
    })
    expect(await downloadFile(team.adviser, document)).toEqual(SAMPLE_FILE.content)
  })

  it('keeps a later version', async () => {
    const document = await uploadDocument(team.buyer, team.settlement)
    await postVersion(team.buyer, document, { id }).expect(201)
    await postVersion(team.buyer, document).expect(201)

    await cancelUpload()

    const { versions } = await getDocument(team.buyer, document)
    expect(versions).toMatchObject([{ version: 3 }, { version: 1 }])
  })

  it('keeps a request done that an earlier version completed', async () => {
    const request = await createRequest()
    const document = await uploadDocument(team.buyer, team.settlement, { requestId: request.id })
    setClock(getTimeInHours(0.1))
    await postVersion(team.buyer, document, { id }).expect(201)

    await cancelUpload()

    expect(await getTask(team.adviser, request)).toMatchObject({ done: true })
  })

  it('frees its number for the next upload', async () => {
    const document = await uploadDocument(team.buyer, team.settlement)
    await postVersion(team.buyer, document, { id }).expect(201)
    await cancelUpload()

    expect((await postVersion(team.buyer, document)).body.version).toBe(2)
  })

  it('never lets a review of its file apply to the next upload', async () => {
    const document = await uploadDocument(team.buyer, team.settlement)
    await postVersion(team.buyer, document, { id }).expect(201)
    await downloadFile(team.adviser, document)
    await cancelUpload()
    await postVersion(team.buyer, document).expect(201)

    await postReview(team.adviser, document, { version: 2 }).expect(409)
  })
})
