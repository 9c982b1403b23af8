import { PROPERTY_ADDRESS_LOCKOUT_HOURS } from '../config/durations.js'
import { MAX_PROPERTY_ADDRESS_ATTEMPTS } from '../config/limits.js'
import type { Transaction } from '../database/database.js'
import {
  countAddressFailures,
  saveAddressFailureCount,
  selectPropertyAddresses,
} from '../models/propertyAddressChecks.js'
import type { UserRow } from '../models/users.js'
import { matchesFirstLine } from '../rules/propertyAddress.js'
import { ApiError } from '../utils/ApiError.js'

const createLockoutError = (): ApiError =>
  new ApiError('RESET_LOCKED', { values: { hours: PROPERTY_ADDRESS_LOCKOUT_HOURS } })

/**
 * An unconfirmed mailbox may be a stranger's, so its reset token alone opens no settlement. Returns
 * the refusal instead of throwing it, so that `transaction` commits the count of wrong answers.
 */
export const checkPropertyAddress = async (
  transaction: Transaction,
  user: UserRow,
  answer: string | undefined,
  now: Date,
): Promise<ApiError | undefined> => {
  const properties = user.isEmailConfirmed
    ? []
    : await selectPropertyAddresses(transaction, user.id)
  if (properties.length === 0) return undefined

  const failureCount = await countAddressFailures(transaction, user.id, now)
  if (failureCount >= MAX_PROPERTY_ADDRESS_ATTEMPTS) return createLockoutError()
  if (!answer) return new ApiError('PROPERTY_ADDRESS_REQUIRED')
  if (properties.some(({ address }) => matchesFirstLine(address, answer))) return undefined

  await saveAddressFailureCount(transaction, user.id, failureCount + 1, now)
  const remainingCount = MAX_PROPERTY_ADDRESS_ATTEMPTS - failureCount - 1
  return remainingCount > 0
    ? new ApiError('WRONG_PROPERTY_ADDRESS', { values: { count: remainingCount } })
    : createLockoutError()
}
