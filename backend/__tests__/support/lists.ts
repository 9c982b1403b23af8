import type { Account } from './accounts.js'

/** The first 100 items of a list route. */
export const listItems = async (member: Account, path: string, query = {}) =>
  (
    await member
      .get(path)
      .query({ limit: 100, ...query })
      .expect(200)
  ).body.items

export const getIds = (records: { id: string }[]) => records.map(({ id }) => id)

/** The ids of a whole list route, read in pages of two. */
export const listPagedIds = async (member: Account, path: string, query = {}) => {
  const ids: string[] = []
  let cursor: string | undefined
  do {
    const { body } = await member
      .get(path)
      .query({ ...query, limit: 2, cursor })
      .expect(200)
    ids.push(...getIds(body.items))
    cursor = body.nextCursor
  } while (cursor)
  return ids
}
