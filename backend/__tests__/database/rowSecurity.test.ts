import { createAccount, type Account } from '../support/accounts.js'
import {
  relations,
  selectStoredRows,
  selectVisibleRows,
  tables,
  type Relation,
} from '../support/catalog.js'
import {
  createAccountWithSettlement,
  createPopulatedSettlement,
  EXCLUSION_CASES,
} from '../support/populatedSettlement.js'
import { database } from '../support/testServer.js'

const INSUFFICIENT_PRIVILEGE = { code: '42501' }

const executeAsUser = (user: Account, sql: string, values?: unknown[]) =>
  database.runUserTransaction(user.id, (transaction) => transaction.execute(sql, values))

const listTablesWithPrivilege = (privilege: string) =>
  tables.filter(({ privileges }) => privileges.includes(privilege))

const listNames = (selectedRelations: Relation[]) => selectedRelations.map(({ name }) => name)

it('shows a member of a populated settlement new rows in every readable relation', async () => {
  const member = await createAccountWithSettlement()
  const rowsBefore = await selectVisibleRows(member)

  await createPopulatedSettlement(member)

  const unpopulatedRelations = Object.entries(await selectVisibleRows(member)).filter(
    ([name, rows]) => rows.length === rowsBefore[name]!.length,
  )
  expect(unpopulatedRelations).toEqual([])
})

describe.each(EXCLUSION_CASES)('a $userKind', ({ createInaccessibleSettlement }) => {
  it('selects no row of the settlement from any table or view', async () => {
    const user = await createAccountWithSettlement()
    const ownRows = await selectVisibleRows(user)

    await createInaccessibleSettlement(user)

    expect(await selectVisibleRows(user)).toEqual(ownRows)
  })

  describe('with no other settlement', () => {
    let user: Account

    beforeAll(async () => {
      user = await createAccount()
      await createInaccessibleSettlement(user)
    })

    it.each(listTablesWithPrivilege('INSERT'))('cannot insert into $name', async (table) => {
      const { name, insertableColumns } = table
      const sql = `INSERT INTO ${name} (${insertableColumns})
        SELECT ${insertableColumns} FROM jsonb_populate_record(NULL::${name}, $1)`
      // An idempotency key belongs to its user, not to a settlement.
      const rows = (await selectStoredRows())[name]!.filter(
        (row) => name !== 'idempotency_keys' || !row.includes(user.id),
      )

      expect.hasAssertions()
      for (const row of rows) {
        await expect(executeAsUser(user, sql, [row])).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE)
      }
    })

    // An UPDATE that reads no column is checked against the UPDATE policy alone.
    it.each(listTablesWithPrivilege('UPDATE'))('updates no row of $name', async (table) => {
      const sql = `UPDATE ${table.name} SET ${table.updatableColumns[0]} = DEFAULT`

      expect(await executeAsUser(user, sql)).toBe(0)
    })

    it.each(listTablesWithPrivilege('DELETE'))('deletes no row of $name', async ({ name }) => {
      expect(await executeAsUser(user, `DELETE FROM ${name}`)).toBe(0)
    })
  })
})

it.each([
  "UPDATE activity_events SET type = 'TaskDeleted'",
  'DELETE FROM activity_events',
  'TRUNCATE activity_events CASCADE',
  'DELETE FROM settlements',
])('protects activity events from an owner who runs: %s', async (sql) => {
  const owner = await createAccountWithSettlement()

  await expect(executeAsUser(owner, sql)).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE)
})

it('enables row-level security on every table that keyday_app can use', () => {
  const unprotectedTables = tables.filter(
    ({ privileges, hasRowSecurity }) => privileges.length > 0 && !hasRowSecurity,
  )

  expect(listNames(unprotectedTables)).toEqual([])
})

it('grants no TRUNCATE, which ignores row-level security', () => {
  expect(listNames(listTablesWithPrivilege('TRUNCATE'))).toEqual([])
})

it('makes every view but current_memberships security_invoker', () => {
  const definerViews = relations.filter((view) => view.isView && !view.isSecurityInvoker)

  expect(listNames(definerViews)).toEqual(['current_memberships'])
})

it('grants no write through a view', () => {
  const writableViews = relations.filter(
    ({ isView, privileges }) => isView && privileges.some((privilege) => privilege !== 'SELECT'),
  )

  expect(listNames(writableViews)).toEqual([])
})
