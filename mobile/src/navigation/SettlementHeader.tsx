import { useQueryClient } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { useSettlement } from '@/hooks/useSettlements'
import { translate } from '@/lang/i18n'
import { AppHeader } from '@/navigation/AppHeader'
import { findCachedAddress } from '@/offline/cache/settlementCache'
import { splitAddress } from '@/utils/address'

interface SettlementHeaderProps {
  settlementId: string
  onBack: () => void
}

export const SettlementHeader = ({ settlementId, onBack }: SettlementHeaderProps): ReactElement => {
  const queryClient = useQueryClient()
  const address =
    useSettlement(settlementId).data?.address ?? findCachedAddress(queryClient, settlementId)
  const title = address ? splitAddress(address).firstLine : translate('sync.settlementTitle')

  return <AppHeader title={title} onBack={onBack} />
}
