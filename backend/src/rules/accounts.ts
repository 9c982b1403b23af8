import type { EmailState } from '../models/emailAddresses.js'

/** The address that awaits confirmation, if any. */
export const getUnconfirmedEmail = ({
  email,
  isEmailConfirmed,
  pendingEmail,
}: EmailState): string | null => (isEmailConfirmed ? pendingEmail : email)
