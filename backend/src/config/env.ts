import { config as loadEnvFile } from 'dotenv'
import { z } from 'zod'

import type { MasterKeys } from '../storage/keyWrapping.js'

const MASTER_KEYS_PATTERN = /^\d{1,9}:[0-9a-f]{64}(\s*,\s*\d{1,9}:[0-9a-f]{64})*$/i

const PUBLIC_URL_ERROR =
  'must be the https address of this server, without a path: https://keyday.example.com'

const masterKeysSchema = z
  .string()
  .trim()
  .regex(MASTER_KEYS_PATTERN, 'must be a comma-separated list of <version>:<64 hex digits>')
  .transform((text) =>
    text.split(',').map((entry): [number, Buffer] => {
      return [parseInt(entry, 10), Buffer.from(entry.trim().slice(-64), 'hex')]
    }),
  )
  .refine((entries) => new Map(entries).size === entries.length, 'must not repeat a version')
  .transform((entries): MasterKeys => new Map(entries))

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .string('must be set to the address of PostgreSQL: postgres://user:password@host:5432/keyday')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
})

const vaultSettingsSchema = databaseSettingsSchema.extend({
  MASTER_KEYS: masterKeysSchema,
  ACTIVE_MASTER_KEY_VERSION: z.coerce.number().int().optional(),
})

export const keyRotationSettingsSchema = vaultSettingsSchema.extend({
  ACTIVE_MASTER_KEY_VERSION: z.never('must be unset in every process before a rotation').optional(),
})

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be a SHA-256 fingerprint: AB:CD:...')

export const linkSettingsSchema = z.object({
  PUBLIC_URL: z
    .url({ protocol: /^https$/, abort: true, error: PUBLIC_URL_ERROR })
    .regex(/^https:\/\/[^/?#@]+\/?$/, PUBLIC_URL_ERROR),
  APP_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  PLAY_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be <team id>.<bundle identifier>')
    .optional(),
  ANDROID_APP_ID: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(fingerprintSchema))
    .optional(),
})
export type LinkSettings = z.output<typeof linkSettingsSchema>

export const serverSettingsSchema = vaultSettingsSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  ACCESS_TOKEN_SECRET: z.string().min(32),
  STORAGE_DIRECTORY: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  ...linkSettingsSchema.shape,
})
export type ServerSettings = z.output<typeof serverSettingsSchema>

export const productionSettingsSchema = serverSettingsSchema
  .extend({
    LISTEN_ADDRESS: z.string().optional(),
    TLS_CERTIFICATE_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TLS_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  })
  .refine(
    ({ TLS_CERTIFICATE_FILE, TLS_KEY_FILE, TLS_PROXY_COUNT }) =>
      TLS_CERTIFICATE_FILE || TLS_KEY_FILE
        ? TLS_CERTIFICATE_FILE && TLS_KEY_FILE
        : TLS_PROXY_COUNT > 0,
    {
      message:
        'Set both TLS_CERTIFICATE_FILE and TLS_KEY_FILE, or only TLS_PROXY_COUNT behind a proxy that ends TLS',
      // Also when other settings are invalid, so that one message lists everything.
      when: () => true,
    },
  )
  .refine(
    ({ MASTER_KEYS, ACTIVE_MASTER_KEY_VERSION }) =>
      ACTIVE_MASTER_KEY_VERSION === undefined || MASTER_KEYS.has(ACTIVE_MASTER_KEY_VERSION),
    {
      path: ['ACTIVE_MASTER_KEY_VERSION'],
      message: 'must be a version in MASTER_KEYS',
      when: ({ issues }) => issues.length === 0,
    },
  )
  .refine(
    ({ ANDROID_APP_ID, ANDROID_CERTIFICATE_FINGERPRINTS }) =>
      Boolean(ANDROID_APP_ID) === Boolean(ANDROID_CERTIFICATE_FINGERPRINTS),
    'Set both ANDROID_APP_ID and ANDROID_CERTIFICATE_FINGERPRINTS, or neither',
  )

/** Reads the environment and `.env`. An empty value counts as unset; an invalid one ends the process. */
export const readSettings = <Settings>(schema: z.ZodType<Settings>): Settings => {
  loadEnvFile({ quiet: true })
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value))

  const result = schema.safeParse(variables, {
    error: ({ input }) => (input === undefined ? 'must be set' : undefined),
  })
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => [...path, message].join(': '))
    console.error(['Invalid settings in the environment or backend/.env', ...lines].join('\n  '))
    process.exit(1)
  }
  return result.data
}
