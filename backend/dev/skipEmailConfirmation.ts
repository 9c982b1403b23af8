import type { Database } from '../src/database/database.js'

/** Marks a new account's address as confirmed, and discards its confirmation mail. */
export const skipEmailConfirmation = async (database: Database, userId: string): Promise<void> => {
  await database.system.execute(
    `WITH mail AS (DELETE FROM mail_outbox WHERE user_id = $1 AND kind = 'EmailConfirmation')
     UPDATE users SET is_email_confirmed = true WHERE id = $1`,
    [userId],
  )
}
