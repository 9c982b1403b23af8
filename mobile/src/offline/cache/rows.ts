import {
  replaceEqualDeep,
  type InfiniteData,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query'

import { startsWithKey } from '@/offline/cache/queryKeys'
import type { Page } from '@/services/http/requests'

export type PagedRows<Row> = InfiniteData<Page<Row>, string | undefined>

/** The two forms in which a list is cached. */
export type RowList<Row> = Row[] | PagedRows<Row>

export const isPaged = (data: unknown): data is PagedRows<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data

export const listRows = <Row>(list: RowList<Row> = []): Row[] =>
  Array.isArray(list) ? list : list.pages.flatMap((page) => page.items)

const indexById = <Row extends { id: string }>(rows: Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.id, row]))

/** A row whose sort key changed between two requests can be in two pages. */
export const listUniqueRows = <Row extends { id: string }>(list: PagedRows<Row>): Row[] => [
  ...indexById(listRows(list)).values(),
]

export const replaceRows = <Row extends { id: string }>(rows: Row[], newRows: Row[]): Row[] => {
  const newRowsById = indexById(newRows)
  return rows.map((row) => newRowsById.get(row.id) ?? row)
}

/** Like `replaceRows`, and prepends those of `newRows` that `rows` lacks. */
export const upsertRows = <Row extends { id: string }>(rows: Row[], newRows: Row[]): Row[] => {
  const rowsById = indexById(rows)
  return [...newRows.filter(({ id }) => !rowsById.has(id)), ...replaceRows(rows, newRows)]
}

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

const listLoadedQueries = (queryClient: QueryClient, keyPrefix: QueryKey): Query[] =>
  queryClient
    .getQueryCache()
    .getAll()
    .filter(({ queryKey, state }) => startsWithKey(queryKey, keyPrefix) && state.data !== undefined)

/** Lists the rows of every cached list under the `queryKey` prefix. */
export const listCachedRows = <Row>(queryClient: QueryClient, queryKey: QueryKey): Row[] =>
  listLoadedQueries(queryClient, queryKey).flatMap(({ state }) =>
    listRows(state.data as RowList<Row>),
  )

export const findCachedRow = <Row extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string,
): Row | undefined => listCachedRows<Row>(queryClient, queryKey).find((row) => row.id === id)

/**
 * Rewrites the data of every loaded query under `keyPrefix`. Unlike `setQueryData`, it does not count
 * as a response: a stale query stays stale, and `watchResponses` ignores the write.
 */
export const updateCachedData = <Data>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  transform: (data: Data, queryKey: QueryKey) => Data,
): void => {
  for (const query of listLoadedQueries(queryClient, keyPrefix)) {
    const previous = query.state.data as Data
    const data = shareRowsById(previous, transform(previous, query.queryKey))
    if (data !== previous) query.setState({ data })
  }
}

/**
 * Rewrites every loaded list under `keyPrefix`. A paged list that changes holds the result in its
 * first page and keeps its cursors, so paging and refetching continue as before.
 */
export const updateCachedRows = <Row>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  transform: (rows: Row[], queryKey: QueryKey) => Row[],
): void =>
  updateCachedData<RowList<Row>>(queryClient, keyPrefix, (list, queryKey) => {
    const previousRows = listRows(list)
    const rows = transform(previousRows, queryKey)
    if (replaceEqualDeep(previousRows, rows) === previousRows) return list

    return mapPages(list, (_rows, index) => (index === 0 ? rows : []))
  })

/** Writes each of `records` to its own query under `keyPrefix`, if that is loaded. */
export const updateCachedRecords = <Row extends { id: string }>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  records: Row[],
  mergeRecord = (_saved: Row, record: Row): Row => record,
): void => {
  const recordsById = indexById(records)
  updateCachedData<Row>(queryClient, keyPrefix, (saved) => {
    const record = recordsById.get(saved.id)
    return record ? mergeRecord(saved, record) : saved
  })
}

/** Skips an active query, whose refetch fails and shows the screen's unavailable state. */
export const removeCachedRecords = <Row>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  isRemoved: (record: Row) => boolean,
): void => {
  for (const query of listLoadedQueries(queryClient, keyPrefix)) {
    if (!query.isActive() && isRemoved(query.state.data as Row))
      queryClient.getQueryCache().remove(query)
  }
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

  const previousRows = indexById(listRows(previous))
  return mapPages(next, (rows) =>
    rows.map((row) => replaceEqualDeep(previousRows.get(row.id), row)),
  )
}
