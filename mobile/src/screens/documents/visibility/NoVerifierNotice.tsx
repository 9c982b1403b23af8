import type { ReactElement } from 'react'

import { Notice } from '@/components/Notice'
import { translate } from '@/lang/i18n'
import {
  describeMissingVerifier,
  type VerifierContext,
} from '@/screens/documents/visibility/describeVisibility'

/** Renders nothing while a member can verify the document. */
export const NoVerifierNotice = (context: VerifierContext): ReactElement | null => {
  const reason = describeMissingVerifier(context)
  if (!reason) return null

  return (
    <Notice
      tone="warning"
      icon="person-off"
      title={translate('documents.visibility.noVerifier')}
      body={reason}
    />
  )
}
