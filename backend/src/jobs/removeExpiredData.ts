import type { Dependencies } from '../context.js'
import { deleteExpiredRows } from '../models/retention.js'
import { removeDueFiles } from '../services/fileRemoval.js'

export const removeExpiredData = async (dependencies: Dependencies, now: Date): Promise<void> => {
  await deleteExpiredRows(dependencies.database.system, now)
  await removeDueFiles(dependencies, now)
}
