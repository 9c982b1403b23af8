import { onlineManager } from '@tanstack/react-query'

import { translate } from '@/lang/i18n'
import { showToast } from '@/utils/toast'

/** For a control with no room for an `OfflineNote`: offline, a tap shows the reason instead. */
export const requireOnline = (action: () => unknown) => (): unknown => {
  if (onlineManager.isOnline()) return action()

  return showToast({
    title: translate('sync.offline.title'),
    body: translate('sync.offline.reason'),
    tone: 'warning',
    icon: 'cloud-off',
  })
}
