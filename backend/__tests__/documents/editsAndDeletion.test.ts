import { existsSync } from 'node:fs'

import {
  downloadFile,
  getDocument,
  listDocuments,
  postDocument,
  postReview,
  postVersion,
  SAMPLE_FILE,
  uploadDocument,
} from '../support/documents.js'
import { listEvents } from '../support/feeds.js'
import { addMember } from '../support/members.js'
import { cancelSettlement } from '../support/settlements.js'
import { listFilePaths } from '../support/storedFiles.js'
import { createTeam } from '../support/team.js'

/** The Lawyer has uploaded a Contract to a settlement that the Buyer owns. */
const createContract = async () => {
  const team = await createTeam()
  const document = await uploadDocument(team.lawyer, team.settlement, { type: 'Contract' })
  return { ...team, document, path: `/documents/${document.id}` }
}

describe('an edit', () => {
  it('changes the title, and keeps the status and version', async () => {
    const { buyer, lawyer, document, path } = await createContract()
    await postReview(lawyer, document).expect(201)

    await lawyer.patch(path, { title: 'Signed contract' }).expect(200)

    expect(await getDocument(buyer, document)).toMatchObject({
      title: 'Signed contract',
      status: 'Verified',
      version: 1,
    })
  })

  it('records one event when it is sent twice', async () => {
    const { lawyer, settlement, path } = await createContract()

    await lawyer.patch(path, { title: 'Signed contract' }).expect(200)
    await lawyer.patch(path, { title: 'Signed contract' }).expect(200)

    const events = await listEvents(lawyer, settlement, { kind: 'Document' })
    expect(events.map(({ type }) => type)).toEqual(['DocumentEdited', 'DocumentUploaded'])
  })
})

describe.each(['patch', 'delete'] as const)('%s by someone other than the uploader', (method) => {
  it('is refused for the Buyer who owns the settlement', async () => {
    const { buyer, path } = await createContract()

    await buyer[method](path, { title: 'Changed' }).expect(403)
  })

  it('is refused for another member of the uploader’s role', async () => {
    const { buyer, settlement, path } = await createContract()
    const secondLawyer = await addMember(buyer, settlement, 'Lawyer')

    await secondLawyer[method](path, { title: 'Changed' }).expect(403)
  })
})

describe('a deletion', () => {
  it('takes the document out of the vault', async () => {
    const { lawyer, settlement, document, path } = await createContract()

    await lawyer.delete(path).expect(204)

    expect(await listDocuments(lawyer, settlement)).toEqual([])
    await lawyer.get(path).expect(403)
    await lawyer.get(`${path}/file`).expect(403)
    await postVersion(lawyer, document).expect(403)
  })

  it('removes the file of every version from the disk', async () => {
    const { lawyer, document, path } = await createContract()
    await postVersion(lawyer, document).expect(201)
    const filePaths = await listFilePaths(document)

    await lawyer.delete(path).expect(204)

    expect(filePaths.map(existsSync)).toEqual([false, false])
  })

  it('keeps the events, with the same visibility', async () => {
    const { adviser, lawyer, agent, settlement, path } = await createContract()

    await lawyer.delete(path).expect(204)

    expect(await listEvents(agent, settlement, { kind: 'Document' })).toMatchObject([
      { type: 'DocumentDeleted' },
      { type: 'DocumentUploaded' },
    ])
    expect(await listEvents(adviser, settlement, { kind: 'Document' })).toEqual([])
  })

  it('succeeds when it is repeated', async () => {
    const { lawyer, path } = await createContract()
    await lawyer.delete(path).expect(204)

    await lawyer.delete(path).expect(204)
  })
})

describe('permissions', () => {
  it.each([
    [
      'Lawyer',
      [
        'canReview',
        'canUploadVersion',
        'canEdit',
        'canChangeType',
        'canChangeVisibility',
        'canDelete',
      ],
    ],
    ['Buyer', ['canUploadVersion']],
    ['Agent', []],
  ] as const)('tell the %s what they may do', async (role, expectedNames) => {
    const { members, document } = await createContract()

    const { permissions } = await getDocument(members[role], document)

    expect(Object.keys(permissions).filter((name) => permissions[name])).toEqual(expectedNames)
  })
})

describe('a Cancelled settlement', () => {
  it('refuses uploads, reviews and edits', async () => {
    const { buyer, lawyer, settlement, document, path } = await createContract()
    await cancelSettlement(buyer, settlement)

    const responses = await Promise.all([
      postDocument(lawyer, settlement),
      postVersion(lawyer, document),
      postReview(lawyer, document),
      lawyer.patch(path, { title: 'Changed' }),
    ])

    expect(responses.map(({ body }) => body.code)).toEqual(Array(4).fill('SETTLEMENT_CANCELLED'))
  })

  it('still serves downloads', async () => {
    const { buyer, settlement, document } = await createContract()

    await cancelSettlement(buyer, settlement)

    expect(await downloadFile(buyer, document)).toEqual(SAMPLE_FILE.content)
  })
})
