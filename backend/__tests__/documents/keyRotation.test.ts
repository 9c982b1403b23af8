import { randomBytes } from 'node:crypto'

import supertest from 'supertest'

import { createApp } from '../../src/app.js'
import { rotateMasterKey } from '../../src/services/keyRotation.js'
import { createFileStore } from '../../src/storage/fileStore.js'
import type { MasterKeys } from '../../src/storage/keyWrapping.js'
import { postVersion, SAMPLE_FILE, uploadDocument } from '../support/documents.js'
import { createTeam } from '../support/team.js'
import { database, dependencies, settings } from '../support/testServer.js'

const OLD_KEYS = settings.MASTER_KEYS
const NEW_KEYS = new Map([[2, randomBytes(32)]])
const BOTH_KEYS = new Map([...OLD_KEYS, ...NEW_KEYS])

const { buyer, settlement } = await createTeam()
let document: { id: string }

/** Downloads version 1 from a server that was started with `masterKeys`. */
const downloadWithKeys = async (masterKeys: MasterKeys) => {
  const fileStore = await createFileStore(settings.STORAGE_DIRECTORY, masterKeys)
  return supertest(createApp({ ...dependencies, fileStore }, 0))
    .get(`/documents/${document.id}/file?version=1`)
    .auth(buyer.accessToken, { type: 'bearer' })
    .responseType('blob')
}

beforeEach(async () => {
  await database.system.execute('DELETE FROM documents')
  document = await uploadDocument(buyer, settlement)
  await postVersion(buyer, document).expect(201)
})

it('serves a file with both keys before the rotation', async () => {
  expect((await downloadWithKeys(BOTH_KEYS)).body).toEqual(SAMPLE_FILE.content)
})

it('serves a file with the new key alone after the rotation', async () => {
  await rotateMasterKey(database, BOTH_KEYS)

  expect((await downloadWithKeys(NEW_KEYS)).body).toEqual(SAMPLE_FILE.content)
})

it('serves no file with the old key alone after the rotation', async () => {
  await rotateMasterKey(database, BOTH_KEYS)

  expect((await downloadWithKeys(OLD_KEYS)).status).toBe(500)
})

it('rewraps each version’s key once', async () => {
  expect(await rotateMasterKey(database, BOTH_KEYS)).toBe(2)
  expect(await rotateMasterKey(database, BOTH_KEYS)).toBe(0)
})

it('names the version of a missing old key', async () => {
  await expect(rotateMasterKey(database, NEW_KEYS)).rejects.toThrow(
    'MASTER_KEYS has no key with version 1',
  )
})

it('changes nothing when the old key is wrong', async () => {
  const wrongKeys = new Map([[1, randomBytes(32)], ...NEW_KEYS])

  await expect(rotateMasterKey(database, wrongKeys)).rejects.toThrow()

  expect((await downloadWithKeys(OLD_KEYS)).body).toEqual(SAMPLE_FILE.content)
})
