import { SAMPLE_FILE, uploadDocument } from '../support/documents.js'
import {
  PRODUCTION_ENVIRONMENT,
  runEntry,
  startServerProcess,
  type ServerProcess,
} from '../support/serverProcess.js'
import { createTeam, type Team } from '../support/team.js'
import { database } from '../support/testServer.js'

const ROTATION_ENTRY = 'src/commands/rotateMasterKey.ts'
const NEW_KEY = `2:${'b'.repeat(64)}`

const NEW_KEY_ACTIVE = { MASTER_KEYS: `${PRODUCTION_ENVIRONMENT.MASTER_KEYS},${NEW_KEY}` }
const NEW_KEY_INACTIVE = { ...NEW_KEY_ACTIVE, ACTIVE_MASTER_KEY_VERSION: '1' }

const uploadFile = async (server: ServerProcess, { buyer, settlement }: Team) => {
  const response = await server
    .createAgent(buyer)
    .post(`/settlements/${settlement.id}/documents`)
    .field({ type: 'Contract', title: 'Contract' })
    .attach('file', SAMPLE_FILE.content, SAMPLE_FILE.name)
    .expect(201)
  return response.body
}

const downloadFile = async (server: ServerProcess, { buyer }: Team, { id }: { id: string }) =>
  (await server.createAgent(buyer).get(`/documents/${id}/file`).expect(200)).body

afterEach(() => database.system.execute('DELETE FROM documents'))

it.each([
  ['adds', {}, NEW_KEY_INACTIVE],
  ['activates', NEW_KEY_INACTIVE, NEW_KEY_ACTIVE],
])(
  'lets an old process read new files during the restart that %s a key',
  async (_description, oldSettings, newSettings) => {
    const team = await createTeam()
    const [oldServer, newServer] = await Promise.all([
      startServerProcess(oldSettings),
      startServerProcess(newSettings),
    ])

    const document = await uploadFile(newServer, team)

    expect(await downloadFile(oldServer, team, document)).toEqual(SAMPLE_FILE.content)
  },
)

it('serves the same bytes without the old key after the rotation command', async () => {
  const team = await createTeam()
  const document = await uploadDocument(team.buyer, team.settlement)

  const { stdout } = await runEntry(ROTATION_ENTRY, NEW_KEY_ACTIVE)

  const server = await startServerProcess({ MASTER_KEYS: NEW_KEY })
  expect(stdout).toBe('File keys moved to master key 2: 1\n')
  expect(await downloadFile(server, team, document)).toEqual(SAMPLE_FILE.content)
})

it('refuses to rotate to a key that is not yet active', async () => {
  const result = await runEntry(ROTATION_ENTRY, NEW_KEY_INACTIVE)

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('ACTIVE_MASTER_KEY_VERSION: must be unset'),
  })
})
