import type { Database } from '../database/database.js'
import {
  selectAuthoredQueries,
  selectAuthoredReviews,
  selectAuthoredTexts,
  selectAuthoredVersions,
  selectCreatedSettlements,
  selectExportMemberships,
} from '../models/authoredRecords.js'
import { selectConsents } from '../models/consents.js'
import { selectUserDocuments } from '../models/documents.js'
import { selectUserEvents } from '../models/events.js'
import {
  EXPORT_PAGE_SIZE,
  type ExportPageQuery,
  type ExportRow,
  type ExportSelect,
} from '../models/exportPaging.js'
import { selectUserNotifications } from '../models/notifications.js'
import { selectUserMessages } from '../models/queryMessages.js'
import { selectUserTasks } from '../models/tasks.js'
import { presentEvent, presentNotification } from '../presenters/events.js'
import { presentMessage } from '../presenters/propertyQueries.js'
import { presentTaskData } from '../presenters/tasks.js'
import type { ExportItem, ExportListName } from '../schemas/dataExport.js'
import { createKeyedLimiter } from '../utils/keyedLimiter.js'

/**
 * The settlements that a section covers. `current` is read under row-level security. The other two
 * are not, so their SQL must select nothing but what the user wrote.
 */
type SettlementSet = 'current' | 'former' | 'all'

export interface ExportSource {
  database: Database
  userId: string
  settlementIds: Record<SettlementSet, string[]>
}

/** Yields one list of the export, a page at a time. */
type ExportSection<Item> = (source: ExportSource) => AsyncIterable<Item[]>

const SETTLEMENTS_PER_BATCH = 20

/** However many exports a user runs, they read one page at a time. */
const limitByUser = createKeyedLimiter(1)

/** Holds a connection only while it reads a page, so a slow download holds none. */
const createSection = <Row extends ExportRow, Item>(
  settlementSet: SettlementSet,
  selectRows: ExportSelect<Row>,
  presentRow: (row: Row, userId: string) => Item,
): ExportSection<Item> =>
  async function* ({ database, userId, settlementIds }) {
    const readPage = (query: ExportPageQuery): Promise<Row[]> =>
      limitByUser(userId, () =>
        settlementSet === 'current'
          ? database.runUserTransaction(userId, (transaction) => selectRows(transaction, query))
          : selectRows(database.system, query),
      )

    const ids = settlementIds[settlementSet]
    for (let start = 0; start < ids.length; start += SETTLEMENTS_PER_BATCH) {
      const batchIds = ids.slice(start, start + SETTLEMENTS_PER_BATCH)
      let rows: Row[] = []
      do {
        rows = await readPage({ userId, settlementIds: batchIds, lastRow: rows.at(-1) })
        yield rows.map((row) => presentRow(row, userId))
      } while (rows.length === EXPORT_PAGE_SIZE)
    }
  }

const keepRow = <Row>(row: Row): Row => row

export const EXPORT_SECTIONS: { [Name in ExportListName]: ExportSection<ExportItem<Name>> } = {
  async *consents({ database, userId }) {
    yield await selectConsents(database.system, userId)
  },
  memberships: createSection('all', selectExportMemberships, keepRow),
  settlements: createSection('all', selectCreatedSettlements, keepRow),
  documents: createSection('current', selectUserDocuments, (row) => ({ ...row, ...row.ownFile })),
  documentVersions: createSection('all', selectAuthoredVersions, keepRow),
  reviews: createSection('all', selectAuthoredReviews, keepRow),
  tasks: createSection('current', selectUserTasks, (task) => presentTaskData(task, [])),
  queries: createSection('all', selectAuthoredQueries, keepRow),
  messages: createSection('all', selectUserMessages, (message) => presentMessage(message, [])),
  events: createSection('current', selectUserEvents, presentEvent),
  notifications: createSection('current', selectUserNotifications, presentNotification),
  formerSettlementTexts: createSection('former', selectAuthoredTexts, keepRow),
}
