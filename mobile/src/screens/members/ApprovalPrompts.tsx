import type { ReactElement } from 'react'

import { useDocuments } from '@/hooks/useDocuments'
import { useStoredValue } from '@/hooks/useStoredValue'
import { translate } from '@/lang/i18n'
import { ApprovalCard } from '@/screens/members/ApprovalCard'
import type { Member, Settlement } from '@/types/api'
import { showToast } from '@/utils/toast'

interface ApprovalPromptsProps {
  settlement: Settlement
  /** Adds "Not now", which hides a prompt until more documents are withheld from that member. */
  isDismissible?: boolean
}

const ApprovalPrompt = ({
  settlement,
  isDismissible,
  member,
}: ApprovalPromptsProps & { member: Member }): ReactElement | null => {
  const { userId, shortName: name, joinedAt } = member
  const { data: documents = [] } = useDocuments(settlement.id)
  const [dismissal, saveDismissal] = useStoredValue(`approvalDismissal.${userId}.${joinedAt}`, {
    documentCount: 0,
  })
  const documentCount = documents.filter((row) => row.withheldFromIds.includes(userId)).length
  if (!dismissal || documentCount <= (isDismissible ? dismissal.documentCount : 0)) return null

  const dismissPrompt = (): void => {
    saveDismissal({ documentCount })
    showToast({
      title: translate('members.approval.dismissed', { name }),
      tone: 'primary',
      icon: 'group',
    })
  }

  return (
    <ApprovalCard
      settlement={settlement}
      member={member}
      documentCount={documentCount}
      onDismiss={isDismissible ? dismissPrompt : undefined}
    />
  )
}

/** Asks the Buyer about each member from whom earlier personal documents are withheld. */
export const ApprovalPrompts = (props: ApprovalPromptsProps): ReactElement[] => {
  const { role, status, members } = props.settlement
  if (role !== 'Buyer' || status === 'Cancelled') return []

  return members
    .filter(({ isApproved }) => !isApproved)
    .map((member) => <ApprovalPrompt key={member.userId} {...props} member={member} />)
}
