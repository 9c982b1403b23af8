import type { ReactElement } from 'react'

import { Notice } from '@/components/Notice'
import { useNow } from '@/context/ClockContext'
import { useCaptionSeparator } from '@/hooks/useCaptionSeparator'
import { useMarkTaskSeen } from '@/hooks/useTaskUpdates'
import { translate } from '@/lang/i18n'
import type { Task } from '@/types/api'
import { formatDueStatus } from '@/utils/relativeTime'

interface RequestBannerProps {
  request: Task
}

/** Says what the request that opened the upload form asks for. */
export const RequestBanner = ({ request }: RequestBannerProps): ReactElement => {
  const { title, description, creator, linkedDocType } = request
  const now = useNow()
  const separator = useCaptionSeparator()
  const typeLabel = translate(`documents.types.${linkedDocType ?? 'Other'}`)
  const isTypeInformative = linkedDocType !== 'Other' && typeLabel !== title
  const dueText = (isTypeInformative ? typeLabel + separator : '') + formatDueStatus(request, now)
  useMarkTaskSeen(request)

  return (
    <Notice
      tone="primary"
      icon="upload-file"
      title={translate('documents.upload.requested', { name: creator.shortName, title })}
      titleLineCount={3}
      body={description ? `${description}\n${dueText}` : dueText}
    />
  )
}
