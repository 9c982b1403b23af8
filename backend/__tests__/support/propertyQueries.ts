import type { Account } from './accounts.js'
import { listItems } from './lists.js'

export const postQuery = (asker: Account, settlement: { id: string }, fields = {}) =>
  asker.post('/queries', {
    settlementId: settlement.id,
    title: 'Boundary wall',
    body: 'Who maintains it?',
    ...fields,
  })

export const openQuery = async (...parameters: Parameters<typeof postQuery>) =>
  (await postQuery(...parameters).expect(201)).body

export const postReply = (author: Account, query: { id: string }, fields = {}) =>
  author.post(`/queries/${query.id}/messages`, { body: 'The neighbour does.', ...fields })

export const patchResolved = (member: Account, query: { id: string }, resolved: boolean) =>
  member.patch(`/queries/${query.id}`, { resolved })

/** Newest first. */
export const listMessages = (member: Account, query: { id: string }) =>
  listItems(member, `/queries/${query.id}/messages`)
