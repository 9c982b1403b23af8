import type { ReactElement } from 'react'

import { Notice } from '@/components/Notice'
import { useDocumentTypeRule } from '@/hooks/useDocuments'
import { translate } from '@/lang/i18n'
import { NoVerifierNotice } from '@/screens/documents/visibility/NoVerifierNotice'
import type { Document, Settlement } from '@/types/api'
import { joinList } from '@/utils/text'

interface VerifierNoticeProps {
  document: Document
  settlement: Settlement
}

/** While a document is under review, tells a user who cannot review it who can, or why no one can. */
export const VerifierNotice = ({
  document,
  settlement: { members, role },
}: VerifierNoticeProps): ReactElement | null => {
  const { type, status, permissions, verifierIds, visibleRoles } = document
  const typeRule = useDocumentTypeRule(type)
  if (status !== 'UnderReview' || permissions.canReview) return null

  const verifiers = members.filter(({ userId }) => verifierIds.includes(userId))
  if (verifiers.length === 0) {
    return typeRule ? (
      <NoVerifierNotice
        verifierRoles={typeRule.verifierRoles}
        visibleRoles={visibleRoles}
        members={members}
        userRole={role}
        withheldFromIds={document.withheldFromIds}
      />
    ) : null
  }

  const names = verifiers.map(({ displayName }) => displayName)
  return (
    <Notice
      tone="primary"
      icon="hourglass-top"
      body={translate('documents.detail.waitingForReview', { names: joinList(names, 'or') })}
    />
  )
}
