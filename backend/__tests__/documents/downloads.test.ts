import { downloadFile, SAMPLE_FILE, uploadDocument } from '../support/documents.js'
import { listEvents } from '../support/feeds.js'
import { revokeMember } from '../support/members.js'
import { createTeam } from '../support/team.js'

/** RFC 6266: the extended parameter takes precedence over the plain one. */
const parseFileName = (contentDisposition: string) => {
  const encodedName = /filename\*=UTF-8''([^;]+)/i.exec(contentDisposition)?.[1]
  if (encodedName) return decodeURIComponent(encodedName)
  return /filename="?(.*?)"?$/.exec(contentDisposition)![1]!.replaceAll('\\"', '"')
}

it.each([
  'Договор Müller.pdf',
  'Müller.pdf',
  'SCAN.PDF',
  'Deposit 10%.pdf',
  'Offer #2 (final).pdf',
  'Offer%20letter.pdf',
  'O’Neill; "signed", 🏠.pdf',
])('returns the same name and bytes for %s', async (name) => {
  const { buyer, adviser, settlement } = await createTeam()
  const document = await uploadDocument(buyer, settlement, {}, { ...SAMPLE_FILE, name })

  const response = await adviser.get(`/documents/${document.id}/file`).responseType('blob')

  expect(document.fileName).toBe(name)
  expect(parseFileName(response.get('Content-Disposition')!)).toBe(name)
  expect(response.body).toEqual(SAMPLE_FILE.content)
})

it('takes the name from fileName when the client percent-encodes the file part’s name', async () => {
  const { buyer, settlement } = await createTeam()
  const fileName = 'Договор Müller.pdf'
  const file = { ...SAMPLE_FILE, name: encodeURIComponent(fileName) }

  expect(await uploadDocument(buyer, settlement, { fileName }, file)).toMatchObject({ fileName })
})

it('sends an uncached attachment with the type of its content', async () => {
  const { buyer, settlement } = await createTeam()
  const document = await uploadDocument(buyer, settlement, { fileName: 'statement.html' })

  const response = await buyer.get(`/documents/${document.id}/file`).expect(200)

  expect(response.headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-length': String(SAMPLE_FILE.content.length),
    'content-disposition': expect.stringMatching(/^attachment/),
    'cache-control': expect.stringContaining('no-store'),
  })
})

it('records the download in the feed', async () => {
  const { buyer, adviser, settlement } = await createTeam()
  const document = await uploadDocument(buyer, settlement)

  await downloadFile(adviser, document)

  const [event] = await listEvents(buyer, settlement)
  expect(event).toMatchObject({ refId: document.id, summary: 'Tom downloaded a document' })
})

it('refuses a version that does not exist', async () => {
  const { buyer, settlement } = await createTeam()
  const document = await uploadDocument(buyer, settlement)

  await buyer.get(`/documents/${document.id}/file?version=2`).expect(403)
})

it('refuses a revoked member their own upload', async () => {
  const { buyer, adviser, settlement } = await createTeam()
  const document = await uploadDocument(adviser, settlement, { type: 'LoanOffer' })

  await revokeMember(buyer, settlement, adviser)

  await adviser.get(`/documents/${document.id}/file`).expect(403)
})
