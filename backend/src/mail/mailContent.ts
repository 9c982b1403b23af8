import type { ColorName } from '../config/theme.js'

export interface MailLine {
  headline: string
  detail?: string
  color: ColorName
  url: string
}

/** What an email says, in reading order. Every value is plain text. */
export interface MailContent {
  subject: string
  heading: string
  introduction?: string
  lines?: MailLine[]
  button?: { label: string; url: string }
  /** For a reader whose mail is on another device than the app. */
  code?: { label: string; value: string }
  footnote: string
  /** Omitted for account mail, which cannot be turned off. */
  unsubscribeUrl?: string
}
