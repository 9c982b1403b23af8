import type { ReactElement } from 'react'

import { Notice } from '@/components/Notice'
import { translate } from '@/lang/i18n'
import type { Member } from '@/types/api'

interface ExcludedRequesterNoticeProps {
  requester: Member
  disabled?: boolean
  /** Omit it where the user cannot add the requester's role. */
  onShare?: () => void
}

export const ExcludedRequesterNotice = ({
  requester: { shortName: name, role },
  disabled,
  onShare,
}: ExcludedRequesterNoticeProps): ReactElement => (
  <Notice
    tone="warning"
    icon="visibility-off"
    title={translate('documents.upload.requesterExcluded', { name })}
    body={translate('documents.upload.requesterExcludedBody', { name })}
    actionPosition="below"
    action={
      onShare && {
        label: translate('documents.upload.shareWithRole', {
          role: translate(`common.roles.${role}`),
        }),
        disabled,
        onPress: onShare,
      }
    }
  />
)
