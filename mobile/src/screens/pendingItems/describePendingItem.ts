import type { Tone } from '@/config/theme'
import { translate } from '@/lang/i18n'
import type { PendingItem, PendingKind } from '@/types/api'
import type { IconName } from '@/types/ui'

export const pendingSymbols: Record<PendingKind, { icon: IconName; tone: Tone }> = {
  Document: { icon: 'fact-check', tone: 'warning' },
  Query: { icon: 'forum', tone: 'primary' },
}

/** Names a document's uploader, or quotes a query's last message in full. */
export const describePendingItem = ({ author, lastMessageBody }: PendingItem): string =>
  lastMessageBody === null
    ? translate('deadlines.pending.uploader', { name: author.displayName })
    : translate('deadlines.quote', { name: author.shortName, text: lastMessageBody })
