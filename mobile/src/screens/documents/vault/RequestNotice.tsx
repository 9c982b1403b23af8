import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { Notice } from '@/components/Notice'
import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { useCaptionSeparator } from '@/hooks/useCaptionSeparator'
import { useIsOnline } from '@/hooks/useIsOnline'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import type { Syncable } from '@/offline/edits/types'
import { describeVacantRole } from '@/screens/tasks/vacantRoles'
import type { Task } from '@/types/api'
import { formatDueStatus } from '@/utils/relativeTime'
import { getUrgency, urgencyTones } from '@/utils/urgency'

interface RequestNoticeProps {
  request: Syncable<Task>
}

/** Offers the upload to the request's assignee, and opens the request for anyone else. */
export const RequestNotice = ({ request }: RequestNoticeProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const user = useUser()
  const now = useNow()
  const isOnline = useIsOnline()
  const { id, settlementId, title, assignee, creator, vacantRole, isWaitingToSync } = request
  const dueSuffix = useCaptionSeparator() + formatDueStatus(request, now)
  const urgency = getUrgency(request, now)
  const tone = urgency === 'later' ? 'primary' : urgencyTones[urgency]

  if (assignee.id === user.id && !vacantRole) {
    return (
      <Notice
        tone={tone}
        icon="upload-file"
        title={title}
        titleLineCount={3}
        body={translate('documents.vault.requestedBy', { name: creator.shortName }) + dueSuffix}
        action={{
          label: translate('documents.vault.upload'),
          'aria-label': translate('documents.vault.uploadForRequest', { title }),
          disabled: !isOnline,
          onPress: () => navigation.navigate('UploadDocument', { settlementId, requestId: id }),
        }}
      />
    )
  }

  const isQueued = isWaitingToSync && !isOnline
  const describeState = (): string => {
    if (vacantRole) return describeVacantRole(vacantRole) + dueSuffix
    return isQueued
      ? translate('documents.vault.waitingToSync', { name: assignee.shortName })
      : translate('documents.vault.waitingFor', { name: assignee.shortName }) + dueSuffix
  }

  return (
    <Notice
      tone={tone}
      icon={isQueued ? 'sync' : 'hourglass-top'}
      title={title}
      titleLineCount={3}
      body={describeState()}
      onPress={() => navigation.navigate('TaskDetail', { settlementId, taskId: id })}
    />
  )
}
