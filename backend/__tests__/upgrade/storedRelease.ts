import { cp, readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'

import { runner } from 'node-pg-migrate'
import pg from 'pg'

import { settings } from '../support/testServer.js'

// release-1.0.0/ holds the rows and encrypted files that 1.0.0 stored, and the responses that it
// gave for them, less wording and permissions. Like a released migration, it is never edited.

const RELEASE_DIRECTORY = new URL('release-1.0.0/', import.meta.url)
export const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url)

const readReleaseFile = (fileName: string) => readFile(new URL(fileName, RELEASE_DIRECTORY), 'utf8')

export const release = JSON.parse(await readReleaseFile('expected.json'))

export const releasedMigrations = (await readReleaseFile('migrations.sha256'))
  .trim()
  .split('\n')
  .map((line) => line.split('  '))
  .map(([sha256, fileName]) => ({ sha256, fileName }))

/** Replaces the test server's schema, rows and files with those of the release. */
export const restoreRelease = async () => {
  const client = new pg.Client(settings.DATABASE_URL)
  await client.connect()
  await client.query(
    'DROP SCHEMA public CASCADE; CREATE SCHEMA public; GRANT USAGE ON SCHEMA public TO PUBLIC',
  )
  await runner({
    dbClient: client,
    dir: fileURLToPath(MIGRATIONS_DIRECTORY),
    direction: 'up',
    count: releasedMigrations.length,
    migrationsTable: 'migrations',
    log: () => {},
  })
  await client.query(await readReleaseFile('data.sql'))
  await client.end()

  await cp(new URL('files', RELEASE_DIRECTORY), settings.STORAGE_DIRECTORY, { recursive: true })
}
