import type { ReactElement } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useForm, useWatch } from 'react-hook-form'

import { FootNote } from '@/components/FootNote'
import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { Notice } from '@/components/Notice'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { useCreateInvite } from '@/hooks/useInvites'
import { translate } from '@/lang/i18n'
import { getDefaultInviteRole, listInvitableRoles } from '@/screens/invites/inviteRoles'
import { RoleAccessSection } from '@/screens/invites/RoleAccessSection'
import { isRoleVacant } from '@/screens/members/memberLookup'
import { RolePicker } from '@/screens/members/RolePicker'
import type { Invite, Role, Settlement } from '@/types/api'

interface InviteFormProps {
  settlement: Settlement
  initialRole?: Role
  onCreated: (invite: Invite) => void
}

export const InviteForm = ({
  settlement: { id, members, role: userRole },
  initialRole = getDefaultInviteRole(members),
  onCreated,
}: InviteFormProps): ReactElement => {
  const form = useForm({ defaultValues: { role: initialRole } })
  const role = useWatch({ control: form.control, name: 'role' })
  const hasBuyer = !isRoleVacant(members, 'Buyer')
  const creation = useCreateInvite(id, {
    onSuccess: (invite) => {
      onCreated(invite)
      AccessibilityInfo.announceForAccessibility(translate('members.invite.createdTitle'))
    },
  })
  const submitForm = useFormSubmit(form, (values, reportFailure) =>
    creation.submit(values.role, reportFailure),
  )

  return (
    <ScrollScreen
      footer={
        <OnlineButton
          label={translate('members.invite.submit')}
          isLoading={creation.isPending}
          onPress={submitForm}
        />
      }
    >
      <RolePicker
        label={translate('members.invite.role')}
        roles={listInvitableRoles(members)}
        value={role}
        onChange={(newRole) => form.setValue('role', newRole)}
      />
      <Notice
        tone="primary"
        icon="info-outline"
        body={translate(`members.roleDescriptions.${role}`)}
      />
      <RoleAccessSection role={role} />
      {userRole !== 'Buyer' && hasBuyer && (
        <FootNote icon="lock" text={translate('members.approval.inviteNote')} />
      )}
      {hasBuyer && <FootNote icon="group" text={translate('members.invite.singleBuyer')} />}
    </ScrollScreen>
  )
}
