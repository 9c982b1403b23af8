import { useState, type ReactElement } from 'react'

import { OnlineButton } from '@/components/sync/OnlineButton'
import { useUser } from '@/context/SessionContext'
import { useLeaveSettlement } from '@/hooks/useMembers'
import { translate } from '@/lang/i18n'
import { DepartureSheet } from '@/screens/members/DepartureSheet'
import type { Settlement } from '@/types/api'

interface LeaveButtonProps {
  settlement: Settlement
}

export const LeaveButton = ({ settlement }: LeaveButtonProps): ReactElement => {
  const user = useUser()
  const [isConfirming, setIsConfirming] = useState(false)
  const leaveMutation = useLeaveSettlement(settlement.id)
  const member = settlement.members.find(({ userId }) => userId === user.id)

  return (
    <>
      <OnlineButton
        variant="dangerOutlined"
        icon="logout"
        label={translate('members.leave.action')}
        offlineReason={translate('members.leave.offline')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && member && (
        <DepartureSheet
          kind="leave"
          member={member}
          settlement={settlement}
          isPending={leaveMutation.isPending}
          onConfirm={(successorId) => leaveMutation.submit({ userId: user.id, successorId })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
