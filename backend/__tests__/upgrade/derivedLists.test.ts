import { migrateDatabase } from '../../src/database/migrate.js'
import { syncPendingItems } from '../../src/models/pendingItems.js'
import { VERIFIER_ROLES_BY_TYPE } from '../../src/rules/documents.js'
import { toSearchText } from '../../src/utils/addressSearch.js'
import { database, settings } from '../support/testServer.js'
import { release, restoreRelease } from './storedRelease.js'

const BUYER_NAME = 'Siobhán O’Neill-Strauß Øst Łuk 田中'

const selectItems = () =>
  database.system.queryRows('SELECT * FROM pending_items ORDER BY record_id, user_id', [])

beforeAll(async () => {
  await restoreRelease()
  await database.system.execute('UPDATE users SET display_name = $1 WHERE deleted_at IS NULL', [
    BUYER_NAME,
  ])
  await database.system.execute(`UPDATE documents SET status = 'UnderReview'`)
  await migrateDatabase(settings.DATABASE_URL)
})

it("makes a stored Buyer's name searchable", async () => {
  const row = await database.system.queryRow(
    'SELECT buyer_name, buyer_search_text FROM settlements WHERE id = $1',
    [release.settlementId],
  )

  expect(row).toEqual({ buyerName: BUYER_NAME, buyerSearchText: toSearchText(BUYER_NAME) })
})

it('lists the stored documents and queries as a later write would', async () => {
  const migratedItems = await selectItems()

  await syncPendingItems(database.system, release.settlementId, VERIFIER_ROLES_BY_TYPE)

  expect(migratedItems).toContainEqual(expect.objectContaining({ kind: 'Document' }))
  expect(await selectItems()).toEqual(migratedItems)
})
