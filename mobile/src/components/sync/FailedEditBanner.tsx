import type { ReactElement } from 'react'

import { ProblemBanner } from '@/components/sync/ProblemBanner'
import { useConfirm } from '@/context/ConfirmContext'
import { useSyncEngine } from '@/context/SessionContext'
import { translate } from '@/lang/i18n'
import type { QueuedEdit } from '@/offline/edits/types'

interface FailedEditBannerProps {
  edit: QueuedEdit
  canDiscard: boolean
}

export const FailedEditBanner = ({ edit, canDiscard }: FailedEditBannerProps): ReactElement => {
  const engine = useSyncEngine()
  const confirm = useConfirm()
  const { title } = edit

  const confirmDiscard = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: translate('notSaved.discard.title'),
      body: translate('sync.failedEdit.discardBody', { title }),
      confirmLabel: translate('notSaved.discard.confirm'),
      isDestructive: true,
    })
    if (isConfirmed) engine.discardEdit(edit)
  }

  const discardAction = {
    label: translate('sync.failedEdit.discard'),
    tone: 'danger',
    onPress: confirmDiscard,
  } as const
  const retryAction = {
    label: translate('common.retry'),
    'aria-label': translate('sync.failedEdit.retryLabel'),
    onPress: () => engine.retryEdits(),
  }

  return (
    <ProblemBanner
      tone="danger"
      message={translate('sync.failedEdit.message', { title })}
      actions={canDiscard ? [discardAction, retryAction] : [retryAction]}
    />
  )
}
