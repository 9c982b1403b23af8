import { sendAccountMail } from '../../src/jobs/sendAccountMail.js'
import { createAccount, PASSWORD } from '../support/accounts.js'
import { tables } from '../support/catalog.js'
import { readClock } from '../support/clock.js'
import { setSmtpAvailable } from '../support/mailbox.js'
import { operations, sendRequest } from '../support/openApi.js'
import { CONFIDENTIAL_TEXT, createPopulatedSettlement } from '../support/populatedSettlement.js'
import { anonymous, database, dependencies, logLines } from '../support/testServer.js'
import { createValidInput, inviteCodeOperations } from '../support/validInputs.js'

const owner = await createAccount('Priya Nair')
const invitee = await createAccount('Priya Nair')
const records = await createPopulatedSettlement(owner)

const SENSITIVE_VALUES = [
  CONFIDENTIAL_TEXT,
  PASSWORD,
  'Priya Nair',
  '@example.com',
  '$argon2',
  '127.0.0.1',
  owner.id,
  owner.accessToken,
  owner.refreshToken,
  records.invite.code,
]

const listLoggedSensitiveValues = () =>
  SENSITIVE_VALUES.filter((value) => logLines.some((line) => line.includes(value)))

/** Makes every write fail with an error that quotes its row, as a constraint violation does. */
const injectWriteFailures = async () => {
  await database.system.execute(
    `CREATE FUNCTION fail_write() RETURNS trigger LANGUAGE plpgsql
     AS $$ BEGIN RAISE 'Failing row contains % %', OLD, NEW; END $$`,
  )
  for (const { name } of tables.filter((table) => table.name !== 'rate_limits')) {
    await database.system.execute(
      `CREATE TRIGGER fail_write BEFORE INSERT OR UPDATE OR DELETE ON ${name}
       FOR EACH ROW EXECUTE FUNCTION fail_write()`,
    )
  }
}

afterEach(async () => {
  await database.system.execute('DROP FUNCTION IF EXISTS fail_write CASCADE')
  logLines.length = 0
})

it('logs no personal data or token when the write of any operation fails', async () => {
  const inputs = await Promise.all(
    operations.map((operation) => createValidInput(operation, records)),
  )
  await injectWriteFailures()

  for (const [index, operation] of operations.entries()) {
    const caller = inviteCodeOperations.includes(operation) ? invitee : owner
    await sendRequest(operation, inputs[index]!, caller)
  }

  expect(logLines).toContainEqual(expect.stringContaining('POST /invites/:code/join'))
  expect(listLoggedSensitiveValues()).toEqual([])
})

it('does not log an indented line of a note as a stack frame', async () => {
  await injectWriteFailures()

  const note = `Collect the keys\n    at 1 ${CONFIDENTIAL_TEXT} Road`
  await owner.patch(`/stages/${records.stage.id}`, { note }).expect(500)

  expect(logLines).toEqual([expect.stringContaining('"frames":["    at ')])
  expect(listLoggedSensitiveValues()).toEqual([])
})

it('logs no email address when mail delivery fails', async () => {
  await anonymous.post('/auth/reset-request').send({ email: owner.email }).expect(204)
  setSmtpAvailable(false)

  await sendAccountMail(dependencies, readClock())

  expect(logLines).toEqual([expect.stringContaining('Mail delivery failed')])
  expect(listLoggedSensitiveValues()).toEqual([])
})
