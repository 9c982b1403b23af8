import { createAccount } from '../support/accounts.js'
import { listItems } from '../support/lists.js'
import { createSettlement } from '../support/settlements.js'
import { createTeam } from '../support/team.js'

it.each([
  [undefined, null],
  [' gb-sct ', 'GB-SCT'],
])('saves the holidayRegion %j as %j', async (holidayRegion, expected) => {
  const settlement = await createSettlement(await createAccount(), { holidayRegion })

  expect(settlement.holidayRegion).toBe(expected)
})

it.each(['XX', 'IE-XYZ', ''])('refuses the holidayRegion %j', async (holidayRegion) => {
  const owner = await createAccount()
  const { id } = await createSettlement(owner)

  await owner.patch(`/settlements/${id}`, { holidayRegion }).expect(400)
})

it('lets only the owner change the region', async () => {
  const { lawyer, settlement } = await createTeam()

  await lawyer.patch(`/settlements/${settlement.id}`, { holidayRegion: 'IE' }).expect(403)
})

it("lists the regions, and suggests the device's", async () => {
  const account = await createAccount()

  const { body } = await account.get('/holiday-regions?timeZone=Europe/Dublin').expect(200)

  expect(body).toEqual({
    suggestedCode: 'IE',
    regions: expect.arrayContaining([{ code: 'AU-NSW', name: 'New South Wales, Australia' }]),
  })
})

it("lists a region's holidays by name", async () => {
  const holidays = await listItems(await createAccount(), '/holidays', { region: 'IE', year: 2027 })

  expect(holidays.slice(0, 2)).toEqual([
    { date: '2027-01-01', name: 'New Year’s Day' },
    { date: '2027-02-01', name: 'St. Brigid’s Day' },
  ])
})
