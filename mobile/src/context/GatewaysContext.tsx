import { createContext, useContext, type ReactElement, type ReactNode } from 'react'

import type { Gateways } from '@/gateways/types'

const GatewaysContext = createContext<Gateways | null>(null)

interface GatewaysProviderProps {
  gateways: Gateways
  children: ReactNode
}

export const GatewaysProvider = ({ gateways, children }: GatewaysProviderProps): ReactElement => (
  <GatewaysContext value={gateways}>{children}</GatewaysContext>
)

/** Returns the gateways that the entry point passed to `<App>`. */
export const useGateways = (): Gateways => {
  const gateways = useContext(GatewaysContext)
  if (!gateways) throw new Error('useGateways requires a GatewaysProvider ancestor')
  return gateways
}
