import { CURRENT_LEGAL_VERSION } from '../config/legal.js'
import type { UserContext } from '../context.js'
import { renameBuyer } from '../models/buyerNames.js'
import {
  insertConsent,
  insertLegalConsents,
  selectConsents,
  withdrawConsent,
} from '../models/consents.js'
import { publishLiveMessage } from '../models/events.js'
import { publishRename, saveUserNamesakes } from '../models/renames.js'
import { saveUserSettings } from '../models/users.js'
import type { UpdateUserBody, User } from '../schemas/account.js'
import { createSinglePage, type Page } from '../schemas/pagination.js'
import type { Consent } from '../schemas/privacy.js'
import { loadAccount, lockAccount } from '../services/accountChecks.js'

export const getUser = ({ database, userId }: UserContext): Promise<User> =>
  loadAccount(database.system, userId)

export const updateUser = (
  { database, userId, getNow }: UserContext,
  changes: UpdateUserBody,
): Promise<User> =>
  database.runSystemTransaction(async (transaction) => {
    const before = await lockAccount(transaction, userId)
    const after = await saveUserSettings(transaction, userId, changes)

    if (after.pushOptIn && !before.pushOptIn) {
      await insertConsent(transaction, userId, {
        kind: 'DeviceAlerts',
        version: CURRENT_LEGAL_VERSION,
        acceptedAt: getNow(),
      })
    }
    if (before.pushOptIn && !after.pushOptIn) {
      await withdrawConsent(transaction, userId, 'DeviceAlerts', getNow())
    }

    await publishLiveMessage(transaction, [userId], { type: 'AccountChanged' })
    if (after.displayName !== before.displayName) {
      await renameBuyer(transaction, userId, before.displayName, after.displayName)
      await saveUserNamesakes(transaction, userId)
      await publishRename(transaction, userId)
    }
    return after
  })

export const listConsents = async ({ database, userId }: UserContext): Promise<Page<Consent>> =>
  createSinglePage(await selectConsents(database.system, userId))

export const acceptLegalTexts = (
  { database, userId, getNow }: UserContext,
  legalVersion: string,
): Promise<User> =>
  database.runSystemTransaction(async (transaction) => {
    await lockAccount(transaction, userId)
    await insertLegalConsents(transaction, userId, legalVersion, getNow())
    await publishLiveMessage(transaction, [userId], { type: 'AccountChanged' })
    return loadAccount(transaction, userId)
  })
