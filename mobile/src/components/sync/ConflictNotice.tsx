import type { ReactElement } from 'react'

import { Notice } from '@/components/Notice'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { joinLabels } from '@/utils/text'

interface ConflictNoticeProps {
  title: string
  body: string
}

/** Says, also to a screen reader, that a write was refused because its preview is outdated. */
export const ConflictNotice = ({ title, body }: ConflictNoticeProps): ReactElement => {
  useAnnouncement(joinLabels(title, body))

  return <Notice tone="warning" icon="update" title={title} body={body} />
}
