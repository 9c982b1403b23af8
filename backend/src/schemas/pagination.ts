import { z } from 'zod'

import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '../config/limits.js'

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

/** The decimal id of a row in a `bigint` sequence. */
export const sequenceIdSchema = z.string().regex(/^\d{1,18}$/, 'must be 1 to 18 digits')

const limitSchema = z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE)

/** Paging of a list in descending id order. The cursor is the last id received. */
export const sequencePageQuerySchema = z.object({
  cursor: sequenceIdSchema.optional(),
  limit: limitSchema,
})
export type SequencePageQuery = z.output<typeof sequencePageQuerySchema>

const TIME_CURSOR_PATTERN = /^\d{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/

/** Paging of a list ordered by a time, then by id. */
export const timePageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(TIME_CURSOR_PATTERN, 'must be a nextCursor value from this list')
    .transform((cursor) => ({ time: new Date(parseInt(cursor, 10)), id: cursor.slice(-36) }))
    .optional(),
  limit: limitSchema,
})
export type TimePageQuery = z.output<typeof timePageQuerySchema>

export const encodeTimeCursor = (time: Date, id: string): string => `${time.getTime()}_${id}`

export const createPageSchema = <Item extends z.ZodType>(
  itemSchema: Item,
  id: string,
): z.ZodType<Page<z.output<Item>>> =>
  z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id })

/** Builds a page from up to `limit + 1` rows. The extra row shows that another page exists. */
export const createPage = <Row, Item>(
  rows: Row[],
  limit: number,
  getCursor: (lastRow: Row) => string,
  toItem: (row: Row) => Item,
): Page<Item> => {
  const lastRow = rows[limit - 1]
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: lastRow && rows.length > limit ? getCursor(lastRow) : null,
  }
}

export const createSinglePage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null })
