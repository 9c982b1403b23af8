import type { ReactElement } from 'react'

import { FootNote } from '@/components/FootNote'
import { IconTile } from '@/components/IconTile'
import { Card } from '@/components/layout/Card'
import { DetailRow } from '@/components/list/DetailRow'
import { Notice } from '@/components/Notice'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { useConfirm } from '@/context/ConfirmContext'
import { useReactivateSettlement } from '@/hooks/useSettlementMutations'
import { translate } from '@/lang/i18n'
import { getOwnerName } from '@/screens/members/memberNames'
import type { HomeSectionProps } from '@/screens/settlements/home/types'

export const CancelledCard = ({ settlement }: HomeSectionProps): ReactElement => {
  const confirm = useConfirm()
  const reactivation = useReactivateSettlement(settlement.id, {
    successMessage: translate('settlements.reactivation.done'),
  })

  const reactivateSettlement = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: translate('settlements.reactivation.title'),
      body: translate('settlements.reactivation.body'),
      confirmLabel: translate('settlements.reactivation.confirm'),
    })
    if (isConfirmed) await reactivation.submit()
  }

  return (
    <Card>
      <DetailRow
        leading={<IconTile icon="lock" tone="neutral" />}
        title={translate('settlements.cancellation.noticeTitle')}
        subtitle={translate('settlements.cancellation.effects')}
      />
      {settlement.cancellationReason && (
        <Notice
          tone="neutral"
          title={translate('settlements.cancellation.reasonTitle')}
          body={settlement.cancellationReason}
        />
      )}
      {settlement.permissions.canReactivate ? (
        <OnlineButton
          variant="outlined"
          icon="replay"
          label={translate('settlements.reactivation.open')}
          isLoading={reactivation.isPending}
          onPress={reactivateSettlement}
        />
      ) : (
        <FootNote
          icon="info-outline"
          text={translate('settlements.cancellation.ownerCanReactivate', {
            name: getOwnerName(settlement),
          })}
        />
      )}
    </Card>
  )
}
