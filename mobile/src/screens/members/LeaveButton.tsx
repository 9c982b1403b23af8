import type { ReactElement } from 'react'

import { Button } from '@/components/buttons/Button'
import { useConfirm } from '@/context/ConfirmContext'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useLeaveSettlement } from '@/hooks/useMembers'
import { translate } from '@/lang/i18n'
import { getOwnerName } from '@/screens/members/memberNames'
import type { Settlement } from '@/types/api'

interface LeaveButtonProps {
  settlement: Settlement
}

export const LeaveButton = ({ settlement }: LeaveButtonProps): ReactElement => {
  const confirm = useConfirm()
  const isOnline = useIsOnline()
  const leaveMutation = useLeaveSettlement(settlement.id)

  const leaveSettlement = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: translate('members.leave.title'),
      body: translate('members.leave.body', { name: getOwnerName(settlement) }),
      confirmLabel: translate('members.leave.confirm'),
      isDestructive: true,
    })
    if (isConfirmed) await leaveMutation.submit()
  }

  return (
    <Button
      variant="dangerOutlined"
      icon="logout"
      label={translate('members.leave.action')}
      disabled={!isOnline}
      isLoading={leaveMutation.isPending}
      onPress={leaveSettlement}
    />
  )
}
