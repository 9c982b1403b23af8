import { existsSync } from 'node:fs'
import { rename } from 'node:fs/promises'

import { jest } from '@jest/globals'

import { removeExpiredData } from '../../src/jobs/removeExpiredData.js'
import { createClient } from '../support/accounts.js'
import { postRefresh, startSession } from '../support/auth.js'
import { getTimeInHours, setClock } from '../support/clock.js'
import { downloadFile, postDocument, SAMPLE_FILE, uploadDocument } from '../support/documents.js'
import { createPdf, MEGABYTE } from '../support/fileContents.js'
import { revokeMember } from '../support/members.js'
import { startPartialUpload } from '../support/partialUpload.js'
import { listFilePaths, listStoredFiles } from '../support/storedFiles.js'
import { createTask } from '../support/tasks.js'
import { createTeam, type Team } from '../support/team.js'
import { database, dependencies, settings } from '../support/testServer.js'

const { fileStore } = dependencies
const LARGE_FILE = { name: 'survey.pdf', content: createPdf(20 * MEGABYTE) }

const readVaultState = async () => ({
  documentCount: await database.system.execute('SELECT FROM documents'),
  storedFiles: await listStoredFiles(),
})

const failNextRemoval = () =>
  jest.spyOn(fileStore, 'removeFile').mockRejectedValueOnce(new Error('The volume is read-only'))

let team: Team
let initialState: Awaited<ReturnType<typeof readVaultState>>

beforeEach(async () => {
  team = await createTeam()
  initialState = await readVaultState()
})

describe('an upload leaves no row and no file', () => {
  it('when it is cancelled halfway', async () => {
    const upload = await startPartialUpload(team.buyer, team.settlement)

    await upload.abortRequest()

    expect(await readVaultState()).toEqual(initialState)
  })

  it('when its transaction fails after the rows are inserted', async () => {
    await database.system.execute(
      `ALTER TABLE activity_events ADD CHECK (details ->> 'title' <> 'Constraint violation')`,
    )

    await postDocument(team.buyer, team.settlement, { title: 'Constraint violation' }).expect(500)

    expect(await readVaultState()).toEqual(initialState)
  })

  it('when the uploader is revoked halfway', async () => {
    const upload = await startPartialUpload(team.adviser, team.settlement)
    await revokeMember(team.buyer, team.settlement, team.adviser)

    const response = await upload.sendRemainder()

    expect(response.status).toBe(403)
    expect(await readVaultState()).toEqual(initialState)
  })

  it('when the storage write fails after the first chunk', async () => {
    async function* failAfterFirstChunk(content: AsyncIterable<Buffer>) {
      for await (const chunk of content) {
        yield chunk
        throw new Error('No space left on device')
      }
    }
    jest
      .spyOn(fileStore, 'writeFile')
      .mockImplementationOnce((storagePath, content) =>
        fileStore.writeFile(storagePath, failAfterFirstChunk(content)),
      )

    await postDocument(team.buyer, team.settlement, {}, LARGE_FILE).expect(500)

    expect(await readVaultState()).toEqual(initialState)
  })

  it('when the storage directory is missing', async () => {
    const movedDirectory = `${settings.STORAGE_DIRECTORY}-moved`
    await rename(settings.STORAGE_DIRECTORY, movedDirectory)

    const response = await postDocument(team.buyer, team.settlement, {}, LARGE_FILE)
    await rename(movedDirectory, settings.STORAGE_DIRECTORY)

    expect(response.body.code).toBe('STORAGE_UNAVAILABLE')
    expect(await readVaultState()).toEqual(initialState)
  })
})

describe('a 20 MB upload completes', () => {
  it('when it outlasts its access token', async () => {
    const session = await startSession(team.buyer)
    const upload = await startPartialUpload(session, team.settlement, {
      content: LARGE_FILE.content,
    })
    setClock(getTimeInHours(0.4))

    const { body: document } = await upload.sendRemainder()

    expect(LARGE_FILE.content.equals(await downloadFile(team.buyer, document))).toBe(true)
  })

  it('after a 401 and a refresh, when it starts with an expired token', async () => {
    const session = await startSession(team.buyer)
    setClock(getTimeInHours(1))
    await postDocument(session, team.settlement, {}, LARGE_FILE).expect(401)

    const { accessToken } = (await postRefresh(session).expect(200)).body

    const refreshedSession = { ...session, ...createClient(accessToken) }
    await postDocument(refreshedSession, team.settlement, {}, LARGE_FILE).expect(201)
  })
})

it('does not block the settlement’s writes while a file streams', async () => {
  const upload = await startPartialUpload(team.buyer, team.settlement)

  await createTask(team.lawyer, team.settlement)

  expect((await upload.sendRemainder()).status).toBe(201)
})

describe('the cleanup job', () => {
  it('removes the file that a failed upload left behind', async () => {
    failNextRemoval()
    await postDocument(team.buyer, team.settlement, { title: '' }).expect(400)
    expect(await readVaultState()).not.toEqual(initialState)

    await removeExpiredData(dependencies, getTimeInHours(2))

    expect(await readVaultState()).toEqual(initialState)
  })

  it('removes the file that a deletion left behind', async () => {
    const document = await uploadDocument(team.buyer, team.settlement)
    const filePaths = await listFilePaths(document)
    failNextRemoval()
    await team.buyer.delete(`/documents/${document.id}`).expect(204)

    await removeExpiredData(dependencies, getTimeInHours(0))

    expect(filePaths.map(existsSync)).toEqual([false])
  })

  it('keeps the file of an upload in progress', async () => {
    const upload = await startPartialUpload(team.buyer, team.settlement)

    await removeExpiredData(dependencies, getTimeInHours(0.5))

    expect((await upload.sendRemainder()).status).toBe(201)
  })

  it('keeps the file of a document', async () => {
    const document = await uploadDocument(team.buyer, team.settlement)

    await removeExpiredData(dependencies, getTimeInHours(48))

    expect(await downloadFile(team.buyer, document)).toEqual(SAMPLE_FILE.content)
  })
})
