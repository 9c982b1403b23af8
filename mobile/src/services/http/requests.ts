import type { AxiosResponse } from 'axios'

import type { operations } from '@/types/api'

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

/** The query string parameters of an API operation. */
export type QueryParams<Id extends keyof operations> = NonNullable<
  operations[Id]['parameters']['query']
>

export const MAX_PAGE_SIZE = 100

export const readBody = async <Body>(request: Promise<AxiosResponse<Body>>): Promise<Body> =>
  (await request).data

/** For a list that the server always returns in one page. */
export const readItems = async <Item>(
  request: Promise<AxiosResponse<Page<Item>>>,
): Promise<Item[]> => (await request).data.items

export const readAllPages = async <Item extends { id: string }>(
  fetchPage: (paging: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> => {
  // A row whose sort key changes between two requests can be in both pages.
  const itemsById = new Map<string, Item>()
  let cursor: string | undefined
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE })
    page.items.forEach((item) => itemsById.set(item.id, item))
    cursor = page.nextCursor ?? undefined
  } while (cursor)
  return [...itemsById.values()]
}
