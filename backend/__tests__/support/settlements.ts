import type { Settlement } from '../../src/schemas/settlements.js'
import type { Account } from './accounts.js'

export const createSettlement = async (owner: Account, fields = {}): Promise<Settlement> => {
  const body = {
    address: '14 Harbour View, Howth',
    targetDate: '2027-09-30',
    timeZone: 'Europe/London',
    ...fields,
  }
  return (await owner.post('/settlements', body).expect(201)).body
}

export const getSettlement = async (member: Account, { id }: { id: string }): Promise<Settlement> =>
  (await member.get(`/settlements/${id}`).expect(200)).body

export const cancelSettlement = (owner: Account, settlement: Settlement) =>
  owner.post(`/settlements/${settlement.id}/cancel`, { reason: 'The seller withdrew' }).expect(200)

export const reactivateSettlement = (owner: Account, settlement: Settlement) =>
  owner.post(`/settlements/${settlement.id}/reactivate`).expect(200)
