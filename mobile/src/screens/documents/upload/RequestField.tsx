import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'

import { Section } from '@/components/layout/Section'
import { CheckboxRow } from '@/components/list/CheckboxRow'
import { RowGroup } from '@/components/list/RowGroup'
import { useNow } from '@/context/ClockContext'
import { useCaptionSeparator } from '@/hooks/useCaptionSeparator'
import { translate } from '@/lang/i18n'
import type { UploadValues } from '@/screens/documents/upload/uploadValues'
import type { Task } from '@/types/api'
import { formatDueStatus } from '@/utils/relativeTime'

interface RequestFieldProps {
  requests: readonly Task[]
  disabled: boolean
  onSelect?: (request: Task) => void
}

/** Edits `request` of the enclosing upload form. Renders nothing without a request to offer. */
export const RequestField = ({
  requests,
  disabled,
  onSelect,
}: RequestFieldProps): ReactElement | null => {
  const now = useNow()
  const separator = useCaptionSeparator()
  const { value: selectedRequest, onChange } = useController<UploadValues, 'request'>({
    name: 'request',
  }).field
  // A request that closes while it is selected keeps its row, so that it can be deselected.
  const isSelectionClosed = selectedRequest && !requests.some(({ id }) => id === selectedRequest.id)
  const listedRequests = isSelectionClosed ? [selectedRequest, ...requests] : requests
  if (listedRequests.length === 0) return null

  const toggleRequest = (request: Task, isChecked: boolean): void => {
    onChange(isChecked ? request : null)
    if (isChecked) onSelect?.(request)
  }

  return (
    <Section title={translate('documents.upload.requests')}>
      <RowGroup>
        {listedRequests.map((request) => (
          <CheckboxRow
            key={request.id}
            title={request.title}
            subtitle={[
              [
                translate('documents.vault.requestedBy', { name: request.creator.shortName }),
                formatDueStatus(request, now),
              ].join(separator),
              request.id === selectedRequest?.id && request.description,
            ]}
            value={request.id === selectedRequest?.id}
            disabled={disabled}
            onChange={(isChecked) => toggleRequest(request, isChecked)}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
