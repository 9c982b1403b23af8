import { starterChecklists } from '../../src/lang/en/starterChecklists/index.js'
import {
  countFromContract,
  countFromSettlement,
  defineTask,
} from '../../src/lang/en/starterChecklists/itemParts.js'
import type { SeedClient } from './SeedClient.js'
import type { Team } from './SeedSettlement.js'

export const seedSavedChecklist = (client: SeedClient, team: Team): Promise<void> =>
  client.post(team.Lawyer, '/me/checklists', {
    name: 'Apartment',
    items: [
      ...starterChecklists.Lawyer,
      defineTask(
        'Lawyer',
        countFromContract(3),
        'Ask for the management company’s pack',
        'Accounts, block insurance, house rules and any planned works.',
      ),
      defineTask(
        'Lawyer',
        countFromSettlement(-7),
        'Check that the service charge is paid',
        'Get the receipt, and apportion it in the settlement statement.',
      ),
    ],
  })
