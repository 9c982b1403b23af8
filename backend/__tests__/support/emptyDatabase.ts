import { dropDatabase } from '../../dev/databaseAdmin.js'
import { createTestDatabase } from './testDatabase.js'

const databaseUrls: string[] = []

/** Like `createTestDatabase`, and drops the database after the file's tests. */
export const createEmptyDatabase = async () => {
  const databaseUrl = await createTestDatabase()
  databaseUrls.push(databaseUrl)
  return databaseUrl
}

afterAll(() => Promise.all(databaseUrls.map(dropDatabase)))
