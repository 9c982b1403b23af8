import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'

import { FieldMessage } from '@/components/form/FieldMessage'
import { Section } from '@/components/layout/Section'
import { CheckboxRow } from '@/components/list/CheckboxRow'
import { RowGroup } from '@/components/list/RowGroup'
import { Notice } from '@/components/Notice'
import { useNow } from '@/context/ClockContext'
import { useCaptionSeparator } from '@/hooks/useCaptionSeparator'
import { translate } from '@/lang/i18n'
import type { UploadValues } from '@/screens/documents/upload/uploadValues'
import type { Member, Role, Task } from '@/types/api'
import { formatDueStatus } from '@/utils/relativeTime'

interface RequestFieldProps {
  requests: readonly Task[]
  members: readonly Member[]
  /** The roles that will see the upload. A requester outside them gets a warning. */
  visibleRoles: readonly Role[]
  helperText?: string
  disabled: boolean
  /** Omit it where the visibility cannot be changed. */
  onShare?: (role: Role) => void
}

/** Edits `requestId` of the enclosing upload form. Renders nothing without `requests`. */
export const RequestField = ({
  requests,
  members,
  visibleRoles,
  helperText,
  disabled,
  onShare,
}: RequestFieldProps): ReactElement | null => {
  const now = useNow()
  const separator = useCaptionSeparator()
  const { value: requestId, onChange } = useController<UploadValues, 'requestId'>({
    name: 'requestId',
  }).field
  if (requests.length === 0) return null

  const requesterId = requests.find(({ id }) => id === requestId)?.creator.id
  const requester = members.find(({ userId }) => userId === requesterId)
  const role = requester && translate(`common.roles.${requester.role}`)

  return (
    <Section title={translate('documents.upload.requests')}>
      <RowGroup>
        {requests.map(({ id, title, creator, dueAt }) => (
          <CheckboxRow
            key={id}
            title={title}
            subtitle={[
              translate('documents.vault.requestedBy', { name: creator.shortName }),
              formatDueStatus(dueAt, now),
            ].join(separator)}
            value={id === requestId}
            disabled={disabled}
            onChange={(isChecked) => onChange(isChecked ? id : null)}
          />
        ))}
      </RowGroup>
      <FieldMessage helperText={helperText} />
      {requester && !visibleRoles.includes(requester.role) && (
        <Notice
          tone="warning"
          icon="visibility-off"
          title={translate('documents.upload.requesterExcluded', { name: requester.shortName })}
          body={translate('documents.upload.requesterExcludedBody', { role })}
          actionPosition="below"
          action={
            onShare && {
              label: translate('documents.upload.shareWithRole', { role }),
              disabled,
              onPress: () => onShare(requester.role),
            }
          }
        />
      )}
    </Section>
  )
}
