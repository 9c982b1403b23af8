import type { Database } from '../database/database.js'
import {
  selectAuthoredExtensionRequests,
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
import { selectSavedChecklists } from '../models/savedChecklists.js'
import { selectUserComments } from '../models/taskComments.js'
import { selectUserTasks } from '../models/tasks.js'
import { presentEvent, presentNotification } from '../presenters/events.js'
import { presentMessage } from '../presenters/propertyQueries.js'
import { presentComment, presentTaskData } from '../presenters/tasks.js'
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

/** Writes one list of the export, a page at a time. */
type ExportSection<Item> = (
  source: ExportSource,
  writeItems: (items: Item[]) => Promise<void>,
) => Promise<void>

const SETTLEMENTS_PER_BATCH = 30

/** However many exports a user runs, they read one page at a time. */
const limitByUser = createKeyedLimiter(1)

/** Holds a connection only while it reads a page, so a slow download holds none. */
const createSection =
  <Row extends ExportRow, Item>(
    settlementSet: SettlementSet,
    selectRows: ExportSelect<Row>,
    presentRow: (row: Row, userId: string) => Item,
  ): ExportSection<Item> =>
  async ({ database, userId, settlementIds }, writeItems) => {
    const client = settlementSet === 'current' ? database.asUser(userId) : database.system

    // Returns the last row of a full page. An export retains nothing else while it waits its turn.
    const writePage = async (query: ExportPageQuery): Promise<Row | undefined> => {
      const rows = await limitByUser(userId, () => selectRows(client, query))
      await writeItems(rows.map((row) => presentRow(row, userId)))
      return rows[EXPORT_PAGE_SIZE - 1]
    }

    const ids = settlementIds[settlementSet]
    for (let start = 0; start < ids.length; start += SETTLEMENTS_PER_BATCH) {
      const batchIds = ids.slice(start, start + SETTLEMENTS_PER_BATCH)
      let lastRow: Row | undefined
      do {
        lastRow = await writePage({ userId, settlementIds: batchIds, lastRow })
      } while (lastRow)
    }
  }

const presentUnchanged = <Row>(row: Row): Row => row

export const EXPORT_SECTIONS: { [Name in ExportListName]: ExportSection<ExportItem<Name>> } = {
  consents: async ({ database, userId }, writeItems) =>
    writeItems(await selectConsents(database.system, userId)),
  checklists: async ({ database, userId }, writeItems) =>
    writeItems(await selectSavedChecklists(database.system, userId)),
  memberships: createSection('all', selectExportMemberships, presentUnchanged),
  settlements: createSection('all', selectCreatedSettlements, presentUnchanged),
  documents: createSection('current', selectUserDocuments, (row) =>
    Object.assign(row, row.ownFile),
  ),
  documentVersions: createSection('all', selectAuthoredVersions, presentUnchanged),
  reviews: createSection('all', selectAuthoredReviews, presentUnchanged),
  tasks: createSection('current', selectUserTasks, (task) => presentTaskData(task, [])),
  taskComments: createSection('all', selectUserComments, (comment) => presentComment(comment, [])),
  extensionRequests: createSection('all', selectAuthoredExtensionRequests, presentUnchanged),
  queries: createSection('all', selectAuthoredQueries, presentUnchanged),
  messages: createSection('all', selectUserMessages, (message) => presentMessage(message, [])),
  events: createSection('current', selectUserEvents, presentEvent),
  notifications: createSection('current', selectUserNotifications, presentNotification),
  formerSettlementTexts: createSection('former', selectAuthoredTexts, presentUnchanged),
}
