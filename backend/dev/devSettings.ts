import { z } from 'zod'

import { serverSettingsSchema } from '../src/config/env.js'

export const devSettingsSchema = serverSettingsSchema
  .pick({
    DATABASE_URL: true,
    DATABASE_POOL_SIZE: true,
    PORT: true,
    APP_STORE_URL: true,
    PLAY_STORE_URL: true,
  })
  .extend({ STORAGE_DIRECTORY: z.string().default('.storage') })

/** Public values, fixed so that sessions and files survive a restart. */
export const DEV_SECRETS = {
  ACCESS_TOKEN_SECRET: 'keyday-development-access-token-secret',
  MASTER_KEYS: new Map([[1, Buffer.alloc(32, 'keyday-development')]]),
  MAIL_FROM: 'Keyday <no-reply@keyday.test>',
}
