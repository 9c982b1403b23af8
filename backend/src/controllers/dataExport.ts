import type { UserContext } from '../context.js'
import { selectConsents } from '../models/consents.js'
import { selectUserDocuments } from '../models/documents.js'
import { selectUserEvents } from '../models/events.js'
import { selectUserMemberships } from '../models/memberships.js'
import { selectUserMessages } from '../models/queryMessages.js'
import { selectUserTasks } from '../models/tasks.js'
import { presentEvent } from '../presenters/events.js'
import { presentMessage } from '../presenters/propertyQueries.js'
import { presentTaskData } from '../presenters/tasks.js'
import type { DataExport } from '../schemas/privacy.js'
import { loadAccount } from '../services/accountChecks.js'

/** Settlement records are read under row-level security, so the export holds nothing hidden. */
export const exportUserData = async (context: UserContext): Promise<DataExport> => {
  const { database, userId } = context
  const [documents, tasks, messages, events] = await database.runUserTransaction(
    userId,
    (transaction) =>
      Promise.all([
        selectUserDocuments(transaction, userId),
        selectUserTasks(transaction, userId),
        selectUserMessages(transaction, userId),
        selectUserEvents(transaction, userId),
      ]),
  )

  return {
    exportedAt: context.getNow(),
    user: await loadAccount(database.system, userId),
    consents: await selectConsents(database.system, userId),
    memberships: await selectUserMemberships(database.system, userId),
    documents,
    tasks: tasks.map(presentTaskData),
    messages: messages.map(presentMessage),
    events: events.map((event) => presentEvent(event, userId)),
  }
}
