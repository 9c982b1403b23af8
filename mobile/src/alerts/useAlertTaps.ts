import { useEffect } from 'react'

import { useGateways } from '@/context/GatewaysContext'
import { openAlertTarget } from '@/navigation/rootNavigation'

/** Opens the target of a tapped device alert. Navigation must be ready, for the cold-start tap. */
export const useAlertTaps = (): void => {
  const { push } = useGateways()

  useEffect(
    () =>
      push.onReceive(({ alert, interaction }) => {
        if (interaction === 'opened') openAlertTarget(alert.target)
      }),
    [push],
  )
}
