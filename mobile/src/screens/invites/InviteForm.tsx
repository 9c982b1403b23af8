import { useState, type ReactElement } from 'react'

import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { Notice } from '@/components/Notice'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { useCreateInvite } from '@/hooks/useInvites'
import { translate } from '@/lang/i18n'
import { getDefaultInviteRole, listInvitableRoles } from '@/screens/invites/inviteRoles'
import { RoleAccessSection } from '@/screens/invites/RoleAccessSection'
import { RolePicker } from '@/screens/members/RolePicker'
import type { Invite, Role, Settlement } from '@/types/api'

interface InviteFormProps {
  settlement: Settlement
  initialRole?: Role
  onCreated: (invite: Invite) => void
}

export const InviteForm = ({
  settlement: { id, members },
  initialRole = getDefaultInviteRole(members),
  onCreated,
}: InviteFormProps): ReactElement => {
  const [role, setRole] = useState(initialRole)
  const creation = useCreateInvite(id, { onSuccess: (invite) => onCreated(invite) })

  return (
    <ScrollScreen
      footer={
        <OnlineButton
          label={translate('members.invite.submit')}
          isLoading={creation.isPending}
          onPress={() => creation.submit(role)}
        />
      }
    >
      <RolePicker
        label={translate('members.invite.role')}
        roles={listInvitableRoles(members)}
        value={role}
        onChange={setRole}
      />
      <Notice
        tone="primary"
        icon="info-outline"
        body={translate(`members.roleDescriptions.${role}`)}
      />
      <RoleAccessSection role={role} />
    </ScrollScreen>
  )
}
