import { useNavigation } from '@react-navigation/native'

import { useConfirm } from '@/context/ConfirmContext'
import { useGateways } from '@/context/GatewaysContext'
import { useUser } from '@/context/SessionContext'
import { useEditActions } from '@/hooks/useEdits'
import { useIsOnline } from '@/hooks/useIsOnline'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import { formatAlternativeNames } from '@/screens/members/memberNames'
import { buildReleaseConfirmation } from '@/screens/stages/detail/buildReleaseConfirmation'
import { describeMemberNotification } from '@/screens/stages/detail/describeMemberNotification'
import { findEarlierPendingStage } from '@/screens/stages/stageOrder'
import type { Settlement, Stage } from '@/types/api'
import { showSuccessToast } from '@/utils/toast'

/** Returns a function that completes `stage`, with `note` if given, unless a check stops it. */
export const useStageCompletion = (
  settlement: Settlement,
  stage: Stage,
): ((note?: string) => Promise<void>) => {
  const { id: settlementId, stages, members } = settlement
  const navigation = useNavigation<RootNavigation>()
  const confirm = useConfirm()
  const isOnline = useIsOnline()
  const user = useUser()
  const { device } = useGateways()
  const { updateStage } = useEditActions()

  const reportPendingStage = async ({ id, label, editorIds }: Stage): Promise<void> => {
    const names = formatAlternativeNames(members, editorIds, user.id)
    const shouldOpen = await confirm({
      title: translate('stages.order.title'),
      body: translate('stages.order.body', { stage: label, names }),
      confirmLabel: translate('stages.order.open', { stage: label }),
      cancelLabel: translate('common.close'),
    })
    if (shouldOpen) navigation.push('StageDetail', { settlementId, stageId: id })
  }

  return async (note) => {
    const pendingStage = findEarlierPendingStage(stages, stage)
    if (pendingStage) return reportPendingStage(pendingStage)

    const settlesPurchase = stage.key === 'FundsReleased'
    const isConfirmed =
      !settlesPurchase ||
      (await confirm(buildReleaseConfirmation(settlement, isOnline, new Date())))
    if (!isConfirmed) return

    updateStage(stage, { status: 'Complete', note })
    void device.playCompletionHaptic()

    if (settlesPurchase) {
      navigation.popTo('Settlement', { settlementId, screen: 'SettlementHome' })
    }
    const title = translate('stages.completion.done', { stage: stage.label })
    if (!isOnline) showSuccessToast(title, describeMemberNotification(false))
    else if (!settlesPurchase) showSuccessToast(title)
  }
}
