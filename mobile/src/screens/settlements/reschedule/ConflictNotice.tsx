import type { ReactElement } from 'react'

import { Notice } from '@/components/Notice'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { translate } from '@/lang/i18n'
import { joinLabels } from '@/utils/text'

export const ConflictNotice = (): ReactElement => {
  const title = translate('settlements.reschedule.conflict.title')
  const body = translate('settlements.reschedule.conflict.body')
  useAnnouncement(joinLabels(title, body))

  return <Notice tone="warning" icon="update" title={title} body={body} />
}
