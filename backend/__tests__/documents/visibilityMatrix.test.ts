import { ROLES, type Role } from '../../src/schemas/common.js'
import { createAccount, type Account } from '../support/accounts.js'
import { listDocuments, postReview, uploadDocument } from '../support/documents.js'
import { listEvents } from '../support/feeds.js'
import { createTeam } from '../support/team.js'
import { database } from '../support/testServer.js'

const RULES: { type: string; visibleRoles: Role[]; verifierRole?: Role }[] = [
  { type: 'DepositProof', visibleRoles: ['Buyer', 'Adviser'], verifierRole: 'Adviser' },
  { type: 'LoanOffer', visibleRoles: ['Buyer', 'Adviser'], verifierRole: 'Adviser' },
  { type: 'Identity', visibleRoles: ['Buyer', 'Adviser', 'Lawyer'], verifierRole: 'Adviser' },
  { type: 'TitleDeed', visibleRoles: ['Buyer', 'Lawyer', 'Agent'], verifierRole: 'Lawyer' },
  { type: 'Contract', visibleRoles: ['Buyer', 'Lawyer', 'Agent'], verifierRole: 'Lawyer' },
  {
    type: 'SettlementStatement',
    visibleRoles: ['Buyer', 'Lawyer', 'Agent'],
    verifierRole: 'Lawyer',
  },
  { type: 'Other', visibleRoles: ['Buyer'] },
]

/** Whether each route shows the document to `member`. */
const readThroughApi = async (member: Account, document: { id: string; settlementId: string }) => {
  const settlement = { id: document.settlementId }
  return {
    listedCount: (await listDocuments(member, settlement)).length,
    hasEvents: (await listEvents(member, settlement, { kind: 'Document' })).length > 0,
    detailStatus: (await member.get(`/documents/${document.id}`)).status,
    fileStatus: (await member.get(`/documents/${document.id}/file`)).status,
  }
}

/** The tables that return a document's rows to SQL that names no user or settlement. */
const listReadableTables = async (member: Account) => {
  const rows = await database.runUserTransaction(member.id, (transaction) =>
    transaction.queryRows<{ name: string }>(
      `SELECT 'documents' AS name FROM documents
       UNION SELECT 'document_versions' FROM document_versions
       UNION SELECT 'document_reviews' FROM document_reviews
       UNION SELECT 'activity_events' FROM activity_events WHERE kind = 'Document'
       UNION SELECT 'notifications' FROM notifications WHERE kind = 'Approval'`,
    ),
  )
  return rows.map(({ name }) => name)
}

const countWritableRows = (member: Account) =>
  database.runUserTransaction(
    member.id,
    async (transaction) =>
      (await transaction.execute("UPDATE documents SET title = 'Changed'")) +
      (await transaction.execute('DELETE FROM document_versions')),
  )

describe.each(RULES)('$type', ({ type, visibleRoles, verifierRole }) => {
  const hiddenRoles = ROLES.filter((role) => !visibleRoles.includes(role))

  /** A role that cannot see the document owns the settlement, which must grant it nothing. */
  const createVault = async () => {
    const { members, settlement } = await createTeam(hiddenRoles[0])
    const document = await uploadDocument(members.Buyer, settlement, { type })
    if (verifierRole) await postReview(members[verifierRole], document).expect(201)
    return { members, document }
  }

  let vault: Awaited<ReturnType<typeof createVault>>

  beforeAll(async () => {
    vault = await createVault()
  })

  it.each(visibleRoles)('is shown to the %s by the API', async (role) => {
    expect(await readThroughApi(vault.members[role], vault.document)).toEqual({
      listedCount: 1,
      hasEvents: true,
      detailStatus: 200,
      fileStatus: 200,
    })
  })

  it.each(visibleRoles)('is readable by SQL as the %s', async (role) => {
    expect(await listReadableTables(vault.members[role])).toEqual(
      expect.arrayContaining(['documents', 'document_versions', 'activity_events']),
    )
  })

  it.each(hiddenRoles)('is hidden from the %s by the API', async (role) => {
    expect(await readThroughApi(vault.members[role], vault.document)).toEqual({
      listedCount: 0,
      hasEvents: false,
      detailStatus: 403,
      fileStatus: 403,
    })
  })

  it.each(hiddenRoles)('is not readable by SQL as the %s', async (role) => {
    expect(await listReadableTables(vault.members[role])).toEqual([])
  })

  it('is not readable by SQL as a non-member', async () => {
    expect(await listReadableTables(await createAccount())).toEqual([])
  })

  it.each(hiddenRoles)('is not writable by SQL as the %s', async (role) => {
    expect(await countWritableRows(vault.members[role])).toBe(0)
  })

  it.each(ROLES.filter((role) => role !== verifierRole))(
    'cannot be reviewed by the %s',
    async (role) => {
      await postReview(vault.members[role], vault.document).expect(403)
    },
  )

  it.each(hiddenRoles)('is also visible to the %s who uploads it', async (role) => {
    const { members, settlement } = await createTeam()

    const document = await uploadDocument(members[role], settlement, { type })

    expect(document.visibleRoles.sort()).toEqual([...visibleRoles, role].sort())
  })
})
