import type { Role } from '../../src/schemas/common.js'
import type { Task } from '../../src/schemas/tasks.js'
import { createAccount, type Account } from '../support/accounts.js'
import { listItems } from '../support/lists.js'
import { DISPLAY_NAMES } from '../support/members.js'
import { createSettlement } from '../support/settlements.js'

/** It settles on a Friday. */
export const IRISH_PURCHASE = {
  targetDate: '2027-03-05',
  timeZone: 'Europe/Dublin',
  holidayRegion: 'IE',
}

export const createSingleMemberSettlement = async (role: Role = 'Lawyer') => {
  const owner = await createAccount(DISPLAY_NAMES[role])
  return { owner, settlement: await createSettlement(owner, { ...IRISH_PURCHASE, role }) }
}

/** Earliest due time first. */
export const listTasks = (member: Account, { id }: { id: string }): Promise<Task[]> =>
  listItems(member, '/tasks', { settlementId: id, limit: 100 })

export const getFirstTask = async (member: Account, settlement: { id: string }) =>
  (await listTasks(member, settlement))[0]!
