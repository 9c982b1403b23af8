import { once } from 'node:events'
import { createServer, type AddressInfo } from 'node:net'
import { fileURLToPath } from 'node:url'

import { productionSettingsSchema } from '../../src/config/env.js'
import { uploadDocument } from '../support/documents.js'
import { createEmptyDatabase } from '../support/emptyDatabase.js'
import { PRODUCTION_ENVIRONMENT, runEntry } from '../support/serverProcess.js'
import { createTeam } from '../support/team.js'
import { database } from '../support/testServer.js'

// A port that is in use, and at which no database answers.
const closingServer = createServer((socket) => socket.resume().end())
await once(closingServer.listen(0, '127.0.0.1'), 'listening')
afterAll(() => void closingServer.close())

const { port: occupiedPort } = closingServer.address() as AddressInfo
const UNREACHABLE_DATABASE_URL = `postgres://keyday:secret@127.0.0.1:${occupiedPort}/keyday`
const REGULAR_FILE = fileURLToPath(import.meta.url)
const SETTINGS_HEADING = 'Invalid settings in the environment or backend/.env'

/** Asserts that the entry exits with code 1, and returns the lines that it printed. */
const runFailingEntry = async (entryPath: string, overrides: NodeJS.ProcessEnv = {}) => {
  const { exitCode, stdout, stderr } = await runEntry(entryPath, overrides)
  expect(exitCode).toBe(1)
  return (stdout + stderr).trim().split(/\n\s*/)
}

describe('the production entry', () => {
  const runFailingServer = (overrides?: NodeJS.ProcessEnv) =>
    runFailingEntry('src/index.ts', overrides)

  it('lists missing secrets and missing TLS in one message', async () => {
    const lines = await runFailingServer({
      MASTER_KEYS: '',
      ACCESS_TOKEN_SECRET: '',
      TLS_PROXY_COUNT: '',
    })

    expect(lines).toEqual([
      SETTINGS_HEADING,
      'MASTER_KEYS: must be set',
      'ACCESS_TOKEN_SECRET: must be set',
      expect.stringMatching(/^Set both TLS_CERTIFICATE_FILE and TLS_KEY_FILE/),
    ])
  })

  it.each([
    ['no TLS', { TLS_PROXY_COUNT: undefined }, /^Set both TLS_/],
    ['only one TLS file', { TLS_KEY_FILE: 'key.pem' }, /^Set both TLS_/],
    ['a short token secret', { ACCESS_TOKEN_SECRET: 'secret' }, /^ACCESS_TOKEN_SECRET: .*32/],
    ['a short master key', { MASTER_KEYS: '1:abcd' }, /^MASTER_KEYS: .*64 hex digits/],
    ['an unknown active key', { ACTIVE_MASTER_KEY_VERSION: '2' }, /^ACTIVE_MASTER_KEY_VERSION: /],
  ])('refuses %s', (_description, overrides, expectedLine) => {
    const { error } = productionSettingsSchema.safeParse({
      ...PRODUCTION_ENVIRONMENT,
      ...overrides,
    })

    const lines = error?.issues.map(({ path, message }) => [...path, message].join(': '))
    expect(lines).toEqual([expect.stringMatching(expectedLine)])
  })

  it.each([
    ['a port in use', { PORT: String(occupiedPort) }, /PORT \d+: .*EADDRINUSE/],
    ['a storage path that is a file', { STORAGE_DIRECTORY: REGULAR_FILE }, /STORAGE_DIRECTORY/],
    [
      'missing TLS files',
      { TLS_CERTIFICATE_FILE: 'a.pem', TLS_KEY_FILE: 'b.pem' },
      /TLS_KEY_FILE: .*a\.pem/,
    ],
    [
      'TLS files that are not PEM',
      { TLS_CERTIFICATE_FILE: REGULAR_FILE, TLS_KEY_FILE: REGULAR_FILE },
      /TLS_KEY_FILE: .*PEM/,
    ],
  ])('names the setting for %s', async (_description, overrides, expectedLine) => {
    expect(await runFailingServer(overrides)).toEqual([expect.stringMatching(expectedLine)])
  })

  it('refuses a database with pending migrations', async () => {
    const lines = await runFailingServer({ DATABASE_URL: await createEmptyDatabase() })

    expect(lines).toEqual([expect.stringContaining('Run "npm run migrate"')])
  })

  it('refuses a database that was restored without the privileges of keyday_app', async () => {
    await database.system.execute('REVOKE SELECT ON settlements FROM keyday_app')

    const lines = await runFailingServer().finally(() =>
      database.system.execute('GRANT SELECT ON settlements TO keyday_app'),
    )

    expect(lines).toEqual([expect.stringContaining('See "Restore"')])
  })

  it.each([
    ['missing', `2:${'a'.repeat(64)}`],
    ['wrong', `1:${'a'.repeat(64)}`],
  ])('refuses to start when the master key of a file is %s', async (_description, MASTER_KEYS) => {
    const { buyer, settlement } = await createTeam()
    await uploadDocument(buyer, settlement)

    const lines = await runFailingServer({ MASTER_KEYS })

    expect(lines).toEqual([expect.stringMatching(/key version 1, .* MASTER_KEYS$/)])
  })
})

describe.each([
  'src/index.ts',
  'src/commands/migrate.ts',
  'src/commands/rotateMasterKey.ts',
  'dev/prepareDatabase.ts',
])('%s', (entryPath) => {
  it('prints one message when DATABASE_URL is missing', async () => {
    const lines = await runFailingEntry(entryPath, { DATABASE_URL: undefined })

    expect(lines).toEqual([SETTINGS_HEADING, expect.stringMatching(/^DATABASE_URL: must be set/)])
  })

  it.each([
    ['unreachable', UNREACHABLE_DATABASE_URL],
    ['not percent-encoded', UNREACHABLE_DATABASE_URL.replace('secret', 'secret#')],
  ])(
    'prints one line, without the password, when DATABASE_URL is %s',
    async (_description, DATABASE_URL) => {
      const lines = await runFailingEntry(entryPath, { DATABASE_URL })

      expect(lines).toEqual([expect.stringContaining('DATABASE_URL')])
      expect(lines[0]).not.toContain('secret')
    },
  )
})
