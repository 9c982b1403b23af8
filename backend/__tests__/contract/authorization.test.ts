import { createAccount, type Account } from '../support/accounts.js'
import { selectStoredRows, selectVisibleRows } from '../support/catalog.js'
import { getOperation, operations, sendRequest, type Operation } from '../support/openApi.js'
import {
  CONFIDENTIAL_TEXT,
  createAccountWithSettlement,
  createPopulatedSettlement,
  EXCLUSION_CASES,
  revokeFirstOwner,
  type PopulatedSettlement,
} from '../support/populatedSettlement.js'
import { listStoredFiles } from '../support/storedFiles.js'
import {
  accountOperations,
  createValidInput,
  inviteCodeOperations,
  memberOperations,
} from '../support/validInputs.js'

const readServerState = async () => ({
  rows: await selectStoredRows(),
  fileNames: await listStoredFiles(),
})

/** Sends the valid input of `operation`, and asserts that no row or file changes. */
const sendWithoutEffect = async (
  operation: Operation,
  records: PopulatedSettlement,
  caller?: Account,
) => {
  const input = await createValidInput(operation, records)
  const stateBefore = await readServerState()

  const { status, body } = await sendRequest(operation, input, caller)

  expect(await readServerState()).toEqual(stateBefore)
  return { status, ...body }
}

const createRefusal = (status: number, code: string) => ({
  status,
  code,
  message: expect.not.stringContaining(CONFIDENTIAL_TEXT),
})

it('makes only sign-in, password reset and the health checks public', () => {
  const publicOperations = operations.filter(({ security }) => security.length === 0)

  expect(publicOperations.map(({ path }) => path)).toEqual([
    '/auth/register',
    '/auth/login',
    '/auth/refresh',
    '/auth/reset-request',
    '/auth/reset-confirm',
    '/health',
    '/health/jobs',
  ])
})

describe('a caller without a session', () => {
  const protectedOperations = operations.filter(({ security }) => security.length > 0)
  let records: PopulatedSettlement

  beforeAll(async () => {
    records = await createPopulatedSettlement(await createAccount())
    await records.owner.post('/auth/logout').expect(204)
  })

  it.each(protectedOperations)('is refused $operationId with no token', async (operation) => {
    const result = await sendWithoutEffect(operation, records)

    expect(result).toEqual(createRefusal(401, 'UNAUTHENTICATED'))
  })

  it.each(protectedOperations)('is refused $operationId after sign-out', async (operation) => {
    const result = await sendWithoutEffect(operation, records, records.owner)

    expect(result).toEqual(createRefusal(401, 'UNAUTHENTICATED'))
  })
})

describe.each(EXCLUSION_CASES)('a $userKind', ({ createInaccessibleSettlement }) => {
  const cancelInvite = getOperation('cancelInvite')
  let user: Account
  let records: PopulatedSettlement

  beforeAll(async () => {
    user = await createAccountWithSettlement()
    records = await createInaccessibleSettlement(user)
  })

  it.each(memberOperations.filter((operation) => operation !== cancelInvite))(
    'is refused $operationId',
    async (operation) => {
      const result = await sendWithoutEffect(operation, records, user)

      expect(result).toEqual(createRefusal(403, 'RECORD_UNAVAILABLE'))
    },
  )

  it('gets the answer for an unknown code from cancelInvite', async () => {
    expect(await sendWithoutEffect(cancelInvite, records, user)).toEqual({ status: 204 })
  })

  it.each(inviteCodeOperations)('is refused $operationId with a used code', async (operation) => {
    const invite = records.usedInvite

    const result = await sendWithoutEffect(operation, { ...records, invite }, user)

    expect(result).toEqual(createRefusal(409, 'INVITE_USED'))
  })
})

it.each(inviteCodeOperations)(
  'refuses $operationId to a revoked member with a code that they created',
  async (operation) => {
    const records = await createPopulatedSettlement(await createAccount())
    await revokeFirstOwner(records)

    const result = await sendWithoutEffect(operation, records, records.owner)

    expect(result).toEqual(createRefusal(409, 'INVITE_CANCELLED'))
  },
)

describe.each(EXCLUSION_CASES)('the account of a $userKind', ({ createInaccessibleSettlement }) => {
  // These two return what a revoked member wrote or uploaded, as the tests in privacy/ check.
  const ownDataIds = ['exportUserData', 'listFormerUploads']

  it.each(accountOperations.filter(({ operationId }) => !ownDataIds.includes(operationId)))(
    'neither reveals nor changes the settlement through $operationId',
    async (operation) => {
      const user = await createAccountWithSettlement()
      const records = await createInaccessibleSettlement(user)
      const { buyer, stage, task, document, propertyQuery } = records
      const recordIds = [buyer, stage, task, document, propertyQuery].map(({ id }) => id)
      const input = await createValidInput(operation, records, user)
      const rowsBefore = await selectVisibleRows(buyer)

      const response = await sendRequest(operation, input, user)

      expect(response.error).toBe(false)
      expect(response.text).not.toMatch(new RegExp([CONFIDENTIAL_TEXT, ...recordIds].join('|')))
      expect(await selectVisibleRows(buyer)).toEqual(rowsBefore)
    },
  )
})
