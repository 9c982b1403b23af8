import type { ComponentProps, ReactElement } from 'react'

import { Button } from '@/components/buttons/Button'
import { OfflineNote } from '@/components/sync/OfflineNote'
import { useIsOnline } from '@/hooks/useIsOnline'

interface OnlineButtonProps extends ComponentProps<typeof Button> {
  offlineReason?: string
}

/** A full-width button whose action needs the server. Offline, it is disabled and says why. */
export const OnlineButton = ({
  offlineReason,
  disabled,
  ...buttonProps
}: OnlineButtonProps): ReactElement => {
  const isOnline = useIsOnline()

  return (
    <>
      <OfflineNote text={offlineReason} />
      <Button {...buttonProps} disabled={disabled || !isOnline} />
    </>
  )
}
