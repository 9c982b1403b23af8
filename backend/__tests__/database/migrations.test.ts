import { readdir } from 'node:fs/promises'
import path from 'node:path'

import { migrateDatabase } from '../../src/database/migrate.js'
import { createEmptyDatabase } from '../support/emptyDatabase.js'

const fileNames = await readdir(new URL('../../migrations', import.meta.url))
const migrationNames = fileNames.map((fileName) => path.parse(fileName).name).sort()

it('applies each migration once when four runs are concurrent', async () => {
  const databaseUrl = await createEmptyDatabase()

  const results = await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(databaseUrl)))

  expect(results.flat()).toEqual(migrationNames)
})

it('migrates two databases of one cluster concurrently', async () => {
  const databaseUrls = [await createEmptyDatabase(), await createEmptyDatabase()]

  const results = await Promise.all(databaseUrls.map(migrateDatabase))

  expect(results).toEqual([migrationNames, migrationNames])
})
