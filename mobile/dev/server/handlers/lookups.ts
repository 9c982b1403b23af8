import type { Page } from '@/services/http/requests'
import type { Settlement } from '@/types/api'

import { HttpError, type HandlerContext } from '../types'

const DEFAULT_PAGE_SIZE = 20

/** The cursor is the index of the page's first row. */
export const paginateRows = <Row>(
  rows: Row[],
  { cursor, limit = DEFAULT_PAGE_SIZE }: { cursor?: string; limit?: number },
): Page<Row> => {
  const startIndex = Number(cursor ?? 0)
  const endIndex = startIndex + limit
  return {
    items: rows.slice(startIndex, endIndex),
    nextCursor: endIndex < rows.length ? String(endIndex) : null,
  }
}

export const toSinglePage = <Row>(items: Row[]): Page<Row> => ({ items, nextCursor: null })

export const sortByDueTime = <Row extends { dueAt: string }>(rows: Row[]): Row[] =>
  [...rows].sort((first, second) => Date.parse(first.dueAt) - Date.parse(second.dueAt))

/** An absent query parameter matches every value. */
export const matchesFilter = (value: unknown, filter?: string): boolean =>
  filter === undefined || String(value) === filter

export const getRow = <Row extends { id: string }>(rows: Row[], id: string): Row => {
  const row = rows.find((candidate) => candidate.id === id)
  if (!row)
    throw new HttpError(403, { code: 'RECORD_UNAVAILABLE', message: 'This is no longer available' })
  return row
}

export const listOwnSettlements = ({ records, getUser }: HandlerContext): Settlement[] => {
  const { id } = getUser()
  return records.settlements.filter(({ members }) => members.some(({ userId }) => userId === id))
}

export const getOwnSettlement = (context: HandlerContext, id: string): Settlement =>
  getRow(listOwnSettlements(context), id)

export const listSettlementRows = <Row extends { settlementId: string }>(
  context: HandlerContext,
  rows: Row[],
  settlementId: string,
): Row[] => {
  const { id } = getOwnSettlement(context, settlementId)
  return rows.filter((row) => row.settlementId === id)
}

export const getSettlementRow = <Row extends { id: string; settlementId: string }>(
  context: HandlerContext,
  rows: Row[],
  id: string,
): Row => getRow(listSettlementRows(context, rows, getRow(rows, id).settlementId), id)
