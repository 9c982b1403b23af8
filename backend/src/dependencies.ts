import type { Logger } from 'winston'

import { createAccessTokens } from './auth/accessTokens.js'
import { createRateLimiter } from './auth/rateLimiter.js'
import type { ServerSettings } from './config/env.js'
import type { Dependencies } from './context.js'
import { createDatabase } from './database/database.js'
import { createLinks } from './links/links.js'
import { createMailer } from './mail/mailer.js'
import { createFileStore } from './storage/fileStore.js'

export const createDependencies = async (
  settings: Omit<ServerSettings, 'PORT'>,
  logger: Logger,
): Promise<Dependencies> => {
  const database = createDatabase(
    settings.DATABASE_URL,
    { size: settings.DATABASE_POOL_SIZE },
    logger,
  )
  return {
    database,
    accessTokens: await createAccessTokens(settings.ACCESS_TOKEN_SECRET),
    rateLimiter: createRateLimiter(database, settings.ACCESS_TOKEN_SECRET),
    fileStore: await createFileStore(
      settings.STORAGE_DIRECTORY,
      settings.MASTER_KEYS,
      settings.ACTIVE_MASTER_KEY_VERSION,
    ),
    mailer: createMailer(settings.SMTP_URL, settings.MAIL_FROM),
    links: createLinks(settings, settings.ACCESS_TOKEN_SECRET),
    logger,
    getNow: () => new Date(),
  }
}
