import type { ReactElement } from 'react'

import { Notice } from '@/components/Notice'
import { useStore } from '@/hooks/useStore'
import { translate } from '@/lang/i18n'
import { pendingLink } from '@/utils/appLinks'

/** Explains why a link opened Sign in. */
export const PendingLinkNotice = (): ReactElement | null => {
  const link = useStore(pendingLink)
  if (!link) return null

  return link.path === 'join' ? (
    <Notice tone="primary" icon="vpn-key" body={translate('auth.signIn.pendingInvite')} />
  ) : (
    <Notice tone="primary" icon="link" body={translate('auth.signIn.pendingLink')} />
  )
}
