/** The version of the legal texts that a consent records when the client names none. */
export const CURRENT_LEGAL_VERSION = '2027-01-08.2'
