import { createHash } from 'node:crypto'
import { readFile } from 'node:fs/promises'

import { migrateDatabase } from '../../src/database/migrate.js'
import { createAccount, createClient } from '../support/accounts.js'
import { dispatchAlertsAtHours, listAlertThresholds } from '../support/alerts.js'
import { postLogin, postRefresh, postResetConfirmation } from '../support/auth.js'
import { setClock } from '../support/clock.js'
import { sendDigestsAtMinutes } from '../support/digests.js'
import { downloadFile } from '../support/documents.js'
import { listMail } from '../support/mailbox.js'
import { redeemInvite } from '../support/members.js'
import { createTask } from '../support/tasks.js'
import { database, settings } from '../support/testServer.js'
import {
  MIGRATIONS_DIRECTORY,
  release,
  releasedMigrations,
  restoreRelease,
} from './storedRelease.js'

// The tests share one upgraded database, so those that write come last.

/** The tables that hold users' records. The others hold delivery state and sort keys. */
const RECORD_TABLES = [
  'users',
  'sessions',
  'consents',
  'settlements',
  'memberships',
  'invites',
  'stages',
  'tasks',
  'documents',
  'document_versions',
  'document_reviews',
  'property_queries',
  'query_messages',
  'activity_events',
]

const getSha256 = (content: Buffer) => createHash('sha256').update(content).digest('hex')

const getAccount = (name: string) => ({
  ...release.accounts[name],
  ...createClient(release.accounts[name].accessToken),
})

const selectRows = (tableName: string) =>
  database.system.queryRows(`SELECT to_jsonb(${tableName}) AS columns FROM ${tableName}`, [])

const countAlertNotifications = () =>
  database.system.execute(`SELECT FROM notifications WHERE kind = 'Deadline'`)

const buyer = getAccount('buyer')
const settlement = { id: release.settlementId }
const storedRowsByTable = new Map()
let storedAlertCount: number

beforeAll(async () => {
  await restoreRelease()
  for (const tableName of RECORD_TABLES) {
    storedRowsByTable.set(tableName, await selectRows(tableName))
  }
  storedAlertCount = await countAlertNotifications()

  await migrateDatabase(settings.DATABASE_URL)
})

beforeEach(() => setClock(new Date(release.savedAt)))

it.each(releasedMigrations)('leaves $fileName as it was released', async ({ fileName, sha256 }) => {
  expect(getSha256(await readFile(new URL(fileName, MIGRATIONS_DIRECTORY)))).toBe(sha256)
})

it.each(RECORD_TABLES)('keeps every row of %s', async (tableName) => {
  const expectedRows = storedRowsByTable
    .get(tableName)
    .map(({ columns }) => ({ columns: expect.objectContaining(columns) }))

  const rows = await selectRows(tableName)

  expect(rows).toHaveLength(expectedRows.length)
  expect(rows).toEqual(expect.arrayContaining(expectedRows))
})

it.each(release.responses)(
  'gives the $account the same $description',
  async ({ account, path, body }) => {
    const response = await getAccount(account).get(path).expect(200)

    expect(response.body).toMatchObject(body)
  },
)

it.each(release.files)(
  'returns the same bytes for version $version of $title',
  async ({ id, version, sha256 }) => {
    expect(getSha256(await downloadFile(buyer, { id }, { version }))).toBe(sha256)
  },
)

it('gives a Settled purchase the day on which it settled', async () => {
  const rows = await database.system.queryRows(
    'SELECT status, settled_date FROM settlements WHERE settled_date IS NOT NULL',
    [],
  )

  expect(rows).toEqual([{ status: 'Settled', settledDate: '2027-01-08' }])
})

it('keeps a revoked member out', async () => {
  await getAccount('revokedLawyer').get(`/settlements/${settlement.id}`).expect(403)
})

it('accepts a stored refresh token', async () => {
  await postRefresh(buyer).expect(200)
})

it('accepts a stored password', async () => {
  await postLogin(buyer.email).expect(200)
})

it('accepts a stored reset token', async () => {
  expect((await postResetConfirmation(release.resetToken)).ok).toBe(true)
})

it('ignores the replay of an edit that the release applied', async () => {
  const { taskId, idempotencyKey, body, laterTitle } = release.appliedEdit

  const response = await buyer
    .patch(`/tasks/${taskId}`, body)
    .set('Idempotency-Key', idempotencyKey)

  expect(response.body.title).toBe(laterTitle)
})

it('repeats no email', async () => {
  await sendDigestsAtMinutes([70, 72])

  expect(listMail(getAccount('lawyer'))).toEqual([])
})

it('repeats no alert, also after a write to the settlement', async () => {
  await createTask(buyer, settlement, { dueAt: '2027-02-25T17:00:00Z' })

  await dispatchAlertsAtHours(0.1)

  expect(await countAlertNotifications()).toBe(storedAlertCount)
})

it('accepts a stored invite code', async () => {
  await redeemInvite(await createAccount(), { code: release.inviteCode }).expect(200)
})

it('sends the alerts that were still pending', async () => {
  await dispatchAlertsAtHours(7, 31)
  const { accessToken } = (await postRefresh(buyer)).body

  const thresholds = await listAlertThresholds(
    { ...buyer, ...createClient(accessToken) },
    { id: release.taskDueIn30HoursId },
  )

  expect(thresholds).toEqual(['Due48h', 'Due24h', 'Overdue'])
})
