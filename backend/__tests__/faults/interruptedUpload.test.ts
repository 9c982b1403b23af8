import { existsSync } from 'node:fs'
import { rename } from 'node:fs/promises'

import { addHours } from 'date-fns'

import { removeExpiredData } from '../../src/jobs/removeExpiredData.js'
import { postDocument, SAMPLE_FILE, uploadDocument } from '../support/documents.js'
import { startUpload, UPLOAD_CONTENT } from '../support/inFlightRequests.js'
import { startServerProcess, type ServerProcess } from '../support/serverProcess.js'
import { createTeam, type Team } from '../support/settlements.js'
import { dependencies, settings } from '../support/testServer.js'
import { downloadFile, listDocuments } from '../support/vault.js'

const killServer = async ({ child, exit }: ServerProcess) => {
  child.kill('SIGKILL')
  await exit
}

/** Returns the path of the orphan file. */
const killServerDuringUpload = async ({ buyer, settlement }: Team) => {
  const server = await startServerProcess()
  const { filePath } = await startUpload(server, buyer, settlement)
  await killServer(server)
  return filePath
}

const runCleanupInHours = (hourCount: number) =>
  removeExpiredData(dependencies, addHours(new Date(), hourCount))

it('keeps no record of an upload that SIGKILL interrupts', async () => {
  const team = await createTeam()

  await killServerDuringUpload(team)

  expect(await listDocuments(team.buyer, team.settlement)).toEqual([])
})

it('removes the orphan file, and no other, an hour after SIGKILL', async () => {
  const team = await createTeam()
  const document = await uploadDocument(team.buyer, team.settlement)
  const orphanPath = await killServerDuringUpload(team)

  await runCleanupInHours(1)

  expect(existsSync(orphanPath)).toBe(false)
  expect(await downloadFile(team.buyer, document)).toEqual(SAMPLE_FILE.content)
})

it('keeps an upload that was acknowledged just before SIGKILL', async () => {
  const team = await createTeam()
  const server = await startServerProcess()
  const { finishUpload } = await startUpload(server, team.buyer, team.settlement)
  await finishUpload()

  await killServer(server)
  await runCleanupInHours(1)

  const [document] = await listDocuments(team.buyer, team.settlement)
  expect(String(await downloadFile(team.buyer, document))).toBe(UPLOAD_CONTENT)
})

it('leaves the file of an upload in progress in another process', async () => {
  const { buyer, settlement } = await createTeam()
  const { finishUpload } = await startUpload(await startServerProcess(), buyer, settlement)

  await runCleanupInHours(0)

  expect(await finishUpload()).toBe(201)
})

it('keeps no record of an upload whose file was removed as abandoned', async () => {
  const team = await createTeam()
  const server = await startServerProcess()
  const { finishUpload } = await startUpload(server, team.buyer, team.settlement)

  await runCleanupInHours(1)

  expect(await finishUpload()).toBe(500)
  expect(await listDocuments(team.buyer, team.settlement)).toEqual([])
})

describe('without its storage volume', () => {
  const movedDirectory = `${settings.STORAGE_DIRECTORY}-moved`
  beforeEach(() => rename(settings.STORAGE_DIRECTORY, movedDirectory))
  afterEach(() => rename(movedDirectory, settings.STORAGE_DIRECTORY))

  it('fails an upload and keeps no record of it', async () => {
    const team = await createTeam()

    const response = await postDocument(team.buyer, team.settlement)

    expect(response.serverError).toBe(true)
    expect(await listDocuments(team.buyer, team.settlement)).toEqual([])
  })
})
