import fs from 'node:fs'
import { mkdir, rm } from 'node:fs/promises'
import path from 'node:path'

import { jest } from '@jest/globals'

import { listDocuments, postDocument, uploadDocument } from '../support/documents.js'
import { listFilePaths, listStoredFiles } from '../support/storedFiles.js'
import { createTeam, type Team } from '../support/team.js'
import { logLines } from '../support/testServer.js'

let team: Team

beforeEach(async () => {
  team = await createTeam()
})

afterEach(() => {
  jest.restoreAllMocks()
})

const createDocumentWithoutFile = async () => {
  const document = await uploadDocument(team.buyer, team.settlement)
  const [filePath] = await listFilePaths(document)
  await rm(filePath!)
  return { id: document.id, filePath: filePath! }
}

it('answers STORAGE_FULL and stores nothing when the disk is full', async () => {
  const storedFiles = await listStoredFiles()
  const error = Object.assign(new Error('No space left'), { code: 'ENOSPC', syscall: 'write' })
  const failWrite = (...parameters: unknown[]) => (parameters.at(-1) as fs.NoParamCallback)(error)
  jest.spyOn(fs.WriteStream.prototype, '_write').mockImplementation(failWrite)
  jest.spyOn(fs, 'writev').mockImplementation(failWrite)

  const response = await postDocument(team.buyer, team.settlement).expect(507)

  expect(response.body.code).toBe('STORAGE_FULL')
  expect(await listDocuments(team.buyer, team.settlement)).toEqual([])
  expect(await listStoredFiles()).toEqual(storedFiles)
})

it.each(['file', 'file-info'])('answers FILE_MISSING from %s for a missing file', async (route) => {
  const { id } = await createDocumentWithoutFile()

  const response = await team.buyer.get(`/documents/${id}/${route}`).expect(410)

  expect(response.body.code).toBe('FILE_MISSING')
})

it('names a missing file in the log', async () => {
  const { id, filePath } = await createDocumentWithoutFile()

  await team.buyer.get(`/documents/${id}/file`)

  expect(logLines.join()).toContain(path.basename(filePath))
})

it('calls a file neither missing nor damaged when it cannot be read', async () => {
  const { id, filePath } = await createDocumentWithoutFile()
  await mkdir(filePath)

  const response = await team.buyer.get(`/documents/${id}/file`).expect(503)

  expect(response.body.code).toBe('STORAGE_UNAVAILABLE')
})
