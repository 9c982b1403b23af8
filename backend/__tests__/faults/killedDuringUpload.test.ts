import { existsSync } from 'node:fs'

import { addHours } from 'date-fns'

import { removeExpiredData } from '../../src/jobs/removeExpiredData.js'
import { downloadFile, listDocuments, SAMPLE_FILE, uploadDocument } from '../support/documents.js'
import { startPartialUpload } from '../support/partialUpload.js'
import { startServerProcess, type ServerProcess } from '../support/serverProcess.js'
import { createTeam, type Team } from '../support/team.js'
import { dependencies } from '../support/testServer.js'

const killServer = async ({ child, exit }: ServerProcess) => {
  child.kill('SIGKILL')
  await exit
}

/** Returns the path of the orphan file. */
const killServerDuringUpload = async ({ buyer, settlement }: Team) => {
  const server = await startServerProcess()
  const { filePath } = await startPartialUpload(buyer, settlement, { url: server.url })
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
  const upload = await startPartialUpload(team.buyer, team.settlement, { url: server.url })
  await upload.sendRemainder()

  await killServer(server)
  await runCleanupInHours(1)

  const [document] = await listDocuments(team.buyer, team.settlement)
  expect(upload.content.equals(await downloadFile(team.buyer, document))).toBe(true)
})

it('leaves the file of an upload in progress in another process', async () => {
  const { buyer, settlement } = await createTeam()
  const server = await startServerProcess()
  const upload = await startPartialUpload(buyer, settlement, { url: server.url })

  await runCleanupInHours(0)

  expect((await upload.sendRemainder()).status).toBe(201)
})

it('keeps no record of an upload whose file was removed as abandoned', async () => {
  const team = await createTeam()
  const server = await startServerProcess()
  const upload = await startPartialUpload(team.buyer, team.settlement, { url: server.url })

  await runCleanupInHours(1)

  expect((await upload.sendRemainder()).status).toBe(500)
  expect(await listDocuments(team.buyer, team.settlement)).toEqual([])
})
