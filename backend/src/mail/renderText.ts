import { translate } from '../lang/i18n.js'
import type { MailContent } from './mailContent.js'

const joinPresent = (parts: (string | undefined)[], separator: string): string =>
  parts.filter(Boolean).join(separator)

/** Each URL and code has a line of its own, so that a mail app links or selects all of it. */
export const renderText = (content: MailContent): string => {
  const { heading, introduction, lines = [], button, code, footnote, unsubscribeUrl } = content
  const paragraphs = [
    heading,
    introduction,
    ...lines.map(({ headline, detail, url }) => joinPresent([headline, detail, url], '\n')),
    button && `${button.label}:\n${button.url}`,
    code && `${code.label}\n${code.value}`,
    footnote,
    unsubscribeUrl && `${translate('mail.unsubscribe')}:\n${unsubscribeUrl}`,
  ]
  return `${joinPresent(paragraphs, '\n\n')}\n`
}
