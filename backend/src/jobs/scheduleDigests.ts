import type { Dependencies } from '../context.js'
import { enqueueDigests, expediteDigests } from '../models/digestSchedule.js'

/** Decides when each user's next digest is due. `sendDigests` sends it. */
export const scheduleDigests = async ({ database }: Dependencies, now: Date): Promise<void> => {
  await enqueueDigests(database.system, now)
  await expediteDigests(database.system, now)
}
