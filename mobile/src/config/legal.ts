/**
 * The date of the bundled legal texts, which a consent records, with `.2` to `.9` for a revision of
 * the same day. Change it with any of the texts, together with the server's `CURRENT_LEGAL_VERSION`.
 */
export const LEGAL_VERSION = '2027-01-08.2'
