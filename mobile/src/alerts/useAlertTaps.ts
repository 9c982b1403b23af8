import { useEffect, useEffectEvent } from 'react'

import { useMarkDoneAction } from '@/alerts/useMarkDoneAction'
import { useGateways } from '@/context/GatewaysContext'
import type { PushEvent } from '@/gateways/types'
import { openAlertTarget } from '@/navigation/rootNavigation'

/** Opens the target of a tapped device alert. Navigation must be ready, for the cold-start tap. */
export const useAlertTaps = (): void => {
  const { push } = useGateways()
  const markDone = useMarkDoneAction()

  const handleEvent = useEffectEvent(({ alert: { target }, interaction }: PushEvent) => {
    if (interaction === 'delivered') return
    openAlertTarget(target)
    if (interaction === 'markedDone' && target.kind === 'Record') void markDone(target)
  })

  useEffect(() => push.onReceive((event) => handleEvent(event)), [push])
}
