import { getSettlement } from '../support/settlements.js'
import { completeStages, patchStage } from '../support/stages.js'
import { createTeam } from '../support/team.js'

const CORRECTION = { settledDate: '2027-01-06' }

/** The funds are recorded as released on 8 January at 09:00 UTC. */
const createSettledTeam = async (targetDate = '2027-01-05', timeZone = 'Europe/Dublin') => {
  const team = await createTeam('Buyer', { targetDate, timeZone })
  await completeStages(team.buyer, team.settlement, 9)

  return { ...team, path: `/settlements/${team.settlement.id}` }
}

it.each([
  ['2027-01-05', 'Europe/Dublin', '2027-01-05'],
  ['2027-01-20', 'Europe/Dublin', '2027-01-08'],
  ['2027-01-20', 'Pacific/Honolulu', '2027-01-07'],
])('settles a purchase due on %s in %s as of %s', async (targetDate, timeZone, settledDate) => {
  const { buyer, settlement } = await createSettledTeam(targetDate, timeZone)

  expect(await getSettlement(buyer, settlement)).toMatchObject({ targetDate, settledDate })
})

it.each([
  ['buyer', 200],
  ['lawyer', 200],
  ['agent', 200],
  ['adviser', 403],
] as const)('answers a correction by the %s with %i', async (member, expectedStatus) => {
  const team = await createSettledTeam()

  const { status } = await team[member].patch(team.path, CORRECTION)

  expect(status).toBe(expectedStatus)
})

it('tells the other members once of a repeated correction', async () => {
  const { buyer, lawyer, path } = await createSettledTeam()

  await lawyer.patch(path, CORRECTION).expect(200)
  await lawyer.patch(path, CORRECTION).expect(200)

  const [newest, previous] = (await buyer.get('/notifications')).body.items
  expect(newest).toMatchObject({
    type: 'SettledDateCorrected',
    dueChange: { from: '2027-01-05', to: '2027-01-06' },
  })
  expect(previous?.type).not.toBe('SettledDateCorrected')
})

it('refuses a date in the future', async () => {
  const { lawyer, path } = await createSettledTeam()

  const { body } = await lawyer.patch(path, { settledDate: '2027-01-09' }).expect(400)

  expect(body.fieldErrors).toMatchObject([{ field: 'settledDate' }])
})

it('refuses a correction of an Active settlement', async () => {
  const { owner, settlement } = await createTeam()

  await owner.patch(`/settlements/${settlement.id}`, CORRECTION).expect(403)
})

it('refuses a correction with a new price from a member who is not the owner', async () => {
  const { lawyer, path } = await createSettledTeam()

  await lawyer.patch(path, { ...CORRECTION, price: 100 }).expect(403)
})

it.each([
  ['Inspection', CORRECTION.settledDate],
  ['FundsReleased', null],
] as const)('after reopening %s, a corrected settledDate is %s', async (key, expected) => {
  const { buyer, settlement, path } = await createSettledTeam()
  await buyer.patch(path, CORRECTION).expect(200)

  await patchStage(buyer, settlement, key, { status: 'InProgress' }).expect(200)

  expect((await getSettlement(buyer, settlement)).settledDate).toBe(expected)
})
