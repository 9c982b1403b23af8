import { readFile, stat, truncate, writeFile } from 'node:fs/promises'

import { SAMPLE_FILE, uploadDocument } from '../support/documents.js'
import { listEvents } from '../support/feeds.js'
import { createPdf, MEGABYTE } from '../support/fileContents.js'
import { listFilePaths } from '../support/storedFiles.js'
import { createTeam } from '../support/team.js'

const { buyer, settlement } = await createTeam()

const storeDocument = async (content = SAMPLE_FILE.content) => {
  const document = await uploadDocument(buyer, settlement, {}, { ...SAMPLE_FILE, content })
  const [filePath] = await listFilePaths(document)
  return { document, filePath: filePath! }
}

const flipLastByte = async (filePath: string) => {
  const bytes = await readFile(filePath)
  bytes[bytes.length - 1]! ^= 1
  await writeFile(filePath, bytes)
}

it('writes no plaintext to the disk', async () => {
  const { filePath } = await storeDocument()

  expect(await readFile(filePath, 'latin1')).not.toMatch(/%PDF-|Savings statement/)
})

it('writes different ciphertext for two uploads of one file', async () => {
  const [first, second] = [await storeDocument(), await storeDocument()]

  expect(await readFile(first.filePath)).not.toEqual(await readFile(second.filePath))
})

it('lets only the server’s user read a stored file', async () => {
  const { filePath } = await storeDocument()

  expect((await stat(filePath)).mode & 0o777).toBe(0o600)
})

it('returns no storage path or key with a document', async () => {
  const { document } = await storeDocument()

  expect(JSON.stringify(document)).not.toMatch(/storagePath|\.enc|wrappedKey|authTag/)
})

describe('a download', () => {
  it.each([
    ['has its last byte changed', flipLastByte],
    ['is truncated', (filePath: string) => truncate(filePath, 1000)],
  ])('sends an error and no content when the file %s', async (_description, damageFile) => {
    const { document, filePath } = await storeDocument(createPdf(MEGABYTE))
    await damageFile(filePath)

    const response = await buyer.get(`/documents/${document.id}/file`).expect(500)

    expect(response.body).toEqual({ code: 'FILE_CORRUPT', message: expect.any(String) })
  })

  it('is not recorded in the feed when it fails', async () => {
    const { document, filePath } = await storeDocument()
    await flipLastByte(filePath)

    await buyer.get(`/documents/${document.id}/file`).expect(500)

    const events = await listEvents(buyer, settlement, { refId: document.id })
    expect(events).toMatchObject([{ type: 'DocumentUploaded' }])
  })
})
