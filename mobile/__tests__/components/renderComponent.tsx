import { render } from '@testing-library/react-native'
import type { PropsWithChildren, ReactElement } from 'react'

import { ClockProvider } from '@/context/ClockContext'
import { GatewaysProvider } from '@/context/GatewaysContext'
import { OverlayProvider } from '@/context/OverlayProvider'
import { ThemeProvider } from '@/context/ThemeProvider'
import type { Gateways } from '@/gateways/types'

import { createFakeGateways } from '../../dev/createFakeGateways'

/** Renders `element` inside the providers that shared components need, without a server. */
export const renderComponent = (element: ReactElement) => {
  const gateways = createFakeGateways()
  const Providers = ({ children }: PropsWithChildren) => (
    <GatewaysProvider gateways={gateways as Gateways}>
      <ThemeProvider>
        <ClockProvider>
          <OverlayProvider>{children}</OverlayProvider>
        </ClockProvider>
      </ThemeProvider>
    </GatewaysProvider>
  )
  render(element, { wrapper: Providers })

  return gateways
}
