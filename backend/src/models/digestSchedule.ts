import { addSeconds } from 'date-fns'

import {
  DIGEST_DELAY_SECONDS,
  DIGEST_INTERVAL_MINUTES,
  URGENT_DIGEST_INTERVAL_MINUTES,
} from '../config/durations.js'
import type { Queryable } from '../database/queryable.js'
import { DIGEST_NOTIFICATIONS, URGENCY_VALUES } from './digestNotifications.js'

/**
 * Enqueues a digest for each user who has something pending and no unsent digest. It groups
 * instead of joining: a join planned while the outbox is empty would rescan it for every user.
 */
export const enqueueDigests = async (client: Queryable, now: Date): Promise<void> => {
  await client.execute(
    `INSERT INTO mail_outbox (user_id, kind, created_at, next_attempt_at)
     SELECT user_id, 'Digest', $1, greatest($2, max(sent_at) + make_interval(mins => $3))
     FROM (
       SELECT user_id, 'Pending' AS source, NULL::timestamptz AS sent_at FROM notifications
       WHERE is_digest_pending AND read_at IS NULL
       UNION ALL
       SELECT user_id, 'Pending', NULL FROM overdue_summaries WHERE is_digest_pending
       UNION ALL
       SELECT user_id, 'Digest', sent_at FROM mail_outbox
       WHERE kind = 'Digest'
         AND (sent_at IS NULL OR sent_at > $1::timestamptz - make_interval(mins => $3))
     ) AS candidates
     GROUP BY user_id
     HAVING bool_or(source = 'Pending') AND NOT bool_or(source = 'Digest' AND sent_at IS NULL)
     ORDER BY user_id
     ON CONFLICT DO NOTHING`,
    [now, addSeconds(now, DIGEST_DELAY_SECONDS), DIGEST_INTERVAL_MINUTES],
  )
}

/** Moves each waiting digest with something urgent from the hourly limit to the urgent one. */
export const expediteDigests = async (client: Queryable, now: Date): Promise<void> => {
  await client.execute(
    `UPDATE mail_outbox AS digests
     SET is_expedited = true, next_attempt_at = (
       SELECT greatest($3, max(sent_at) + make_interval(mins => $4)) FROM mail_outbox
       WHERE user_id = digests.user_id AND kind = 'Digest'
     )
     WHERE id = ANY (ARRAY(
       SELECT id FROM mail_outbox AS waiting
       WHERE kind = 'Digest' AND sent_at IS NULL AND next_attempt_at > $3
         AND attempt_count = 0 AND NOT is_expedited
         AND EXISTS (
           SELECT FROM overdue_summaries WHERE user_id = waiting.user_id AND is_digest_pending
           UNION ALL
           SELECT FROM ${DIGEST_NOTIFICATIONS} WHERE user_id = waiting.user_id AND is_urgent
         )
       FOR UPDATE SKIP LOCKED
     ))`,
    [...URGENCY_VALUES, addSeconds(now, DIGEST_DELAY_SECONDS), URGENT_DIGEST_INTERVAL_MINUTES],
  )
}
