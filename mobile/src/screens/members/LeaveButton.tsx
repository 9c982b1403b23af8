import type { ReactElement } from 'react'

import { OnlineButton } from '@/components/sync/OnlineButton'
import { useConfirm } from '@/context/ConfirmContext'
import { useLeaveSettlement } from '@/hooks/useMembers'
import { translate } from '@/lang/i18n'
import { getOwnerName } from '@/screens/members/memberNames'
import type { Settlement } from '@/types/api'

interface LeaveButtonProps {
  settlement: Settlement
}

export const LeaveButton = ({ settlement }: LeaveButtonProps): ReactElement => {
  const confirm = useConfirm()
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
    <OnlineButton
      variant="dangerOutlined"
      icon="logout"
      label={translate('members.leave.action')}
      offlineReason={translate('members.leave.offline')}
      isLoading={leaveMutation.isPending}
      onPress={leaveSettlement}
    />
  )
}
