import { cookies } from './legalTexts/cookies'
import { privacy } from './legalTexts/privacy'
import { terms } from './legalTexts/terms'

export const legal = {
  title: 'Legal hub',
  hint: 'Terms, privacy, cookies',
  version: 'Version of %{date}',
  revisedVersion: 'Version %{revision} (%{date})',
  summaryTitle: 'In short',
  sectionHeading: '%{sectionNumber}. %{heading}',
  operatorSection: 'Who runs Keyday',
  copyEmail: 'Copy email address',
  emailCopied: 'Email address copied',
  update: {
    title: 'Legal update',
    heading: 'Our terms and notices have changed',
    /** Rewrite it with each new `LEGAL_VERSION`. */
    changes:
      'The buyer now decides who sees their personal documents, and you can delete more of your own uploads. The texts also cover comments, checklists, the photo library and the emails that Keyday sends.',
    declineSection: 'If you don’t agree',
    accept: 'Accept and continue',
  },
  /** Each `body` is in the format of `parseLegalText`. An edit needs a new `LEGAL_VERSION`. */
  texts: { terms, privacy, cookies },
}
