import { downloadFile, postVersion, uploadDocument } from '../support/documents.js'
import { listEvents } from '../support/feeds.js'
import { createPdf, createPng, JPEG_CONTENT } from '../support/fileContents.js'
import { createTeam, type Team } from '../support/team.js'

const VIEW = { purpose: 'View' }

let team: Team

beforeAll(async () => {
  team = await createTeam()
})

const listSummaries = async (document: { id: string }) =>
  (await listEvents(team.buyer, team.settlement, { refId: document.id }))
    .map(({ summary }: { summary: string }) => summary)
    .reverse()

it('records viewing once for each member and version', async () => {
  const { buyer, adviser, settlement } = team
  const document = await uploadDocument(buyer, settlement)

  await Promise.all([1, 2].map(() => downloadFile(adviser, document, VIEW)))
  await downloadFile(buyer, document, VIEW)
  await postVersion(buyer, document).expect(201)
  await downloadFile(adviser, document, VIEW)
  await downloadFile(adviser, document, { ...VIEW, version: 1 })

  expect(await listSummaries(document)).toEqual([
    'You uploaded a document',
    'Tom viewed version 1',
    'You viewed version 1',
    'You uploaded version 2',
    'Tom viewed version 2',
  ])
})

it('records nothing for file-info', async () => {
  const document = await uploadDocument(team.buyer, team.settlement)

  await team.adviser.get(`/documents/${document.id}/file-info`).expect(200)

  expect(await listSummaries(document)).toHaveLength(1)
})

it.each([
  ['Loan offer', 'Loan offer.pdf', createPdf()],
  ['Offer 12.03.2027', 'Offer 12.03.2027.pdf', createPdf()],
  ['Byrne and Co.', 'Byrne and Co.pdf', createPdf()],
  ['My statement.html', 'My statement.html.pdf', createPdf()],
  ['My passport.pdf', 'My passport.png', createPng()],
  ['My photo.HEIC', 'My photo.jpg', JPEG_CONTENT],
  ['My photo.JPEG', 'My photo.JPEG', JPEG_CONTENT],
])('downloads "%s" as "%s"', async (name, expectedName, content) => {
  const { id } = await uploadDocument(team.buyer, team.settlement, {}, { name, content })

  const download = await team.buyer.get(`/documents/${id}/file`).expect(200)
  const fileInfo = await team.buyer.get(`/documents/${id}/file-info`).expect(200)

  expect(download.get('Content-Disposition')).toBe(`attachment; filename="${expectedName}"`)
  expect(fileInfo.body.fileName).toBe(expectedName)
})
