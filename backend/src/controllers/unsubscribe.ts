import type { Dependencies } from '../context.js'
import { publishLiveMessage } from '../models/events.js'
import { findUser, saveUserSettings } from '../models/users.js'
import type { User } from '../schemas/account.js'
import { idInputSchema } from '../schemas/common.js'

/** Returns undefined unless `token` is that of an unsubscribe link to the user's current address. */
export const findSubscriber = async (
  { database, links }: Dependencies,
  token: unknown,
): Promise<User | undefined> => {
  if (typeof token !== 'string') return undefined
  const userId = idInputSchema.safeParse(token.split('.')[0]).data
  const user = userId ? await findUser(database.system, userId) : undefined
  return user && links.isUnsubscribeTokenValid(user, token) ? user : undefined
}

export const unsubscribeUser = ({ database }: Dependencies, userId: string): Promise<void> =>
  database.runSystemTransaction(async (transaction) => {
    await saveUserSettings(transaction, userId, { emailOptIn: false })
    await publishLiveMessage(transaction, [userId], { type: 'AccountChanged' })
  })
