import { revokeMember } from '../support/members.js'
import { openQuery, patchResolved } from '../support/propertyQueries.js'
import { createTeam } from '../support/team.js'

it('lets the owner resolve a query whose asker and Buyer are gone', async () => {
  const { owner, buyer, lawyer, settlement } = await createTeam('Agent')
  const query = await openQuery(lawyer, settlement)
  await revokeMember(owner, settlement, lawyer)
  await revokeMember(owner, settlement, buyer)

  expect((await patchResolved(owner, query, true)).body.resolved).toBe(true)
})

it.each(['lawyer', 'buyer'] as const)(
  'refuses the owner when only the %s is gone',
  async (name) => {
    const team = await createTeam('Agent')
    const query = await openQuery(team.lawyer, team.settlement)
    await revokeMember(team.owner, team.settlement, team[name])

    expect((await patchResolved(team.owner, query, true)).body.code).toBe('ACTION_FORBIDDEN')
  },
)
