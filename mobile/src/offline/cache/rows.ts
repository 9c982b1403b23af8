import {
  replaceEqualDeep,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query'

import type { Page } from '@/services/http/requests'

export type PagedRows<Row> = InfiniteData<Page<Row>, string | undefined>

/** The two forms in which a list is cached. */
export type RowList<Row> = Row[] | PagedRows<Row>

export const isPaged = (data: unknown): data is PagedRows<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data

export const listRows = <Row>(list: RowList<Row> = []): Row[] =>
  Array.isArray(list) ? list : list.pages.flatMap((page) => page.items)

/** A row whose sort key changed between two requests can be in two pages. */
export const listUniqueRows = <Row extends { id: string }>(list: PagedRows<Row>): Row[] => [
  ...new Map(listRows(list).map((row) => [row.id, row])).values(),
]

/** Replaces the row that has the id of `row`, or prepends `row`. */
export const upsertRow = <Row extends { id: string }>(rows: Row[], row: Row): Row[] =>
  rows.some(({ id }) => id === row.id)
    ? rows.map((listedRow) => (listedRow.id === row.id ? row : listedRow))
    : [row, ...rows]

/** Applies `transform` to the rows of each page. */
export const mapPages = <Row, Result>(
  list: RowList<Row>,
  transform: (rows: Row[], pageIndex: number) => Result[],
): RowList<Result> =>
  Array.isArray(list)
    ? transform(list, 0)
    : {
        ...list,
        pages: list.pages.map((page, index) => ({ ...page, items: transform(page.items, index) })),
      }

/** Lists the rows of every cached list under the `queryKey` prefix. */
export const listCachedRows = <Row>(queryClient: QueryClient, queryKey: QueryKey): Row[] =>
  queryClient.getQueriesData<RowList<Row>>({ queryKey }).flatMap(([, list]) => listRows(list))

export const findCachedRow = <Row extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string,
): Row | undefined => listCachedRows<Row>(queryClient, queryKey).find((row) => row.id === id)

/**
 * Rewrites every loaded list under the `queryKey` prefix. A paged list holds the result in its first
 * page and keeps its cursors, so paging and refetching continue as before.
 */
export const updateCachedRows = <Row>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  transform: (rows: Row[]) => Row[],
): void => {
  queryClient.setQueriesData<RowList<Row>>(
    { queryKey },
    (list) =>
      list && mapPages(list, (_rows, index) => (index === 0 ? transform(listRows(list)) : [])),
  )
}

const isListOfRecords = (data: unknown): data is RowList<{ id: string }> =>
  (Array.isArray(data) || isPaged(data)) &&
  listRows<unknown>(data).every((row) => typeof row === 'object' && row !== null && 'id' in row)

/**
 * Structural sharing that pairs rows by id. TanStack Query pairs them by index, so removing one row
 * would give every later row a new identity and re-render it.
 */
export const shareRowsById = (previous: unknown, next: unknown): unknown => {
  const shared = replaceEqualDeep(previous, next)
  if (shared === previous || !isListOfRecords(previous) || !isListOfRecords(next)) return shared

  const previousRows = new Map(listRows(previous).map((row) => [row.id, row]))
  return mapPages(next, (rows) =>
    rows.map((row) => replaceEqualDeep(previousRows.get(row.id), row)),
  )
}
