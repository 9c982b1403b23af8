import type { ReactElement, ReactNode } from 'react'

import { Button } from '@/components/buttons/Button'
import { IconTile } from '@/components/IconTile'
import { Card } from '@/components/layout/Card'
import { Columns } from '@/components/layout/Columns'
import { DetailRow } from '@/components/list/DetailRow'
import { roleTones } from '@/config/theme'
import { useNow } from '@/context/ClockContext'
import { useGateways } from '@/context/GatewaysContext'
import { useCaptionSeparator } from '@/hooks/useCaptionSeparator'
import { translate } from '@/lang/i18n'
import { InviteCode } from '@/screens/invites/InviteCode'
import { getRoleNoun } from '@/screens/members/roles'
import type { Invite } from '@/types/api'
import { splitAddress } from '@/utils/address'
import { formatDate } from '@/utils/dateFormat'
import { showSuccessToast } from '@/utils/toast'

interface InviteCardProps {
  invite: Invite
  address: string
  headerControl?: ReactNode
}

export const InviteCard = ({ invite, address, headerControl }: InviteCardProps): ReactElement => {
  const { device } = useGateways()
  const separator = useCaptionSeparator()
  const { code, url } = invite
  const role = getRoleNoun(invite.role)
  const date = formatDate(invite.expiresAt, useNow())

  const copyCode = async (): Promise<void> => {
    await device.copyText(code)
    showSuccessToast(translate('members.openInvites.copied'))
  }

  const shareCode = (): Promise<void> => {
    const values = { role, code, url, date, address: splitAddress(address).firstLine }
    return device.shareText(translate('members.openInvites.shareMessage', values))
  }

  return (
    <Card>
      <DetailRow
        leading={<IconTile icon="person-add" tone={roleTones[invite.role]} />}
        title={translate('members.openInvites.recipient', { role })}
        subtitle={[
          translate('members.openInvites.singleUse'),
          translate('members.openInvites.expiry', { date }),
        ].join(separator)}
        control={headerControl}
      />
      <InviteCode code={code} />
      <Columns minColumnWidth={104}>
        <Button
          variant="outlined"
          icon="content-copy"
          label={translate('members.openInvites.copy')}
          aria-label={translate('members.openInvites.copyLabel', { role })}
          onPress={copyCode}
        />
        <Button
          icon="share"
          label={translate('members.openInvites.share')}
          aria-label={translate('members.openInvites.shareLabel', { role })}
          onPress={shareCode}
        />
      </Columns>
    </Card>
  )
}
