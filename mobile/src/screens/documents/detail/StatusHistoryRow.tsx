import type { ReactElement } from 'react'

import { TimelineRow } from '@/components/list/TimelineRow'
import { Marker } from '@/components/progress/Marker'
import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { translate } from '@/lang/i18n'
import type { HistoryEntry } from '@/screens/documents/detail/buildHistory'
import { DownloadIconButton } from '@/screens/documents/DownloadIconButton'
import { describeFile } from '@/screens/documents/fileFormat'
import type { Document } from '@/types/api'
import { formatDayAndTime } from '@/utils/dateFormat'

interface StatusHistoryRowProps {
  document: Document
  entry: HistoryEntry
  isFirst: boolean
  isLast: boolean
}

const symbols = {
  Uploaded: { tone: 'primary', icon: 'upload' },
  Verified: { tone: 'success', icon: 'check' },
  RequiresUpdate: { tone: 'danger', icon: 'priority-high' },
} as const

export const StatusHistoryRow = ({
  document,
  entry,
  isFirst,
  isLast,
}: StatusHistoryRowProps): ReactElement => {
  const now = useNow()
  const user = useUser()
  const { version, createdAt } = entry
  const isReview = 'reviewer' in entry
  const isEarlierUpload = !isReview && version < document.version
  const kind = isReview ? entry.status : 'Uploaded'
  const actor = isReview ? entry.reviewer : entry.uploader
  const name = actor.id === user.id ? translate('common.you') : actor.shortName

  return (
    <TimelineRow
      title={translate(`documents.history.${kind}`, { name, version })}
      subtitle={[
        isReview && entry.comment && translate('common.quotation', { text: entry.comment }),
        isEarlierUpload && describeFile({ mimeType: entry.mimeType, sizeBytes: entry.sizeBytes }),
        formatDayAndTime(createdAt, now),
      ]}
      marker={<Marker {...symbols[kind]} isFilled={isFirst || isReview} hasHalo={isFirst} />}
      lineAbove={isFirst ? undefined : 'pending'}
      lineBelow={isLast ? undefined : 'pending'}
      trailingControl={
        isEarlierUpload && (
          <DownloadIconButton
            label={translate('documents.history.downloadVersion', { version })}
            file={{ id: document.id, version }}
          />
        )
      }
    />
  )
}
