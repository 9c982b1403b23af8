import type { Logger } from 'winston'

import type { AccessTokens } from './auth/accessTokens.js'
import type { RateLimiter } from './auth/rateLimiter.js'
import type { Database } from './database/database.js'
import type { Links } from './links/links.js'
import type { Mailer } from './mail/mailer.js'
import type { FileStore } from './storage/fileStore.js'

/** What an entry point or a test hands to the server. */
export interface Dependencies {
  database: Database
  accessTokens: AccessTokens
  rateLimiter: RateLimiter
  fileStore: FileStore
  mailer: Mailer
  links: Links
  logger: Logger
  getNow: () => Date
}

export interface PublicContext extends Dependencies {
  ipAddress: string
}

export interface UserContext extends PublicContext {
  userId: string
  sessionId: string
}
