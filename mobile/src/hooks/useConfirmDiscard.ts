import { useConfirm } from '@/context/ConfirmContext'
import { translate } from '@/lang/i18n'

/** Returns a function that asks whether to discard unsaved input. */
export const useConfirmDiscard = (): (() => Promise<boolean>) => {
  const confirm = useConfirm()

  return () =>
    confirm({
      title: translate('common.discard.title'),
      body: translate('common.discard.body'),
      confirmLabel: translate('common.discard.confirm'),
      cancelLabel: translate('common.discard.cancel'),
      isDestructive: true,
    })
}
