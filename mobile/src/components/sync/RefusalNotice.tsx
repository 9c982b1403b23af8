import type { ReactElement } from 'react'

import { Notice } from '@/components/Notice'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { translate } from '@/lang/i18n'
import { describeRefusal } from '@/offline/edits/describeRefusal'
import type { Refusal } from '@/offline/edits/types'
import { createExcerpt } from '@/utils/excerpt'
import { joinLabels } from '@/utils/text'

interface RefusalNoticeProps {
  refusal: Refusal
  /** Shortens the server's value, for a footer that does not scroll. */
  isCompact?: boolean
}

/** Says, inside a form that is still open, why the server refused its edit. */
export const RefusalNotice = ({ refusal, isCompact = false }: RefusalNoticeProps): ReactElement => {
  const { title, body = '' } = describeRefusal(refusal)
  const hint = refusal.error.currentRecord && translate('notSaved.saveAgainHint')
  const lines = [isCompact ? createExcerpt(body) : body, hint].filter(Boolean)

  useAnnouncement(joinLabels(title, ...lines))

  return <Notice tone="warning" icon="sync-problem" title={title} body={lines.join('\n')} />
}
