import { useState, type ReactElement } from 'react'

import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { CreatedInvite } from '@/screens/invites/CreatedInvite'
import { InviteForm } from '@/screens/invites/InviteForm'
import { PermissionGuard } from '@/screens/settlements/PermissionGuard'
import type { Invite } from '@/types/api'

export const InviteMemberScreen = ({
  navigation,
  route,
}: RootScreenProps<'InviteMember'>): ReactElement => {
  const { settlementId, role } = route.params
  const [invite, setInvite] = useState<Invite>()

  return (
    <PermissionGuard
      settlementId={settlementId}
      permission="canInvite"
      forbiddenTitle={translate('members.invite.forbiddenTitle')}
      forbiddenBody={translate('members.invite.forbiddenBody')}
    >
      {(settlement) =>
        invite ? (
          <CreatedInvite invite={invite} address={settlement.address} onDone={navigation.goBack} />
        ) : (
          <InviteForm settlement={settlement} initialRole={role} onCreated={setInvite} />
        )
      }
    </PermissionGuard>
  )
}
