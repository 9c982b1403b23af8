import { Readable } from 'node:stream'

import pLimit from 'p-limit'

import type { PublicContext } from '../context.js'
import { translate } from '../lang/i18n.js'
import { hasLateAlerts } from '../models/lateAlerts.js'
import { hasLateMail } from '../models/mailOutbox.js'
import type { JobCheck } from '../schemas/errors.js'
import { createStoragePath } from '../storage/fileStore.js'
import { ApiError } from '../utils/ApiError.js'
import { describeError } from '../utils/logger.js'

type Health = { status: 'ok' }

/** The route is public, so its writes run one at a time and cannot delay uploads. */
const limitStorageCheck = pLimit(1)

const isStorageWritable = async ({ fileStore, logger }: PublicContext): Promise<boolean> => {
  const storagePath = createStoragePath()
  try {
    await fileStore
      .writeFile(storagePath, Readable.from([Buffer.from('health check')]))
      .finally(() => fileStore.removeFile(storagePath))
    return true
  } catch (error) {
    logger.error('STORAGE_DIRECTORY is not writable', { error: describeError(error) })
    return false
  }
}

export const checkHealth = async ({ database }: PublicContext): Promise<Health> => {
  await database.system.execute('SELECT 1')
  return { status: 'ok' }
}

/** Alerts and mail are checked for all processes together, and storage for this one. */
export const checkJobHealth = async (context: PublicContext): Promise<Health> => {
  const { system } = context.database
  const failedChecks: JobCheck[] = []
  if (await hasLateAlerts(system, context.getNow())) failedChecks.push('alerts')
  if (await hasLateMail(system, context.getNow())) failedChecks.push('mail')
  if (!(await limitStorageCheck(isStorageWritable, context))) failedChecks.push('storage')
  if (failedChecks.length === 0) return { status: 'ok' }

  const failures = failedChecks.map((check) => translate(`errorDetails.jobChecks.${check}`))
  throw new ApiError('JOBS_UNHEALTHY', { failedChecks, values: { failures: failures.join(', ') } })
}
