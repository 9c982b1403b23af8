import { randomUUID } from 'node:crypto'

import type { Dependencies } from '../../src/context.js'
import { TEST_LOGINS } from '../testLogins.js'
import { seedHarbourView } from './harbourView.js'
import {
  seedCancelledPurchase,
  seedClosingPurchase,
  seedOverduePurchase,
  seedSettledPurchase,
} from './otherSettlements.js'
import { getTimeInDays } from './relativeTimes.js'
import { seedSavedChecklist } from './savedChecklist.js'
import { SeedClient } from './SeedClient.js'
import type { Team } from './SeedSettlement.js'

const HISTORY_DAYS = 25

/** Does nothing once the database has a user, so test logins never join real data. */
export const seedEmptyDatabase = async (dependencies: Dependencies): Promise<void> => {
  if ((await dependencies.database.system.execute('SELECT FROM users LIMIT 1')) > 0) return

  const createClient = (): SeedClient => new SeedClient(dependencies, getTimeInDays(-HISTORY_DAYS))
  const client = createClient()
  const team: Team = {
    Buyer: await client.registerUser(TEST_LOGINS.buyer),
    Adviser: await client.registerUser(TEST_LOGINS.adviser),
    Lawyer: await client.registerUser(TEST_LOGINS.lawyer),
    Agent: await client.registerUser(TEST_LOGINS.agent),
  }
  const createTeamWithBuyer = async (displayName: string): Promise<Team> => {
    const login = { displayName, email: `${randomUUID()}@keyday.test`, password: randomUUID() }
    return { ...team, Buyer: await client.registerUser(login) }
  }

  await seedSavedChecklist(client, team)
  await seedCancelledPurchase(createClient(), team)
  await seedSettledPurchase(createClient(), await createTeamWithBuyer('Marta Kowalska'))
  await seedOverduePurchase(createClient(), await createTeamWithBuyer('Daniel Okafor'))
  await seedClosingPurchase(createClient(), await createTeamWithBuyer('Siobhán Walsh'))
  // Last, because its clock runs to the present and sends every settlement's alerts.
  await seedHarbourView(createClient(), team)

  // Otherwise the seeded history would be emailed a minute after the start.
  await dependencies.database.system.execute('UPDATE notifications SET is_digest_pending = false')
}
