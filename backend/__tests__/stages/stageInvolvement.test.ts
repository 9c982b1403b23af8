import { createAccount } from '../support/accounts.js'
import { createSettlement, getSettlement } from '../support/settlements.js'
import { getStage } from '../support/stages.js'
import { createTeam } from '../support/team.js'

it('makes a lone Buyer responsible for every undated stage', async () => {
  const { stages } = await createSettlement(await createAccount())

  expect(stages.map(({ involvement }) => involvement)).toEqual(Array(9).fill('Responsible'))
})

it.each([
  ['Lawyer', 'TitleSearch', 'Responsible'],
  ['Buyer', 'DepositPaid', 'Responsible'],
  ['Buyer', 'TitleSearch', 'Waiting'],
  ['Agent', 'TitleSearch', null],
] as const)("gives the %s's involvement in %s as %s", async (role, stageKey, expected) => {
  const { members, settlement } = await createTeam()

  const stage = getStage(await getSettlement(members[role], settlement), stageKey)

  expect(stage.involvement).toBe(expected)
})
