import type { ReactElement } from 'react'

import { TextButton } from '@/components/buttons/TextButton'
import { Section } from '@/components/layout/Section'
import { SectionFallback } from '@/components/sync/SectionFallback'
import { useNow } from '@/context/ClockContext'
import { useConfirm } from '@/context/ConfirmContext'
import { useCancelInvite, useInvites } from '@/hooks/useInvites'
import { useIsOnline } from '@/hooks/useIsOnline'
import { translate } from '@/lang/i18n'
import { InviteCard } from '@/screens/invites/InviteCard'
import { getRoleNoun } from '@/screens/members/roles'
import type { Settlement } from '@/types/api'
import { parseDate } from '@/utils/dates'
import { showSuccessToast } from '@/utils/toast'

interface OpenInvitesSectionProps {
  settlement: Settlement
}

export const OpenInvitesSection = ({
  settlement,
}: OpenInvitesSectionProps): ReactElement | null => {
  const now = useNow()
  const confirm = useConfirm()
  const isOnline = useIsOnline()
  const query = useInvites(settlement.id)
  // A cached invite can have expired since it was fetched.
  const invites = query.data?.filter(({ expiresAt }) => parseDate(expiresAt) > now) ?? []
  const cancellation = useCancelInvite(settlement.id, {
    onSuccess: () => showSuccessToast(translate('members.openInvites.cancelled')),
  })

  const cancelInvite = async (code: string): Promise<void> => {
    const isConfirmed = await confirm({
      title: translate('members.openInvites.cancelTitle'),
      body: translate('members.openInvites.cancelBody', { code }),
      confirmLabel: translate('members.openInvites.cancelConfirm'),
      cancelLabel: translate('members.openInvites.cancelDismiss'),
      isDestructive: true,
    })
    if (isConfirmed) await cancellation.submit(code)
  }

  if (query.status === 'ready' && invites.length === 0) return null

  return (
    <Section title={translate('members.openInvites.title', { count: invites.length })}>
      <SectionFallback query={query} />
      {invites.map((invite) => (
        <InviteCard
          key={invite.code}
          invite={invite}
          address={settlement.address}
          headerControl={
            <TextButton
              label={translate('common.cancel')}
              aria-label={translate('members.openInvites.cancelLabel', {
                role: getRoleNoun(invite.role),
              })}
              disabled={!isOnline || cancellation.isPending}
              onPress={() => cancelInvite(invite.code)}
            />
          }
        />
      ))}
    </Section>
  )
}
