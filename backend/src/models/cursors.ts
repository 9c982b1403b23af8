import type { TimePageQuery } from '../schemas/pagination.js'

// A first page uses a bound beyond every row, so that all pages share one statement and one plan.
const MAX_SEQUENCE_ID = '9223372036854775807'
const NIL_UUID = '00000000-0000-0000-0000-000000000000'

type TimeBound = [time: Date | string, id: string]

/** The value for `id < $1`. */
export const getSequenceBound = (cursor: string | undefined): string => cursor ?? MAX_SEQUENCE_ID

/** The values for `(time, id) > ($1, $2)`. */
export const getLowerBound = (cursor: TimePageQuery['cursor']): TimeBound =>
  cursor ? [cursor.time, cursor.id] : ['-infinity', NIL_UUID]

/** The values for `(time, id) < ($1, $2)`. */
export const getUpperBound = (cursor: TimePageQuery['cursor']): TimeBound =>
  cursor ? [cursor.time, cursor.id] : ['infinity', NIL_UUID]
