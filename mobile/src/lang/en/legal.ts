import { cookies } from './legalTexts/cookies'
import { privacy } from './legalTexts/privacy'
import { terms } from './legalTexts/terms'

export const legal = {
  title: 'Legal hub',
  hint: 'Terms, privacy, cookies',
  version: 'Version of %{date}',
  summaryTitle: 'In short',
  sectionHeading: '%{sectionNumber}. %{heading}',
  operatorSection: 'Who runs Keyday',
  copyEmail: 'Copy email address',
  emailCopied: 'Email address copied',
  /** Each `body` is in the format of `parseLegalText`. An edit needs a new `LEGAL_VERSION`. */
  texts: { terms, privacy, cookies },
}
