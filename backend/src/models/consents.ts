import type { Queryable } from '../database/queryable.js'
import type { Consent } from '../schemas/privacy.js'

export const insertConsent = async (
  client: Queryable,
  userId: string,
  { kind, version, acceptedAt }: Omit<Consent, 'withdrawnAt'>,
): Promise<void> => {
  await client.execute(
    'INSERT INTO consents (user_id, kind, version, accepted_at) VALUES ($1, $2, $3, $4)',
    [userId, kind, version, acceptedAt],
  )
}

export const withdrawConsent = async (
  client: Queryable,
  userId: string,
  kind: Consent['kind'],
  now: Date,
): Promise<void> => {
  await client.execute(
    'UPDATE consents SET withdrawn_at = $3 WHERE user_id = $1 AND kind = $2 AND withdrawn_at IS NULL',
    [userId, kind, now],
  )
}

export const selectConsents = (client: Queryable, userId: string): Promise<Consent[]> =>
  client.queryRows(
    'SELECT kind, version, accepted_at, withdrawn_at FROM consents WHERE user_id = $1 ORDER BY id DESC',
    [userId],
  )

/** Records the acceptance of the terms and the privacy notice, once for each version. */
export const insertLegalConsents = async (
  client: Queryable,
  userId: string,
  version: string,
  now: Date,
): Promise<void> => {
  await client.execute(
    `INSERT INTO consents (user_id, kind, version, accepted_at)
     SELECT $1, unnest(ARRAY['Terms', 'PrivacyNotice']), $2, $3
     WHERE NOT EXISTS (SELECT FROM consents WHERE user_id = $1 AND kind = 'Terms' AND version = $2)`,
    [userId, version, now],
  )
}
