import type { ReactElement } from 'react'

import { TextButton } from '@/components/buttons/TextButton'
import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { Notice } from '@/components/Notice'
import { translate } from '@/lang/i18n'
import { FormIntro } from '@/components/form/FormIntro'
import { InviteCard } from '@/screens/invites/InviteCard'
import { getRoleNoun } from '@/screens/members/roles'
import type { Invite } from '@/types/api'

interface CreatedInviteProps {
  invite: Invite
  address: string
  onDone: () => void
}

export const CreatedInvite = ({ invite, address, onDone }: CreatedInviteProps): ReactElement => (
  <ScrollScreen>
    <FormIntro
      icon="mark-email-read"
      heading={translate('members.invite.createdTitle')}
      body={translate('members.invite.createdBody', { role: getRoleNoun(invite.role) })}
    />
    <InviteCard invite={invite} address={address} />
    <Notice tone="warning" icon="lock" body={translate('members.invite.privacyWarning')} />
    <TextButton label={translate('members.invite.done')} onPress={onDone} />
  </ScrollScreen>
)
