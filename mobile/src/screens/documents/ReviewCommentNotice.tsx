import type { ReactElement } from 'react'

import { Notice } from '@/components/Notice'
import { translate } from '@/lang/i18n'
import type { Document } from '@/types/api'

interface ReviewCommentNoticeProps {
  document: Document
}

/** Renders nothing unless the document requires an update. */
export const ReviewCommentNotice = ({
  document: { status, reviewComment },
}: ReviewCommentNoticeProps): ReactElement | null =>
  status === 'RequiresUpdate' && reviewComment ? (
    <Notice
      tone="danger"
      icon="error"
      title={translate('documents.detail.updateNeeded')}
      body={reviewComment}
    />
  ) : null
