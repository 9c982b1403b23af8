import type { Edit, Syncable } from '@/offline/edits/types'

/** Returns `row` itself unless one of `edits` applies to it. */
export const markWaitingRow = <Row extends { id: string }>(
  row: Row,
  edits: Edit[],
): Syncable<Row> =>
  edits.some(({ recordId }) => recordId === row.id) ? { ...row, isWaitingToSync: true } : row

export const markWaitingRows = <Row extends { id: string }>(
  rows: Row[],
  edits: Edit[],
): Syncable<Row>[] => rows.map((row) => markWaitingRow(row, edits))
