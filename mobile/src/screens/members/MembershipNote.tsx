import type { ReactElement } from 'react'

import { FootNote } from '@/components/FootNote'
import { Notice } from '@/components/Notice'
import { translate } from '@/lang/i18n'
import { getOwnerName } from '@/screens/members/memberNames'
import type { Settlement } from '@/types/api'

interface MembershipNoteProps {
  settlement: Settlement
}

const describeMissingAction = (settlement: Settlement): string => {
  const { canRevoke, canInvite } = settlement.permissions
  if (!canRevoke) return translate('members.ownerManages', { name: getOwnerName(settlement) })

  return translate(canInvite ? 'members.transferBeforeLeaving' : 'members.noInvitesWhileCancelled')
}

/** Prompts a sole member to invite others, or explains the action that the user lacks. */
export const MembershipNote = ({ settlement }: MembershipNoteProps): ReactElement =>
  settlement.members.length === 1 && settlement.permissions.canInvite ? (
    <Notice
      tone="primary"
      icon="group-add"
      title={translate('members.alone.title')}
      body={translate('members.alone.body')}
    />
  ) : (
    <FootNote icon="info-outline" text={describeMissingAction(settlement)} isCentered />
  )
