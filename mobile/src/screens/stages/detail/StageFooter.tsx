import type { ReactElement } from 'react'

import { Button } from '@/components/buttons/Button'
import { FootNote } from '@/components/FootNote'
import { useConfirm } from '@/context/ConfirmContext'
import { useUser } from '@/context/SessionContext'
import { useEditActions } from '@/hooks/useEdits'
import { useIsOnline } from '@/hooks/useIsOnline'
import { translate } from '@/lang/i18n'
import { formatAlternativeNames } from '@/screens/members/memberNames'
import { describeMemberNotification } from '@/screens/stages/detail/describeMemberNotification'
import { OpenStageActions, type StageActionsProps } from '@/screens/stages/detail/OpenStageActions'

/** Shows the status actions, or who has them when the user does not. */
export const StageFooter = ({ settlement, stage, onBlock }: StageActionsProps): ReactElement => {
  const confirm = useConfirm()
  const isOnline = useIsOnline()
  const user = useUser()
  const { updateStage } = useEditActions()

  const reopenStage = async (): Promise<void> => {
    const effect = translate(
      stage.key === 'FundsReleased' ? 'stages.reopen.settledBody' : 'stages.reopen.body',
    )
    const isConfirmed = await confirm({
      title: translate('stages.reopen.title', { stage: stage.label }),
      body: `${effect} ${describeMemberNotification(isOnline)}`,
      confirmLabel: translate('stages.reopen.confirm'),
    })
    if (isConfirmed) updateStage(stage, { status: 'InProgress' })
  }

  if (settlement.status === 'Cancelled') {
    return <FootNote icon="lock" text={translate('stages.actions.cancelled')} isCentered />
  }
  if (!stage.permissions.canEdit) {
    const names = formatAlternativeNames(settlement.members, stage.editorIds, user.id)
    return <FootNote icon="lock" text={translate('stages.actions.editors', { names })} isCentered />
  }
  if (stage.status !== 'Complete') {
    return <OpenStageActions settlement={settlement} stage={stage} onBlock={onBlock} />
  }

  return (
    <Button
      variant="outlined"
      icon="replay"
      label={translate('stages.actions.reopen')}
      onPress={reopenStage}
    />
  )
}
