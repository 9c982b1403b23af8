import type { ColorName } from '../config/theme.js'
import { translate } from '../lang/i18n.js'
import type { Links } from '../links/links.js'
import type { User } from '../schemas/account.js'
import { LINE_CATEGORIES, type DigestLine, type LineCategory } from './digestLines.js'
import type { MailContent, MailLine } from './mailContent.js'

/** Keeps the message far below the 100 KB at which Gmail clips it, footer included. */
const MAX_LINE_COUNT = 20

const CATEGORY_COLORS: Record<LineCategory, ColorName> = {
  Overdue: 'danger',
  Urgent: 'warning',
  DueSoon: 'warning',
  MovedEarlier: 'text',
  Update: 'text',
}

const describeCategory = (
  lines: DigestLine[],
  category: LineCategory,
  position: 'first' | 'second',
): string => {
  const weekdays = lines.filter((line) => line.category === category).map((line) => line.dueWeekday)
  const day = new Set(weekdays).size === 1 ? weekdays[0] : translate('mail.subjects.severalDays')
  return translate(`mail.subjects.${position}.${category}`, { count: weekdays.length, day })
}

/** Counts the lines of the two most urgent categories. */
const summarizeLines = (lines: DigestLine[]): string =>
  LINE_CATEGORIES.filter((category) => lines.some((line) => line.category === category))
    .slice(0, 2)
    .map((category, index) => describeCategory(lines, category, index === 0 ? 'first' : 'second'))
    .join(translate('mail.subjects.separator'))

/**
 * Returns undefined without `lines`. Payment fraud starts with a compromised mailbox, so a digest
 * has kinds of item and due times only: no address, amount, name, title or stage name.
 */
export const composeDigest = (
  links: Links,
  user: User,
  lines: DigestLine[],
): MailContent | undefined => {
  const [firstLine] = lines
  if (!firstLine) return undefined

  const count = lines.length
  const list = lines.every(({ isOwnDeadline }) => isOwnDeadline) ? 'deadlines' : 'notifications'
  const listUrl = links.getAppUrl({ path: list })

  const mailLines = lines
    .slice(0, MAX_LINE_COUNT)
    .map(({ headline, detail, category, link }): MailLine => {
      return { headline, detail, color: CATEGORY_COLORS[category], url: links.getAppUrl(link) }
    })
  if (count > MAX_LINE_COUNT) {
    const headline = translate('mail.digest.more', { count: count - MAX_LINE_COUNT })
    mailLines.push({ headline, color: 'neutral', url: listUrl })
  }

  return {
    subject: count === 1 ? firstLine.headline : summarizeLines(lines),
    heading: translate(`mail.digest.headings.${list}`, { count }),
    lines: mailLines,
    button: { label: translate('mail.digest.button'), url: listUrl },
    footnote: translate('mail.digest.footnote'),
    unsubscribeUrl: links.getUnsubscribeUrl(user),
  }
}
